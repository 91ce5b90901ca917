import { computeFileDigest } from "@/lib/device/file-digest";
import type { FileStore } from "@/lib/device/file-store";

/** Keeps files in the browser's Cache Storage, which survives a reload, and serves them as object URLs. */
export async function openFakeFileStore(): Promise<FileStore> {
  const cache = await caches.open("attachments");
  const urisByFileName = new Map<string, string>();
  for (const request of await cache.keys()) {
    const fileName = new URL(request.url).pathname.slice("/".length);
    const response = await cache.match(request);
    if (response) urisByFileName.set(fileName, URL.createObjectURL(await response.blob()));
  }

  return {
    importFile: async (sourceUri, fileName) => {
      const blob = await (await fetch(sourceUri)).blob();
      await cache.put(`/${fileName}`, new Response(blob));
      urisByFileName.set(fileName, URL.createObjectURL(blob));
      URL.revokeObjectURL(sourceUri);
      return computeFileDigest(new Uint8Array(await blob.arrayBuffer()));
    },
    findFileUri: (fileName) => urisByFileName.get(fileName),
    listFileNames: () => [...urisByFileName.keys()],
    deleteFile: async (fileName) => {
      const uri = urisByFileName.get(fileName);
      if (uri) URL.revokeObjectURL(uri);
      urisByFileName.delete(fileName);
      await cache.delete(`/${fileName}`);
    },
  };
}
