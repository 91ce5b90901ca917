import { File, Paths } from "expo-file-system";
import { createExpoTileStore } from "./tile-store";

// expo-file-system runs on its own in-memory native module, which its legacy API does not share.
jest.mock("expo-file-system/legacy", () => ({
  deleteAsync: async (uri, { idempotent }) => {
    const { Directory, File } = jest.requireActual("expo-file-system");
    const entry = [new File(uri), new Directory(uri)].find(({ exists }) => exists);
    if (!entry && !idempotent) throw new Error(`${uri} does not exist`);
    entry?.delete();
  },
}));

const TILE = { z: 17, x: 64050, y: 42852 };
const BYTES = new Uint8Array([1, 2, 3]);
const tileStore = createExpoTileStore();

function getTileFile(tileSetName, { z, x, y } = TILE) {
  return new File(tileStore.getUrlTemplate(tileSetName).replace("{z}/{x}/{y}", `${z}/${x}/${y}`));
}

afterEach(() => {
  for (const entry of Paths.document.list()) entry.delete();
  jest.restoreAllMocks();
});

test("gives a template under the document directory, with no file extension", () => {
  expect(tileStore.getUrlTemplate("wards")).toBe(`${Paths.document.uri}tiles/wards/{z}/{x}/{y}`);
});

test("writes a tile where the template points", async () => {
  await tileStore.writeTile("wards", TILE, BYTES);

  expect(await getTileFile("wards").bytes()).toEqual(BYTES);
});

test("replaces a stored tile", async () => {
  await tileStore.writeTile("wards", TILE, BYTES);

  await tileStore.writeTile("wards", TILE, new Uint8Array([9]));

  expect(await getTileFile("wards").bytes()).toEqual(new Uint8Array([9]));
});

test("keeps the stored tile when a write fails midway", async () => {
  await tileStore.writeTile("wards", TILE, BYTES);
  const { write } = File.prototype;
  jest.spyOn(File.prototype, "write").mockImplementation(function (bytes) {
    write.call(this, bytes.slice(0, 1));
    throw new Error("ENOSPC");
  });

  await expect(tileStore.writeTile("wards", TILE, new Uint8Array([8, 9]))).rejects.toThrow("ENOSPC");

  expect(await getTileFile("wards").bytes()).toEqual(BYTES);
});

test("deletes only the listed tiles", async () => {
  const otherTile = { ...TILE, y: TILE.y + 1 };
  await Promise.all([TILE, otherTile].map((tile) => tileStore.writeTile("wards", tile, BYTES)));

  await tileStore.deleteTiles("wards", [TILE]);

  expect([TILE, otherTile].map((tile) => getTileFile("wards", tile).exists)).toEqual([false, true]);
});

test("ignores the deletion of a tile that does not exist", async () => {
  await expect(tileStore.deleteTiles("wards", [TILE])).resolves.toBeUndefined();
});

test("lists no tile sets before the first write", () => {
  expect(tileStore.listTileSetNames()).toEqual([]);
});

test("lists the tile sets that were not deleted", async () => {
  await tileStore.writeTile("wards", TILE, BYTES);
  await tileStore.writeTile("water-mains", TILE, BYTES);

  await tileStore.deleteTileSet("wards");

  expect(tileStore.listTileSetNames()).toEqual(["water-mains"]);
});

test("does not list the file of an interrupted write as a tile set", async () => {
  jest.spyOn(File.prototype, "moveSync").mockImplementation(() => {
    throw new Error("EIO");
  });
  await expect(tileStore.writeTile("wards", TILE, BYTES)).rejects.toThrow("EIO");

  expect(tileStore.listTileSetNames()).toEqual(["wards"]);
});
