import { createLayer, deleteLayer, replaceLayerFeatures, updateLayer, type Layer } from "~/api/web-maps";
import { toLayerUpdate, toNewLayer, type LayerValues } from "./layer-values";

/** A GeoJSON layer takes two requests, so it is deleted again when its file is refused. */
export async function saveNewLayer(webMapId: string, values: LayerValues): Promise<Layer> {
  const layer = await createLayer(webMapId, toNewLayer(values));
  if (values.sourceType !== "geojson" || !values.file) return layer;
  try {
    return await replaceLayerFeatures(layer.id, values.file);
  } catch (error) {
    await deleteLayer(layer.id);
    throw error;
  }
}

/** The file goes first, so that its refusal leaves the layer unchanged. */
export async function saveLayerChanges(layer: Layer, values: LayerValues): Promise<Layer> {
  if (values.file) await replaceLayerFeatures(layer.id, values.file);
  return updateLayer(layer.id, toLayerUpdate(values, layer));
}
