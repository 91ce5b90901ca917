import sharp, { type OverlayOptions } from "sharp";
import { ProblemError } from "../../../http/problem.ts";
import type { ServedLayer } from "../../layers/representations.ts";
import type { ReportImage } from "../placeholders/template-tree.ts";
import { drawCaption, drawFrame, drawGraticule, drawMarkers, drawScaleBar } from "./map-decorations.ts";
import { loadLayerOverlays, type TileProvider } from "./map-layers.ts";
import {
  fitViewport,
  MAP_HEIGHT_PIXELS,
  MAP_WIDTH_PIXELS,
  MAX_MAP_ZOOM,
  type MapPosition,
  type MapViewport,
} from "./map-viewport.ts";

const BACKGROUND_COLOR = "#F7F3F5";
const JPEG_OPTIONS = { quality: 85, chromaSubsampling: "4:4:4" };

/** Draws the maps of one report or batch on a survey's visible layers. */
export class MapRenderer {
  /** Not asked again, so that a source that hangs costs a batch one timeout. */
  readonly failedLayers = new Set<ServedLayer>();
  private readonly layers: ServedLayer[];

  constructor(
    private readonly tileProvider: TileProvider,
    layers: ServedLayer[],
  ) {
    this.layers = layers.filter(({ visible }) => visible);
  }

  /** `positions` is not empty. */
  async drawMap(positions: MapPosition[], widthCm: number): Promise<ReportImage> {
    const baseMaxZooms = this.layers.filter(({ isBaseLayer }) => isBaseLayer).map(({ maxZoom }) => maxZoom);
    const viewport = fitViewport(positions, Math.min(MAX_MAP_ZOOM, ...baseMaxZooms));
    const overlayLists = await Promise.all(this.layers.map((layer) => this.loadLayer(layer, viewport)));
    const drawnLayers = this.layers.filter((_, index) => overlayLists[index]?.length);
    const hasBaseLayer = drawnLayers.some(({ isBaseLayer }) => isBaseLayer);
    const caption = this.getCaption(drawnLayers);
    const size = { width: MAP_WIDTH_PIXELS, height: MAP_HEIGHT_PIXELS };
    const content = await sharp({ create: { ...size, channels: 3, background: BACKGROUND_COLOR } })
      .composite([
        ...(hasBaseLayer ? [] : await drawGraticule(viewport)),
        ...overlayLists.flat(),
        drawMarkers(viewport, positions),
        ...(await drawScaleBar(viewport)),
        ...(caption ? await drawCaption(caption) : []),
        drawFrame(),
      ])
      .jpeg(JPEG_OPTIONS)
      .toBuffer();
    return {
      content,
      mediaType: "image/jpeg",
      widthCm,
      heightCm: (widthCm * MAP_HEIGHT_PIXELS) / MAP_WIDTH_PIXELS,
      description: caption ? `Map. ${caption}` : "Map",
    };
  }

  private async loadLayer(layer: ServedLayer, viewport: MapViewport): Promise<OverlayOptions[]> {
    if (this.failedLayers.has(layer)) return [];
    try {
      return await loadLayerOverlays(this.tileProvider, layer, viewport);
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      this.failedLayers.add(layer);
      return [];
    }
  }

  private getCaption(drawnLayers: ServedLayer[]): string {
    const attributions = drawnLayers.flatMap(({ attribution }) => attribution?.trim() || []);
    const failures = [...this.failedLayers].map(({ title }) => `${title} could not be loaded`);
    return [...new Set(attributions), ...failures].join(" · ");
  }
}
