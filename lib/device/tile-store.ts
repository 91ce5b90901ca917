export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** A tile set's name matches `[a-z0-9-]+`. Every tile is a 256 px PNG or JPEG. */
export interface TileStore {
  /** A `file://` URL with `{z}`, `{x}` and `{y}`. Valid until the app restarts. */
  getUrlTemplate: (tileSetName: string) => string;
  /** A reader never sees a partly written tile. */
  writeTile: (tileSetName: string, tile: TileAddress, bytes: Uint8Array) => Promise<void>;
  /** Ignores tiles that do not exist. */
  deleteTiles: (tileSetName: string, tiles: TileAddress[]) => Promise<void>;
  deleteTileSet: (tileSetName: string) => Promise<void>;
  listTileSetNames: () => string[];
  getFreeBytes: () => number;
}
