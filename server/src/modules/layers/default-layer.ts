import { hash } from "node:crypto";
import type { MapConfig } from "../../config.ts";
import type { MapViewer } from "../web-maps/map-viewer.ts";
import { splitCredentials } from "./credentials.ts";
import type { ServedLayer } from "./representations.ts";

export const DEFAULT_LAYER_ID = "default";
const REVISION_LENGTH = 12;

/** Returns the operator's base layer, if one is configured and the viewer may see it. */
export function findDefaultLayer(config: MapConfig, viewer: MapViewer): ServedLayer | undefined {
  return viewer.type === "public" && !config.BASE_LAYER_IS_PUBLIC ? undefined : findConfiguredLayer(config);
}

/** `findDefaultLayer` without the access check. */
export function findConfiguredLayer(config: MapConfig): ServedLayer | undefined {
  if (!config.BASE_LAYER_URL) return undefined;
  const { url, credentials } = splitCredentials(config.BASE_LAYER_URL);
  return {
    id: DEFAULT_LAYER_ID,
    title: config.BASE_LAYER_TITLE,
    visible: true,
    isBaseLayer: true,
    opacity: 1,
    attribution: config.BASE_LAYER_ATTRIBUTION ?? null,
    allowsDownload: config.BASE_LAYER_ALLOWS_DOWNLOAD,
    minZoom: 0,
    maxZoom: config.BASE_LAYER_MAX_ZOOM,
    bounds: null,
    revision: hash("sha256", url).slice(0, REVISION_LENGTH),
    tileSource: { type: "xyz", url },
    credentials,
  };
}
