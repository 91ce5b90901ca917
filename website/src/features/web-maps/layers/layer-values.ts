import type { FormErrors, UseFormReturnType } from "@mantine/form";
import isEqual from "fast-deep-equal";
import type { Schemas } from "~/api/client";
import type { Layer } from "~/api/web-maps";
import { findFileSizeError } from "~/api/refusal-text";
import type { SourceType } from "./source-types";

export const MAX_ZOOM = 22;
const DEFAULT_MAX_ZOOM = 19;
const DEFAULT_FEATURE_COLOR = "#6544C9";

/** Stored with the layer and drawn into its tiles, so these do not follow the theme. */
export const FEATURE_COLORS = [DEFAULT_FEATURE_COLOR, "#B8147C", "#08708F", "#AD4E06", "#1F7545", "#4A5670"];

export interface LayerValues {
  title: string;
  sourceType: SourceType;
  url: string;
  /** Separated by commas. */
  layerNames: string;
  file: File | null;
  color: string;
  /** `stored` keeps the credentials that the server has. */
  credentialType: "none" | "stored" | Schemas["LayerCredentials"]["type"];
  credentialName: string;
  credentialSecret: string;
  isBaseLayer: boolean;
  visible: boolean;
  allowsDownload: boolean;
  isPublic: boolean;
  opacityPercent: number;
  zoomRange: [minZoom: number, maxZoom: number];
  attribution: string;
}

export type LayerForm = UseFormReturnType<LayerValues>;

export const NEW_LAYER_VALUES: LayerValues = {
  title: "",
  sourceType: "xyz",
  url: "",
  layerNames: "",
  file: null,
  color: DEFAULT_FEATURE_COLOR,
  credentialType: "none",
  credentialName: "",
  credentialSecret: "",
  isBaseLayer: false,
  visible: true,
  allowsDownload: false,
  isPublic: false,
  opacityPercent: 100,
  zoomRange: [0, DEFAULT_MAX_ZOOM],
  attribution: "",
};

export function toLayerValues({ source, ...layer }: Layer): LayerValues {
  return {
    ...NEW_LAYER_VALUES,
    title: layer.title,
    sourceType: source.type,
    url: source.type === "geojson" ? "" : source.url,
    layerNames: source.type === "wms" ? source.layerNames.join(", ") : "",
    color: layer.color ?? DEFAULT_FEATURE_COLOR,
    credentialType: layer.hasCredentials ? "stored" : "none",
    isBaseLayer: layer.isBaseLayer,
    visible: layer.visible,
    allowsDownload: layer.allowsDownload,
    isPublic: layer.isPublic,
    opacityPercent: Math.round(layer.opacity * 100),
    zoomRange: [layer.minZoom, layer.maxZoom],
    attribution: layer.attribution ?? "",
  };
}

function splitLayerNames(text: string): string[] {
  return text
    .split(",")
    .map((name) => name.trim())
    .filter(Boolean);
}

function toSource({ sourceType: type, url, layerNames, color }: LayerValues): Layer["source"] {
  if (type === "geojson") return { type, color: color.toUpperCase() };
  if (type === "wms") return { type, url: url.trim(), layerNames: splitLayerNames(layerNames) };
  return { type, url: url.trim() };
}

function toCredentials(values: LayerValues): Schemas["LayerCredentials"] | null | undefined {
  const { credentialType: type, credentialName, credentialSecret } = values;
  if (type === "stored") return undefined;
  if (type === "none") return null;
  if (type === "basic") return { type, username: credentialName.trim(), password: credentialSecret };
  return { type, name: credentialName.trim(), value: credentialSecret.trim() };
}

export function toNewLayer(values: LayerValues): Schemas["NewLayer"] {
  const { title, isBaseLayer, visible, allowsDownload, isPublic, opacityPercent, zoomRange } = values;
  const source = toSource(values);
  return {
    title,
    isBaseLayer,
    visible,
    allowsDownload,
    isPublic,
    opacity: opacityPercent / 100,
    minZoom: zoomRange[0],
    maxZoom: zoomRange[1],
    attribution: values.attribution.trim() || null,
    source: source.type === "geojson" ? source : { ...source, credentials: toCredentials(values) },
  };
}

/** Leaves out an unchanged source, which the server would otherwise have to reach again. */
export function toLayerUpdate(values: LayerValues, layer: Layer): Schemas["LayerUpdate"] {
  const { source, ...settings } = toNewLayer(values);
  const keepsCredentials = values.credentialType === toLayerValues(layer).credentialType;
  return keepsCredentials && isEqual(toSource(values), layer.source) ? settings : { ...settings, source };
}

/** Whether saving gives the layer a new revision, which invalidates the tiles on phones. */
export function changesTiles(values: LayerValues, layer: Layer): boolean {
  return values.file !== null || !isEqual(toSource(values), layer.source);
}

function validateFeatureSource({ file, color }: LayerValues, layer: Layer | undefined): FormErrors {
  const missingFileError = layer?.featureCount ? null : "Choose a GeoJSON file.";
  return {
    file: file ? findFileSizeError(file) : missingFileError,
    color: /^#[\da-f]{6}$/i.test(color) ? null : "Enter a colour such as #08708F.",
  };
}

function validateServiceSource(values: LayerValues): FormErrors {
  const { sourceType, url, layerNames, credentialType, credentialName, credentialSecret } = values;
  const lacksLayerNames = sourceType === "wms" && splitLayerNames(layerNames).length === 0;
  const needsName = credentialType !== "none" && credentialType !== "stored";
  const needsSecret = credentialType === "header" || credentialType === "query";
  return {
    url: url.trim() ? null : "Enter the service’s address.",
    layerNames: lacksLayerNames ? "Enter the name of at least one of the service’s layers." : null,
    credentialName: needsName && !credentialName.trim() ? "Enter the name." : null,
    credentialSecret: needsSecret && !credentialSecret.trim() ? "Enter the key or token." : null,
  };
}

/** Checks what is missing. The server judges the source itself. */
export function validateLayerValues(values: LayerValues, layer: Layer | undefined): FormErrors {
  return {
    title: values.title.trim() ? null : "Enter a title.",
    ...(values.sourceType === "geojson"
      ? validateFeatureSource(values, layer)
      : validateServiceSource(values)),
  };
}
