import { getVisibleBounds } from "./camera";
import { findEnclosingBounds, getTargetCamera, getViewOffset } from "./map-target";

const SIZE = { width: 400, height: 600 };
const CAMERA = { center: { lat: 52.73, lon: -4.08 }, zoom: 15 };

test.each([CAMERA, { center: { lat: -17, lon: 179.99 }, zoom: 9.5 }])(
  "fitting the visible bounds of %j gives the same camera",
  (camera) => {
    const { center, zoom } = getTargetCamera({ bounds: getVisibleBounds(camera, SIZE) }, SIZE);

    expect([center.lat, center.lon, zoom]).toEqual(
      [camera.center.lat, camera.center.lon, camera.zoom].map((value) => expect.closeTo(value, 6)),
    );
  },
);

test("the north-west corner of the visible bounds is at the view's origin", () => {
  const { north, west } = getVisibleBounds(CAMERA, SIZE);

  expect(getViewOffset({ lat: north, lon: west }, CAMERA, SIZE)).toEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(0),
  });
});

test("encloses points on both sides of the antimeridian the short way", () => {
  const positions = [
    { lat: -17, lon: 179 },
    { lat: -16, lon: -179 },
  ];

  expect(findEnclosingBounds(positions)).toEqual({ west: 179, south: -17, east: -179, north: -16 });
});

describe("margins", () => {
  const bounds = getVisibleBounds(CAMERA, SIZE);

  function getTopOffset(verticalMarginDp: number) {
    const camera = getTargetCamera({ bounds, marginDp: 20, verticalMarginDp }, SIZE);
    return getViewOffset({ lat: bounds.north, lon: bounds.west }, camera, SIZE).y;
  }

  test("the bounds start below the vertical margin", () => {
    expect(getTopOffset(150)).toBeCloseTo(150);
  });

  test("margins that would fill the view leave a third of it to the bounds", () => {
    expect(getTopOffset(300)).toBeCloseTo(200);
  });
});
