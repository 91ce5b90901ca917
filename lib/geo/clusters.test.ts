import { getVisibleBounds } from "./camera";
import { findExpansionTarget, listClusters } from "./clusters";

const SIZE = { width: 400, height: 600 };
const CAMERA = { center: { lat: 52.73, lon: -4.08 }, zoom: 15 };

test("10,000 points make at most 150 markers that account for all of them", () => {
  const points = Array.from({ length: 10_000 }, (_, index) => ({
    lat: 52.727 + (index % 100) * 0.00006,
    lon: -4.087 + Math.floor(index / 100) * 0.00014,
  }));

  const clusters = listClusters(points, getVisibleBounds(CAMERA, SIZE), CAMERA.zoom);

  expect(clusters.length).toBeLessThanOrEqual(150);
  expect(new Set(clusters.flatMap((cluster) => cluster.points)).size).toBe(10_000);
});

test("expanding a cluster splits it", () => {
  const points = [CAMERA.center, { lat: 52.7303, lon: -4.0803 }];

  const target = findExpansionTarget(points, CAMERA, SIZE);

  expect(listClusters(points, getVisibleBounds(target, SIZE), Math.floor(target.zoom))).toHaveLength(2);
});

test("points at one position have no expansion", () => {
  expect(findExpansionTarget([CAMERA.center, CAMERA.center], CAMERA, SIZE)).toBeUndefined();
});

test("a lone point keeps its exact position", () => {
  const clusters = listClusters([CAMERA.center], getVisibleBounds(CAMERA, SIZE), CAMERA.zoom);

  expect(clusters[0].position).toEqual({ lat: expect.closeTo(52.73, 6), lon: expect.closeTo(-4.08, 6) });
});

test("bounds across the antimeridian keep the points on both sides and no others", () => {
  const points = [179, -179, 0].map((lon) => ({ lat: -17, lon }));

  const clusters = listClusters(points, { west: 178, south: -18, east: -178, north: -16 }, 8);

  expect(clusters.flatMap((cluster) => cluster.points.map(({ lon }) => lon)).sort()).toEqual([-179, 179]);
});
