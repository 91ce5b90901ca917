import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import type { FileDigest } from "./file-store";

export async function computeFileDigest(bytes: Uint8Array<ArrayBuffer>): Promise<FileDigest> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return {
    sizeBytes: bytes.byteLength,
    sha256: Array.from(hash, (byte) => byte.toString(16).padStart(2, "0")).join(""),
  };
}
