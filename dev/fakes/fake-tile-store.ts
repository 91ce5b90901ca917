import type { TileAddress, TileStore } from "@/lib/device/tile-store";

/** The fake map's access to the store, in place of a phone's file system. */
export interface TileImages {
  /** The decoded tiles by their `file://` URL. Each change creates a new map. */
  getImages: () => ReadonlyMap<string, HTMLImageElement>;
  addListener: (listener: () => void) => () => void;
  /** Starts to decode the first of `tileUrls` that is stored. */
  loadFirstStored: (tileUrls: string[]) => void;
}

const URL_SCHEME = "file://";
const FREE_BYTES = 8_000_000_000;

export function fillUrlTemplate(urlTemplate: string, { z, x, y }: TileAddress): string {
  return urlTemplate.replace("{z}", String(z)).replace("{x}", String(x)).replace("{y}", String(y));
}

function getUrlTemplate(tileSetName: string): string {
  return `${URL_SCHEME}/tiles/${tileSetName}/{z}/{x}/{y}`;
}

function getCacheKey(tileUrl: string): string {
  return tileUrl.slice(URL_SCHEME.length);
}

function getTileSetName(tileUrl: string): string {
  return tileUrl.split("/").at(-4) ?? "";
}

/** Keeps tiles in the browser's Cache Storage, which survives a reload. */
export async function openFakeTileStore(): Promise<{ tileStore: TileStore; tileImages: TileImages }> {
  const cache = await caches.open("tiles");
  const storedUrls = new Set((await cache.keys()).map(({ url }) => URL_SCHEME + new URL(url).pathname));
  const requestedUrls = new Set<string>();
  const listeners = new Set<() => void>();
  let images = new Map<string, HTMLImageElement>();

  function setImage(tileUrl: string, image: HTMLImageElement | undefined): void {
    const previousImage = images.get(tileUrl);
    if (previousImage === image) return;
    if (previousImage) URL.revokeObjectURL(previousImage.src);
    images = new Map(images);
    if (image) images.set(tileUrl, image);
    else images.delete(tileUrl);
    for (const listener of listeners) listener();
  }

  async function decodeTile(tileUrl: string): Promise<void> {
    const response = await cache.match(getCacheKey(tileUrl));
    if (!response) return;
    const image = new Image();
    image.src = URL.createObjectURL(await response.blob());
    await image.decode();
    if (storedUrls.has(tileUrl)) setImage(tileUrl, image);
  }

  function loadTile(tileUrl: string): void {
    requestedUrls.add(tileUrl);
    decodeTile(tileUrl).catch((error: unknown) => console.warn(`decoding tileUrl ${tileUrl} failed`, error));
  }

  async function deleteUrls(tileUrls: string[]): Promise<void> {
    for (const tileUrl of tileUrls) {
      storedUrls.delete(tileUrl);
      requestedUrls.delete(tileUrl);
      setImage(tileUrl, undefined);
    }
    await Promise.all(tileUrls.map((tileUrl) => cache.delete(getCacheKey(tileUrl))));
  }

  return {
    tileStore: {
      getUrlTemplate,
      writeTile: async (tileSetName, tile, bytes) => {
        const tileUrl = fillUrlTemplate(getUrlTemplate(tileSetName), tile);
        await cache.put(getCacheKey(tileUrl), new Response(new Uint8Array(bytes)));
        storedUrls.add(tileUrl);
        if (requestedUrls.has(tileUrl)) loadTile(tileUrl);
      },
      deleteTiles: (tileSetName, tiles) =>
        deleteUrls(tiles.map((tile) => fillUrlTemplate(getUrlTemplate(tileSetName), tile))),
      deleteTileSet: (tileSetName) =>
        deleteUrls([...storedUrls].filter((tileUrl) => getTileSetName(tileUrl) === tileSetName)),
      listTileSetNames: () => [...new Set([...storedUrls].map(getTileSetName))],
      getFreeBytes: () => FREE_BYTES,
    },
    tileImages: {
      getImages: () => images,
      addListener: (listener) => {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
      loadFirstStored: (tileUrls) => {
        const tileUrl = tileUrls.find((candidateUrl) => storedUrls.has(candidateUrl));
        if (tileUrl !== undefined && !requestedUrls.has(tileUrl)) loadTile(tileUrl);
      },
    },
  };
}
