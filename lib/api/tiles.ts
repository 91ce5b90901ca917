import type { TileAddress } from "@/lib/device/tile-store";
import type { ApiClient, PortalConnection } from "./client";
import { RequestError } from "./request-failure";

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

interface TileRequest {
  layerId: string;
  revision: string;
  publicCode: string | null;
  tile: TileAddress;
  signal: AbortSignal;
}

function isImage(bytes: Uint8Array): boolean {
  return [PNG_SIGNATURE, JPEG_SIGNATURE].some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

/** Resolves to a PNG or JPEG, or to null where the layer has nothing to draw. */
export async function fetchTile(
  client: ApiClient,
  connection: PortalConnection,
  { layerId, revision, publicCode, tile, signal }: TileRequest,
): Promise<Uint8Array | null> {
  const bytes = await client.fetchBytes(connection, {
    path: `/layers/${encodeURIComponent(layerId)}/tiles/${tile.z}/${tile.x}/${tile.y}`,
    queryParameters: { revision, publicCode },
    signal,
  });
  if (bytes && !isImage(bytes)) throw new RequestError({ kind: "unexpected_reply" });
  return bytes;
}
