import { fromLonLat } from "ol/proj";
import { expect, test } from "vitest";
import { convertToArea, getMapWindow } from "./map-window";

function buildExtent(west: number, east: number) {
  return [...fromLonLat([west, 10]), ...fromLonLat([east, 11])];
}

test("gives an area across the antimeridian a west that exceeds its east", () => {
  expect(convertToArea(buildExtent(170, 190))).toMatchObject({
    west: expect.closeTo(170),
    east: expect.closeTo(-170),
  });
});

test("gives every longitude when more than one world is visible", () => {
  expect(convertToArea(buildExtent(-200, 300))).toMatchObject({ west: -180, east: 180 });
});

test("keeps the window after a pan within the same tiles", () => {
  expect(getMapWindow(buildExtent(1, 2), 5.2)).toEqual(getMapWindow(buildExtent(2, 3), 4.9));
});
