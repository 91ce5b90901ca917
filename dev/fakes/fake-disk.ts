import type { FileStore } from "@/lib/device/file-store";
import type { SqliteConnection } from "@/lib/device/sqlite-connection";
import type { TileStore } from "@/lib/device/tile-store";

const WRITE_STATEMENT_PATTERN = /^(insert|update|delete)\b/i;

export class FakeDisk {
  isFull = false;

  /** While `isFull` is set, every write fails. */
  wrapConnection(connection: SqliteConnection): SqliteConnection {
    return {
      executeStatement: (sql, parameters) =>
        this.isFull && WRITE_STATEMENT_PATTERN.test(sql)
          ? Promise.reject(new Error("SQLITE_FULL: database or disk is full"))
          : connection.executeStatement(sql, parameters),
    };
  }

  /** While `isFull` is set, every import fails. */
  wrapFileStore(files: FileStore): FileStore {
    return {
      ...files,
      importFile: (sourceUri, fileName) =>
        this.isFull
          ? Promise.reject(new Error("ENOSPC: no space left on device"))
          : files.importFile(sourceUri, fileName),
    };
  }

  /** While `isFull` is set, no byte is free and every write fails. */
  wrapTileStore(tileStore: TileStore): TileStore {
    return {
      ...tileStore,
      writeTile: (tileSetName, tile, bytes) =>
        this.isFull
          ? Promise.reject(new Error("ENOSPC: no space left on device"))
          : tileStore.writeTile(tileSetName, tile, bytes),
      getFreeBytes: () => (this.isFull ? 0 : tileStore.getFreeBytes()),
    };
  }
}
