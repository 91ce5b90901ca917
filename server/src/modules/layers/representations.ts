import type { LayerRow } from "./queries.ts";
import type { Layer, MapLayer } from "./schemas.ts";

/** A stored layer, or the operator's default one. */
export type ServedLayer = Omit<MapLayer, "url" | "color"> & Pick<LayerRow, "tileSource" | "credentials">;

/** Copies field by field, so that no column with a source's URL or credentials can reach a phone. */
export function toMapLayer(layer: ServedLayer, publicUrl: string): MapLayer {
  return {
    id: layer.id,
    title: layer.title,
    url: `${publicUrl}/layers/${layer.id}/tiles/{z}/{x}/{y}`,
    visible: layer.visible,
    isBaseLayer: layer.isBaseLayer,
    revision: layer.revision,
    opacity: layer.opacity,
    attribution: layer.attribution || null,
    allowsDownload: layer.allowsDownload,
    minZoom: layer.minZoom,
    maxZoom: layer.maxZoom,
    bounds: layer.bounds,
    color: layer.tileSource.type === "geojson" ? layer.tileSource.color : null,
  };
}

export function toLayer(layer: LayerRow, publicUrl: string): Layer {
  return {
    ...toMapLayer(layer, publicUrl),
    isPublic: layer.isPublic,
    source: layer.source,
    hasCredentials: layer.credentials !== null,
    featureCount: layer.featureCount,
  };
}
