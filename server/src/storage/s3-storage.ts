import { randomUUID } from "node:crypto";
import type { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import pLimit from "p-limit";
import { z } from "zod";
import { CommandError } from "../cli/command.ts";
import { describeError } from "../logger.ts";
import {
  MissingFileError,
  storeFile,
  type ByteRange,
  type FileStorage,
  type StagedFile,
} from "./file-storage.ts";
import { S3Client, S3ResponseError } from "./s3-client.ts";
import type { S3Settings } from "./s3-settings.ts";
import { uploadObject } from "./s3-upload.ts";
import { createSpoolFile } from "./spool-file.ts";

const DELETE_CONCURRENCY = 16;

const objectPageSchema = z.object({
  // Required, so that a reply of another kind is not taken for an empty listing.
  Name: z.string(),
  Contents: z.array(z.object({ Key: z.string() })).default([]),
  NextContinuationToken: z.string().optional(),
});

/** Only this code means a missing object. Status 404 also comes from a missing bucket or from a proxy. */
function isNoSuchKey(error: unknown): boolean {
  return error instanceof S3ResponseError && error.code === "NoSuchKey";
}

/** Stages content on the local disk, since S3 needs an object's key, size and checksum before its content. */
export class S3Storage implements FileStorage {
  constructor(
    private readonly client: S3Client,
    private readonly keyPrefix?: string,
  ) {}

  async stageFile(content: AsyncIterable<Buffer>): Promise<StagedFile> {
    const file = await createSpoolFile(content);
    return {
      commit: (key, signal) =>
        uploadObject({ client: this.client, objectKey: this.getObjectKey(key), file, signal }),
      discard: () => file.close(),
    };
  }

  async openFile(key: string, range?: ByteRange): Promise<Readable> {
    const headers = range && { range: `bytes=${range.start}-${range.end}` };
    const response = await this.client
      .openResponse({ method: "GET", objectKey: this.getObjectKey(key), headers })
      .catch((error: unknown) => {
        throw isNoSuchKey(error) ? new MissingFileError(key, { cause: error }) : error;
      });
    if (range && response.headers["content-range"] === undefined) {
      response.destroy();
      throw new Error(`S3 ignored the Range header for key ${key}`);
    }
    return response;
  }

  deleteFile(key: string): Promise<void> {
    return this.deleteObject(this.getObjectKey(key));
  }

  async deleteDirectory(prefix: string): Promise<void> {
    const query: Record<string, string> = { "list-type": "2", prefix: this.getObjectKey(`${prefix}/`) };
    for (;;) {
      const { result } = await this.client.sendRequest({ method: "GET", query });
      const page = objectPageSchema.parse(result);
      await this.deleteObjects(page.Contents.map((object) => object.Key));
      if (!page.NextContinuationToken) return;
      query["continuation-token"] = page.NextContinuationToken;
    }
  }

  /** A spool file ends with its process, so there is none. */
  deleteStaleStagedFiles(): Promise<void> {
    return Promise.resolve();
  }

  private getObjectKey(key: string): string {
    return this.keyPrefix === undefined ? key : `${this.keyPrefix}/${key}`;
  }

  /** Sends a request for each object, because not every compatible server has DeleteObjects. */
  private async deleteObjects(objectKeys: string[]): Promise<void> {
    const limit = pLimit(DELETE_CONCURRENCY);
    try {
      await limit.map(objectKeys, (objectKey) => this.deleteObject(objectKey));
    } finally {
      limit.clearQueue();
    }
  }

  private async deleteObject(objectKey: string): Promise<void> {
    try {
      await this.client.sendRequest({ method: "DELETE", objectKey });
    } catch (error) {
      // Amazon S3 replies 204 for a missing object, and some compatible servers 404.
      if (!isNoSuchKey(error)) throw error;
    }
  }
}

/** Writes, reads, lists and deletes one object, which takes every permission that an attachment needs. */
async function probeStorage(storage: FileStorage): Promise<void> {
  const prefix = `.probe-${randomUUID()}`;
  const key = `${prefix}/file`;
  const content = Buffer.from(key);
  await storeFile(storage, key, content);
  try {
    const storedContent = await buffer(await storage.openFile(key));
    if (!storedContent.equals(content)) throw new Error("S3 GET returned other content than was stored");
    await storage.deleteDirectory(prefix);
  } finally {
    await storage.deleteFile(key);
  }
}

export async function openS3Storage(settings: S3Settings): Promise<FileStorage> {
  const client = new S3Client(settings);
  const storage = new S3Storage(client, settings.S3_PREFIX);
  try {
    await probeStorage(storage);
  } catch (error) {
    const { message, code } = describeError(error);
    // When every address of a host refuses the connection, the error has a code and no message.
    const cause = (message || String(code)).replace(/\s+/g, " ");
    throw new CommandError(
      `Cannot write to the bucket ${client.bucketUrl} (${cause}). Check S3_ENDPOINT, S3_BUCKET, S3_REGION, ` +
        "S3_PATH_STYLE, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY and the key's permissions.",
      { cause: error },
    );
  }
  return storage;
}
