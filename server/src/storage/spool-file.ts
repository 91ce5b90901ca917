import { randomUUID } from "node:crypto";
import { open, rm, writeFile, type FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

const CHUNK_BYTES = 64 * 1024;

/** Content on the local disk, in a file with no name, so that even a killed process leaves nothing behind. */
export class SpoolFile {
  constructor(
    private readonly handle: FileHandle,
    readonly sizeBytes: number,
  ) {}

  async *readChunks(offset: number, lengthBytes: number): AsyncGenerator<Buffer> {
    const end = offset + lengthBytes;
    for (let position = offset; position < end; position += CHUNK_BYTES) {
      const chunk = Buffer.allocUnsafe(Math.min(CHUNK_BYTES, end - position));
      const { bytesRead } = await this.handle.read(chunk, 0, chunk.length, position);
      if (bytesRead !== chunk.length)
        throw new Error(`spool file ends at byte ${position + bytesRead} of ${end}`);
      yield chunk;
    }
  }

  /** Frees the disk space. Calling it again does nothing. */
  close(): Promise<void> {
    return this.handle.close();
  }
}

export async function createSpoolFile(content: AsyncIterable<Buffer>): Promise<SpoolFile> {
  const path = join(tmpdir(), `cairnfield-spool-${randomUUID()}`);
  const handle = await open(path, "wx+", 0o600);
  try {
    await rm(path);
    await writeFile(handle, content);
    return new SpoolFile(handle, (await handle.stat()).size);
  } catch (error) {
    await handle.close();
    throw error;
  }
}
