import type { TileAddress, TileStore } from "@/lib/device/tile-store";
import { getTileKey } from "@/lib/geo/tiles";

export class FakeTileStore implements TileStore {
  freeBytes = 10_000_000_000;
  private readonly tileSets = new Map<string, Map<string, Uint8Array>>();

  getUrlTemplate = (tileSetName: string) => `file:///tiles/${tileSetName}/{z}/{x}/{y}`;

  writeTile = async (tileSetName: string, tile: TileAddress, bytes: Uint8Array) => {
    const tileSet = this.tileSets.get(tileSetName) ?? new Map<string, Uint8Array>();
    this.tileSets.set(tileSetName, tileSet.set(getTileKey(tile), bytes));
  };

  deleteTiles = async (tileSetName: string, tiles: TileAddress[]) => {
    for (const tile of tiles) this.tileSets.get(tileSetName)?.delete(getTileKey(tile));
  };

  deleteTileSet = async (tileSetName: string) => void this.tileSets.delete(tileSetName);

  listTileSetNames = () => [...this.tileSets.keys()];

  getFreeBytes = () => this.freeBytes;

  /** The tiles of one set, or of all sets, as "z/x/y" in the order written. */
  listTileKeys(tileSetName?: string): string[] {
    const tileSetNames = tileSetName === undefined ? this.listTileSetNames() : [tileSetName];
    return tileSetNames.flatMap((name) => [...(this.tileSets.get(name)?.keys() ?? [])]);
  }

  getUsedBytes(): number {
    const tiles = [...this.tileSets.values()].flatMap((tileSet) => [...tileSet.values()]);
    return tiles.reduce((total, bytes) => total + bytes.length, 0);
  }
}
