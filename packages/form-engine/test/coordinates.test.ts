import { expect, test } from "vitest";
import { parseCoordinate, splitCoordinatePair } from "../src/index.ts";

test.each([
  ["52.7304", "lat", 52.7304],
  [" 52,7304 ", "lat", 52.7304],
  ["\u22124.07896", "lon", -4.07896],
  ["4.07896° w", "lon", -4.07896],
  ["S 33.5", "lat", -33.5],
  ["٥٢٫٥", "lat", 52.5],
  ["52°43'48\"N", "lat", 52.73],
  ["52º 43’ 48” N", "lat", 52.73],
  ["4 4 48,0 W", "lon", -4.08],
  ["W004°04.8′", "lon", -4.08],
  ["-0°30'", "lon", -0.5],
  ["33:30:00S", "lat", -33.5],
  ["180", "lon", 180],
  ["0", "lat", 0],
] as const)("reads %s as %s %d", (text, axis, expectedDegrees) => {
  expect(parseCoordinate(text, axis).degrees).toBeCloseTo(expectedDegrees, 9);
});

test.each([
  [" ", "lat", "empty"],
  ["north", "lat", "malformed"],
  ["52.5 30", "lat", "malformed"],
  ["52 60", "lat", "malformed"],
  ["52 43 60", "lat", "malformed"],
  ["52 1 2 3", "lat", "malformed"],
  ["1,234.5", "lon", "malformed"],
  ["-4.08 W", "lon", "malformed"],
  ["4.08 O", "lon", "malformed"],
  ["1e1", "lat", "malformed"],
  ["4.08 W", "lat", "wrong_axis"],
  ["90 0 1", "lat", "out_of_range"],
  ["-180.5", "lon", "out_of_range"],
] as const)("refuses %j as %s with %s", (text, axis, errorCode) => {
  expect(parseCoordinate(text, axis)).toEqual({ errorCode });
});

test.each([
  ["52.73, -4.08", "52.73", "-4.08"],
  ["52.73,-4.08", "52.73", "-4.08"],
  ["52,73, -4,08", "52,73", "-4,08"],
  ["52,73; 4,08", "52,73", "4,08"],
  ["52,73 4,08", "52,73", "4,08"],
  ["52°43'48\"N 4°04'48\"W", "52°43'48\"N", "4°04'48\"W"],
  ["N52 43.8 W4 04.8", "N52 43.8", "W4 04.8"],
])("splits the pair %s", (text, lat, lon) => {
  expect(splitCoordinatePair(text)).toEqual({ lat, lon });
});

test.each(["52,73", "52 43", "52 43 48", "12 High Street", "120.5, 45.5", "1.5, 2.5, 3.5"])(
  "does not read %s as a pair",
  (text) => {
    expect(splitCoordinatePair(text)).toBeUndefined();
  },
);
