import { ApiError, hasProblemCode } from "~/api/client";
import { describeError } from "~/api/error-text";
import { describeFileError, findRefusal, type Refusal } from "~/api/refusal-text";
import type { LayerValues } from "./layer-values";
import type { SourceType } from "./source-types";

const FULL_ADDRESS_TEXT = "Enter a full address that starts with https://.";
const TILE_ADDRESS_TEXT =
  "The address starts with https:// and needs {z}, {x} and {y} where a tile’s zoom, column and row go. Only {-y} and {s} can also be in braces.";
const SIGN_IN_STATUSES = [401, 403, 407];
const ARCGIS_TOKEN_STATUSES = [498, 499];

const SOURCE_TEXTS: Partial<Record<Refusal["reason"], string>> = {
  https_required: FULL_ADDRESS_TEXT,
  source_private_address:
    "This address is on a private network. Ask whoever runs your Cairnfield server to add it to OUTBOUND_ALLOWED_HOSTS.",
  source_unknown_host: "No server has this name. Check the address for typing mistakes.",
  source_timeout: "The service took too long to answer. Try again later.",
  source_connection_failed: "The service refused the connection. Check the address and that it is running.",
  source_certificate_invalid: "The service’s security certificate is not valid.",
  source_unreadable: "The service’s answer was incomplete, damaged or too large. Try again later.",
  source_redirect_loop: "The service keeps redirecting. It may want a sign-in.",
  source_not_image:
    "The service sent something that is not a picture, such as an error page or vector tiles.",
  not_wms: "This address did not answer as a WMS. Use the address of its GetCapabilities.",
  not_arcgis: "This address did not answer as an ArcGIS map service.",
  arcgis_invalid_path: "The address must end in /MapServer, with no layer number after it.",
  arcgis_unknown_projection: "The service’s tiles are in a projection that the server does not know.",
};

interface LayerRefusal {
  /** Undefined when no single field is the cause. */
  field?: keyof LayerValues;
  text: string;
}

function describeSourceStatus(status: number): string {
  if (SIGN_IN_STATUSES.includes(status)) {
    return `The service refused the sign-in (error ${status}). Check the password, key or token.`;
  }
  if (status === 404)
    return "The service has nothing at this address (error 404). Check it for typing mistakes.";
  if (status === 429) return "The service is limiting requests (error 429). Try again later.";
  return `The service answered with error ${status}. Check the address, or try again later.`;
}

function describeArcgisError(status: number): string {
  return ARCGIS_TOKEN_STATUSES.includes(status)
    ? `ArcGIS wants a valid token (error ${status}). Add one under Sign-in.`
    : `ArcGIS answered with error ${status}. Check the address and that the service is started.`;
}

function describeSourceRefusal(refusal: Refusal | undefined): string | undefined {
  if (refusal?.reason === "source_status") return describeSourceStatus(refusal.status);
  if (refusal?.reason === "arcgis_error") return describeArcgisError(refusal.status);
  return refusal && SOURCE_TEXTS[refusal.reason];
}

function describeFeatureFileError(error: unknown): string {
  if (hasProblemCode(error, "unknown_projection")) {
    return "The server does not know the file’s projection. Export the file in WGS 84.";
  }
  const refusal = findRefusal(error);
  switch (refusal?.reason) {
    case "not_geojson":
      return "This is not a GeoJSON file, or it is damaged. Export the layer as GeoJSON from your GIS.";
    case "no_features":
      return "The file has no points, lines or areas.";
    case "unnamed_projection":
      return "The file’s projection has no EPSG code. Export the file in WGS 84.";
    case "swapped_coordinates":
      return `Feature ${refusal.featureNumber} has its latitude first, at [${refusal.position.join(", ")}]. GeoJSON puts longitude first.`;
    case "projected_coordinates":
      return `Feature ${refusal.featureNumber} is at [${refusal.position.join(", ")}], which is not in degrees. Export the file in WGS 84, or with its projection included.`;
    case "position_outside_area":
      return `The point [${refusal.position.join(", ")}] is outside the area of the file’s projection, ${refusal.projectionName}.`;
    default:
      return describeFileError(error);
  }
}

function describeInvalidField(path: string, sourceType: SourceType): LayerRefusal | undefined {
  if (path === "body.source.url") {
    return { field: "url", text: sourceType === "xyz" ? TILE_ADDRESS_TEXT : FULL_ADDRESS_TEXT };
  }
  if (path.startsWith("body.source.layerNames")) {
    return { field: "layerNames", text: "There are too many names, or one is too long." };
  }
  if (path === "body.source.credentials.name") {
    return { field: "credentialName", text: "A header’s name has only letters, digits and hyphens." };
  }
  if (path === "body.source.credentials.value") {
    return { field: "credentialSecret", text: "A key or token has no accents or line breaks." };
  }
  return undefined;
}

function describeServiceRefusal(refusal: Refusal, sourceType: SourceType): LayerRefusal | undefined {
  switch (refusal.reason) {
    case "invalid_field":
      return describeInvalidField(refusal.path, sourceType);
    case "count_limit":
      return { text: `A map can have ${refusal.maxCount} layers at most. Delete one first.` };
    case "wms_layer_missing":
      return {
        field: "layerNames",
        text: `The service has no layer named “${refusal.layerName}”. It offers ${refusal.offeredNames.join(", ") || "none"}.`,
      };
    case "wms_no_shared_projection":
      return {
        field: "layerNames",
        text: "These layers have no projection in common that the server knows. Add them one at a time.",
      };
    default: {
      const text = describeSourceRefusal(refusal);
      return text === undefined ? undefined : { field: "url", text };
    }
  }
}

export function describeLayerRefusal(error: unknown, sourceType: SourceType): LayerRefusal {
  const isTooLarge = error instanceof ApiError && error.status === 413;
  if (isTooLarge || hasProblemCode(error, "invalid_file") || hasProblemCode(error, "unknown_projection")) {
    return { field: "file", text: describeFeatureFileError(error) };
  }
  const refusal = findRefusal(error);
  return (refusal && describeServiceRefusal(refusal, sourceType)) ?? { text: describeError(error) };
}

export function describeTileError(error: unknown): string {
  return `Tiles did not load. ${describeSourceRefusal(findRefusal(error)) ?? describeError(error)}`;
}
