import { minutesToMilliseconds } from "date-fns";
import { silenceLogs } from "@/test/console-logs";
import { flushPromises } from "@/test/fake-clock";
import { buildPng, buildViewport, createMapFixture } from "@/test/map-fixture";
import { TileCache } from "./tile-cache";

const TILE_BYTES = 10_000;

/** A cache with a capacity of 3.5 tiles. A tile is identified by its column at level 10. */
async function createCacheFixture() {
  const fixture = await createMapFixture();
  const { services, device, account, clock, tileSetRepository } = fixture;
  const cache = new TileCache({ ...device, ...services }, TILE_BYTES * 3.5);
  const tileSetId = await tileSetRepository.getOrInsertTileSetId(account.id, "streets");

  async function saveTiles(...columns: number[]) {
    for (const x of columns) {
      await cache.saveTiles(tileSetId, "r1", [{ z: 10, x, y: 0, bytes: buildPng(TILE_BYTES) }], 0);
      await clock.advanceTime(minutesToMilliseconds(10));
    }
  }
  const readTile = (x: number) => cache.readTiles(tileSetId, [{ z: 10, minX: x, maxX: x, minY: 0, maxY: 0 }]);
  return { ...fixture, saveTiles, readTile };
}

test("evicts the least recently used tile, not the oldest", async () => {
  const { tileStore, saveTiles, readTile } = await createCacheFixture();
  await saveTiles(1, 2, 3);
  await readTile(1);

  await saveTiles(4);

  expect(tileStore.listTileKeys()).toEqual(["10/1/0", "10/3/0", "10/4/0"]);
  expect(await readTile(2)).toEqual([]);
});

test("never evicts an area's tiles, including those viewed before it was saved", async () => {
  const { network, saveTiles, saveArea, showViewport } = await createCacheFixture();
  await showViewport();
  await saveArea();

  await saveTiles(1, 2, 3, 4, 5);

  network.setStatus("offline");
  expect(await showViewport()).toMatchObject({ coverage: "complete", tileLayers: [{ maxNativeZoom: 16 }] });
});

test("a crash between a file and its row claims no tile, and start-up deletes the file", async () => {
  const { tileRepository, tileStore, saveTiles, readTile, restartApp } = await createCacheFixture();
  jest.spyOn(tileRepository, "upsertStoredTiles").mockReturnValue(new Promise(() => undefined));
  void saveTiles(1);
  await flushPromises();
  expect([tileStore.listTileKeys(), await readTile(1)]).toEqual([["10/1/0"], []]);

  await (await restartApp()).mapStorageService.repairStorage();

  expect(tileStore.listTileKeys()).toEqual([]);
});

test("a tile whose write failed is downloaded again", async () => {
  silenceLogs();
  const { tileRepository, showViewport } = await createMapFixture();
  jest.spyOn(tileRepository, "upsertStoredTiles").mockRejectedValueOnce(new Error("SQLITE_FULL"));
  expect((await showViewport()).coverage).toBe("none");

  expect((await showViewport()).coverage).toBe("complete");
});

test("start-up deletes a directory that has no row", async () => {
  const { tileStore, mapStorageService } = await createMapFixture();
  await tileStore.writeTile("set-99", { z: 0, x: 0, y: 0 }, buildPng());

  await mapStorageService.repairStorage();

  expect(tileStore.listTileSetNames()).toEqual([]);
});

test("after a restore without the files, an area claims no tile and waits to download again", async () => {
  const { network, tileStore, mapStorageService, saveArea, listAreas, showViewport } =
    await createMapFixture();
  await saveArea();
  network.setStatus("offline");
  await tileStore.deleteTileSet(tileStore.listTileSetNames()[0]);

  await mapStorageService.repairStorage();

  expect(await listAreas()).toMatchObject([{ status: "waiting_for_connection", savedTileCount: 0 }]);
  expect((await showViewport(buildViewport())).coverage).toBe("none");
});
