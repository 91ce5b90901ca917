import { isDeepStrictEqual } from "node:util";
import type { components } from "@cairnfield/api-types";
import type { AdminClient } from "./admin-client";
import { DEMO_ADDRESSES_PATH, DEMO_LAYERS, DEMO_WEB_MAP, type DemoLayer } from "./demo/web-map";
import type { TileSource } from "./fake-tile-source/http-server";
import { WMS_LAYER_NAME } from "./fake-tile-source/wms";

type Schemas = components["schemas"];

function buildLayerSource({ content }: DemoLayer, tileSource: TileSource): Schemas["LayerSourceInput"] {
  switch (content.type) {
    case "xyz":
      return { type: "xyz", url: tileSource.xyzUrl };
    case "wms":
      return { type: "wms", url: tileSource.wmsUrl, layerNames: [WMS_LAYER_NAME] };
    case "geojson":
      return { type: "geojson", color: content.color };
  }
}

/** Sends no source or features that the server already has, because a new revision drops a phone's saved tiles. */
async function seedDemoLayer(
  admin: AdminClient,
  webMap: Schemas["WebMap"],
  demoLayer: DemoLayer,
  tileSource: TileSource,
): Promise<void> {
  const { settings, content } = demoLayer;
  const source = buildLayerSource(demoLayer, tileSource);
  const layer =
    webMap.layers.find(({ title }) => title === settings.title) ??
    (await admin.createLayer(webMap.id, { ...settings, source }));
  await admin.updateLayer(
    layer.id,
    isDeepStrictEqual(layer.source, source) ? settings : { ...settings, source },
  );
  if (content.type === "geojson" && layer.featureCount === null) {
    await admin.uploadLayerFeatures(layer.id, content.path);
  }
}

/** Creates or updates the demo web map, adds the address list if there is none, and returns the map's id. */
export async function seedDemoMap(admin: AdminClient, tileSource: TileSource): Promise<string> {
  const storedMap = (await admin.listWebMaps()).find(({ title }) => title === DEMO_WEB_MAP.title);
  const webMap = storedMap
    ? await admin.updateWebMap(storedMap.id, DEMO_WEB_MAP)
    : await admin.createWebMap(DEMO_WEB_MAP);
  for (const demoLayer of DEMO_LAYERS) await seedDemoLayer(admin, webMap, demoLayer, tileSource);

  if ((await admin.getAddressList()).count === 0) await admin.uploadAddresses(DEMO_ADDRESSES_PATH);
  await admin.updateAddressList({ isPublic: true });
  return webMap.id;
}
