import { Directory, File, Paths } from "expo-file-system";
// The current API deletes on the JavaScript thread, which thousands of tiles would block for seconds.
import { deleteAsync } from "expo-file-system/legacy";

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** A tile set's name matches `[a-z0-9-]+`. Every tile is a 256 px PNG or JPEG. */
export interface TileStore {
  /** A `file://` URL that ends in `TILE_PATH_TEMPLATE`. Valid until the app restarts. */
  getUrlTemplate: (tileSetName: string) => string;
  /** A reader never sees a partly written tile. */
  writeTile: (tileSetName: string, tile: TileAddress, bytes: Uint8Array) => Promise<void>;
  /** Ignores tiles that do not exist. */
  deleteTiles: (tileSetName: string, tiles: TileAddress[]) => Promise<void>;
  deleteTileSet: (tileSetName: string) => Promise<void>;
  listTileSetNames: () => string[];
  getFreeBytes: () => number;
}

/** The layout that react-native-maps expects of a tile cache directory, with no file extension. */
export const TILE_PATH_TEMPLATE = "/{z}/{x}/{y}";

// `withoutTileBackup` in `app.config.ts` names this directory too.
const DIRECTORY_NAME = "tiles";
const TEMPORARY_FILE_NAME = "incoming.tmp";

export function createExpoTileStore(): TileStore {
  const rootDirectory = new Directory(Paths.document, DIRECTORY_NAME);

  function getTileSetUri(tileSetName: string): string {
    return Paths.join(rootDirectory, tileSetName);
  }

  function getTileUri(tileSetName: string, { z, x, y }: TileAddress): string {
    return `${getTileSetUri(tileSetName)}/${z}/${x}/${y}`;
  }

  /** Synchronous, so that all writes can share one temporary file and an interrupted one leaves nothing else. */
  function writeTileAtomically(tileSetName: string, tile: TileAddress, bytes: Uint8Array): void {
    const tileFile = new File(getTileUri(tileSetName, tile));
    tileFile.parentDirectory.create({ intermediates: true, idempotent: true });
    const temporaryFile = new File(rootDirectory, TEMPORARY_FILE_NAME);
    temporaryFile.write(bytes);
    temporaryFile.moveSync(tileFile, { overwrite: true });
  }

  return {
    getUrlTemplate: (tileSetName) => getTileSetUri(tileSetName) + TILE_PATH_TEMPLATE,
    writeTile: (tileSetName, tile, bytes) =>
      Promise.resolve().then(() => writeTileAtomically(tileSetName, tile, bytes)),
    deleteTiles: async (tileSetName, tiles) => {
      for (const tile of tiles) await deleteAsync(getTileUri(tileSetName, tile), { idempotent: true });
    },
    deleteTileSet: (tileSetName) => deleteAsync(getTileSetUri(tileSetName), { idempotent: true }),
    listTileSetNames: () => {
      const entries = rootDirectory.exists ? rootDirectory.list() : [];
      return entries.filter((entry) => entry instanceof Directory).map((directory) => directory.name);
    },
    getFreeBytes: () => Paths.availableDiskSpace,
  };
}
