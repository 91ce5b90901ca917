import { getVisibleBounds } from "./camera";
import { findExpansionTarget, indexClusters } from "./clusters";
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

test("10,000 points make at most 150 markers that account for all of them", () => {
  const points = Array.from({ length: 10_000 }, (_, index) => ({
    lat: 52.727 + (index % 100) * 0.00006,
    lon: -4.087 + Math.floor(index / 100) * 0.00014,
  }));

  const clusters = indexClusters(points, CAMERA.zoom)(getVisibleBounds(CAMERA, SIZE));

  expect(clusters.length).toBeLessThanOrEqual(150);
  expect(new Set(clusters.flatMap((cluster) => cluster.listPoints())).size).toBe(10_000);
});

test("expanding a cluster splits it", () => {
  const points = [CAMERA.center, { lat: 52.7303, lon: -4.0803 }];

  const target = findExpansionTarget(points, CAMERA, SIZE);

  expect(indexClusters(points, Math.floor(target.zoom))(getVisibleBounds(target, SIZE))).toHaveLength(2);
});

test("points at one position have no expansion", () => {
  expect(findExpansionTarget([CAMERA.center, CAMERA.center], CAMERA, SIZE)).toBeUndefined();
});
