import { expect, test } from "vitest";
import type { Refusal } from "~/api/refusal-text";
import { buildApiError } from "~/test/api-error";
import { describeLayerRefusal, describeTileError } from "./layer-errors";

test.each<[Refusal, string | undefined, RegExp]>([
  [{ reason: "source_status", status: 403 }, "url", /refused the sign-in \(error 403\)/],
  [{ reason: "source_unknown_host" }, "url", /No server has this name/],
  [{ reason: "arcgis_error", status: 499 }, "url", /wants a valid token/],
  [{ reason: "wms_layer_missing", layerName: "a", offeredNames: ["b", "c"] }, "layerNames", /“a”.*b, c/],
  [{ reason: "invalid_field", path: "body.source.credentials.name" }, "credentialName", /only letters/],
  [{ reason: "count_limit", maxCount: 50 }, undefined, /50 layers at most/],
])("describes %o at the field %s", (refusal, field, expectedText) => {
  const description = describeLayerRefusal(buildApiError("invalid_layer_source", refusal), "wms");

  expect(description).toEqual({ field, text: expect.stringMatching(expectedText) });
});

test("names the feature whose coordinates are swapped", () => {
  const refusal: Refusal = { reason: "swapped_coordinates", featureNumber: 3, position: [35, 139] };

  expect(describeLayerRefusal(buildApiError("invalid_file", refusal), "geojson")).toEqual({
    field: "file",
    text: "Feature 3 has its latitude first, at [35, 139]. GeoJSON puts longitude first.",
  });
});

test("describes a failed tile by its refusal", () => {
  const error = buildApiError("layer_source_unavailable", { reason: "source_timeout" });

  expect(describeTileError(error)).toMatch(/^Tiles did not load. The service took too long/);
});
