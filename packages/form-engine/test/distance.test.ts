import { expect, test } from "vitest";

import type { Geopoint } from "../src/index.ts";
import { buildCalculate, buildQuestion } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

/** One degree of a great circle on a sphere of radius 6,378,100 m. */
const DEGREE_LENGTH_M = 111_318.845;

function buildGeopoint(lat: number, lon: number): Geopoint {
  return { lat, lon, accuracyM: 5, source: "gps" };
}

test.each([
  ["distance('0 0', '0 1')", 1],
  ["distance('10 20 300 5', '12 20')", 2],
  ["distance('60 0', '60 180')", 60],
  ["distance('0 179.5', '0 -179.5')", 1],
  ["distance('0 0;0 1;1 1;')", 2],
  ["distance('7.9 -11.5', '7.9 -11.5')", 0],
])("%s is the length of %i degrees", (calculation, degreeCount) => {
  const form = new FormScenario([buildCalculate("length", calculation)]);

  expect(form.getValue("length")).toBeCloseTo(degreeCount * DEGREE_LENGTH_M);
});

test.each(["distance('0 0', '')", "distance('0 0', '91 0')", "distance('0 0', 'oak')"])(
  "%s is empty",
  (calculation) => {
    const form = new FormScenario([buildCalculate("length", calculation)]);

    expect(form.getValue("length")).toBeUndefined();
  },
);

test("distance follows the answered geopoints of a repeat", () => {
  const form = new FormScenario([
    buildQuestion("stops", "repeat"),
    buildQuestion("location", "geopoint", { parentRepeatId: "stops" }),
    buildCalculate("length", "distance(${location})"),
  ]);

  form.addRow("stops", { location: buildGeopoint(0, 0) });
  form.addRow("stops");
  form.addRow("stops", { location: buildGeopoint(-1, 0) });

  expect(form.getValue("length")).toBeCloseTo(DEGREE_LENGTH_M);
});
