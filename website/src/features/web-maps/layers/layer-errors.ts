import { ApiError, hasProblemCode } from "~/api/client";
import { describeError } from "~/api/error-text";
import { describeFileError, matchProblemDetail, type DetailRule } from "~/api/refusal-text";
import type { LayerValues } from "./layer-values";

const SOURCE_FAILURE_RULES: DetailRule[] = [
  [/status (40[137])/, "The service refused the sign-in (error $1). Check the password, key or token."],
  [/status 404/, "The service has nothing at this address (error 404). Check it for typing mistakes."],
  [/status 429/, "The service is limiting requests (error 429). Try again later."],
  [
    /answered with status (\d+)/,
    "The service answered with error $1. Check the address, or try again later.",
  ],
  [
    /private address/,
    "This address is on a private network. Ask whoever runs your Cairnfield server to add it to OUTBOUND_ALLOWED_HOSTS.",
  ],
  [/\((ENOTFOUND|EAI_AGAIN)\)/, "No server has this name. Check the address for typing mistakes."],
  [/\((timeout|ETIMEDOUT)\)/, "The service took too long to answer. Try again later."],
  [/\(ECONN\w+\)/, "The service refused the connection. Check the address and that it is running."],
  [/\(\w*(CERT|TLS|SSL|SIGNATURE)\w*\)/, "The service’s security certificate is not valid."],
  [/redirected more than/, "The service keeps redirecting. It may want a sign-in."],
  [
    /other than a raster image/,
    "The service sent something that is not a picture, such as an error page or vector tiles.",
  ],
  [/^layer source (.+)/, "The service could not be read: $1."],
];

const URL_RULES: DetailRule[] = [
  [/expected (an )?https:/, "Enter a full address that starts with https://."],
  [/expected the placeholders/, "The address needs {z}, {x} and {y} where a tile’s zoom, column and row go."],
  [/expected no placeholder but/, "Only {z}, {x}, {y}, {-y} and {s} can be in braces. Fill in the others."],
  [/not a WMS capabilities/, "This address did not answer as a WMS. Use the address of its GetCapabilities."],
  [/ends in \/MapServer/, "The address must end in /MapServer, with no layer number after it."],
  [/ArcGIS answered with error (49[89])/, "ArcGIS wants a valid token (error $1). Add one under Sign-in."],
  [
    /ArcGIS answered with error (\d+)/,
    "ArcGIS answered with error $1. Check the address and that the service is started.",
  ],
  [
    /description is not JSON|does not describe a map service/,
    "This address did not answer as an ArcGIS map service.",
  ],
  [
    /spatial reference is not supported/,
    "The service’s tiles are in a projection that the server does not know.",
  ],
  [/source\.url: (.+)/, "This address cannot be used: $1."],
  ...SOURCE_FAILURE_RULES,
];

const LAYER_NAME_RULES: DetailRule[] = [
  [
    /has no layer "(.*?)"; its \d+ layers include (.*)/s,
    "The service has no layer named “$1”. It offers $2.",
  ],
  [
    /share no supported coordinate system/,
    "These layers have no projection in common that the server knows. Add them one at a time.",
  ],
  [/source\.layerNames.*?: (.+)/, "These names cannot be used: $1."],
];

const FEATURE_FILE_RULES: DetailRule[] = [
  [
    /^file is not JSON/,
    "This is not a GeoJSON file, or it is damaged. Export the layer as GeoJSON from your GIS.",
  ],
  [/^file is Esri JSON or TopoJSON/, "This is Esri JSON or TopoJSON. Export the layer as GeoJSON instead."],
  [/^file has no feature/, "The file has no points, lines or areas."],
  [
    /^feature (\d+): position (.+) is not in degrees: longitude/,
    "Feature $1 has its latitude first, at $2. GeoJSON puts longitude first.",
  ],
  [
    /^feature (\d+): position (.+) is not in degrees/,
    "Feature $1 is at $2, which is not in degrees. Export the file in WGS 84, or with its projection included.",
  ],
  [
    /^position (.+) is outside the area of crs (.+)/,
    "The point $1 is outside the area of the file’s projection, $2.",
  ],
  [/^crs (.+) names no EPSG/s, "The file’s projection, $1, has no EPSG code. Export the file in WGS 84."],
  [
    /^(\d+) is not the EPSG code/,
    "The server does not know the file’s projection, $1. Export the file in WGS 84.",
  ],
];

const RULES_BY_FIELD: [field: keyof LayerValues, rules: DetailRule[]][] = [
  ["layerNames", LAYER_NAME_RULES],
  ["url", URL_RULES],
  ["credentialName", [[/credentials\.name/, "A header’s name has only letters, digits and hyphens."]]],
  ["credentialSecret", [[/credentials\.value/, "A key or token has no accents or line breaks."]]],
];

const FORM_RULES: DetailRule[] = [
  [/has the limit of (\d+) layers/, "A map can have $1 layers at most. Delete one first."],
];

interface LayerRefusal {
  /** Undefined when no single field is the cause. */
  field?: keyof LayerValues;
  text: string;
}

export function describeLayerRefusal(error: unknown): LayerRefusal {
  const isTooLarge = error instanceof ApiError && error.status === 413;
  if (isTooLarge || hasProblemCode(error, "invalid_file") || hasProblemCode(error, "unknown_projection")) {
    return { field: "file", text: describeFileError(error, FEATURE_FILE_RULES) };
  }
  for (const [field, rules] of RULES_BY_FIELD) {
    const text = matchProblemDetail(error, rules);
    if (text !== undefined) return { field, text };
  }
  return { text: matchProblemDetail(error, FORM_RULES) ?? describeError(error) };
}

export function describeTileError(error: unknown): string {
  return `Tiles did not load. ${matchProblemDetail(error, SOURCE_FAILURE_RULES) ?? describeError(error)}`;
}
