import {
  countTiles,
  getTileRanges,
  getTileRangesWithin,
  listTiles,
  sortTilesByDistance,
  splitRange,
} from "./tiles";

const WORLD = { west: -180, south: -90, east: 180, north: 90 };
const FIJI = { west: 177, south: -19, east: -179, north: -16 };

test("finds the tile of a known point", () => {
  const greenwich = { west: -0.0015, south: 51.4778, east: -0.0015, north: 51.4778 };

  expect(listTiles(getTileRanges(greenwich, 15))).toEqual([{ z: 15, x: 16383, y: 10900 }]);
});

test("the world is the whole grid", () => {
  expect(getTileRanges(WORLD, 3)).toEqual([{ z: 3, minX: 0, maxX: 7, minY: 0, maxY: 7 }]);
});

test("bounds across the antimeridian give a range on each side", () => {
  expect(getTileRanges(FIJI, 7)).toMatchObject([
    { minX: 126, maxX: 127 },
    { minX: 0, maxX: 0 },
  ]);
});

test("bounds across the antimeridian list the one tile of level 0 once", () => {
  expect(countTiles(getTileRanges(FIJI, 0))).toBe(1);
});

test.each([
  ["beyond its zoom range", { minZoom: 0, maxZoom: 6, bounds: null }],
  ["outside its bounds", { minZoom: 0, maxZoom: 20, bounds: { west: 0, south: 0, east: 10, north: 10 } }],
])("an extent has no tiles %s", (_description, extent) => {
  expect(getTileRangesWithin(extent, FIJI, 7)).toEqual([]);
});

test("the blocks of a range hold each of its tiles once", () => {
  const range = { z: 5, minX: 1, maxX: 7, minY: 2, maxY: 6 };

  const tiles = listTiles(splitRange(range, 3));

  expect(tiles).toHaveLength(35);
  expect(tiles).toEqual(expect.arrayContaining(listTiles([range])));
});

test("distance is measured across the antimeridian", () => {
  const tiles = [
    { z: 4, x: 12, y: 8 },
    { z: 4, x: 0, y: 8 },
  ];

  expect(sortTilesByDistance(tiles, { lat: 0, lon: 179 })[0].x).toBe(0);
});
