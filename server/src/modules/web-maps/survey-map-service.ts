import type { MapConfig } from "../../config.ts";
import type { Database } from "../../db/database.ts";
import type { GeocodingService } from "../geocoding/service.ts";
import { findDefaultLayer } from "../layers/default-layer.ts";
import { selectLayers } from "../layers/queries.ts";
import { toMapLayer, type ServedLayer } from "../layers/representations.ts";
import type { MapLayer } from "../layers/schemas.ts";
import { WEB_MERCATOR_WKID } from "../projections/coordinate-system.ts";
import type { MapViewer } from "./map-viewer.ts";
import { findWebMap } from "./queries.ts";
import type { SurveyMap } from "./schemas.ts";

export class SurveyMapService {
  constructor(
    private readonly database: Database,
    private readonly config: MapConfig,
    private readonly geocodingService: GeocodingService,
  ) {}

  findDefaultMapLayer(orgId: string): MapLayer | undefined {
    const layer = findDefaultLayer(this.config, { type: "member", orgId });
    return layer && toMapLayer(layer, this.config.PUBLIC_URL);
  }

  /** Bottom first. The caller has checked that the viewer's organization has the web map. */
  async listLayers(viewer: MapViewer, webMapId: string | null): Promise<ServedLayer[]> {
    const allLayers = webMapId === null ? [] : await selectLayers(this.database, [webMapId]);
    const layers: ServedLayer[] = allLayers.filter(({ isPublic }) => viewer.type === "member" || isPublic);
    const defaultLayer = findDefaultLayer(this.config, viewer);
    if (defaultLayer && !layers.some(({ isBaseLayer }) => isBaseLayer)) layers.unshift(defaultLayer);
    return layers;
  }

  async getSurveyMap(viewer: MapViewer, webMapId: string | null): Promise<SurveyMap> {
    const webMap = webMapId === null ? undefined : await findWebMap(this.database, viewer.orgId, webMapId);
    const layers = await this.listLayers(viewer, webMap?.id ?? null);
    return {
      id: webMap?.id ?? null,
      projectionWkid: webMap?.projectionWkid ?? WEB_MERCATOR_WKID,
      layers: layers.map((layer) => toMapLayer(layer, this.config.PUBLIC_URL)),
      bookmarks: webMap?.bookmarks ?? [],
      hasAddressSearch: await this.geocodingService.hasAddressSearch(viewer),
    };
  }
}
