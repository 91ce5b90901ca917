import { z } from "zod";
import { describeError } from "../logger.ts";
import { MINUTE_MS } from "../units.ts";
import type { RequestBody, S3Client } from "./s3-client.ts";
import type { SpoolFile } from "./spool-file.ts";

// S3 takes 5 GB in one PUT, or up to 10,000 parts of 5 MiB to 5 GiB. A part is what a retry sends again.
export const MIN_PART_BYTES = 32 * 1024 * 1024;
const MAX_PART_COUNT = 10_000;
// A server may send nothing while it joins the parts.
const COMPLETION_IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

const initiationSchema = z.object({ UploadId: z.string() });
const completionSchema = z.object({ ETag: z.string() });

interface Upload {
  client: S3Client;
  objectKey: string;
  file: SpoolFile;
  signal: AbortSignal | undefined;
}

function createFileBody(file: SpoolFile, offset: number, sizeBytes: number): RequestBody {
  return { sizeBytes, readChunks: () => file.readChunks(offset, sizeBytes) };
}

/** Returns the parts' ETags in order. */
async function uploadParts({ client, objectKey, file, signal }: Upload, uploadId: string): Promise<string[]> {
  const partBytes = Math.max(MIN_PART_BYTES, Math.ceil(file.sizeBytes / MAX_PART_COUNT));
  const etags: string[] = [];
  for (let offset = 0; offset < file.sizeBytes; offset += partBytes) {
    const query = { partNumber: String(etags.length + 1), uploadId };
    const body = createFileBody(file, offset, Math.min(partBytes, file.sizeBytes - offset));
    const { etag } = await client.sendRequest({ method: "PUT", objectKey, query, body, signal });
    if (etag === undefined) throw new Error(`S3 returned no ETag for partNumber ${query.partNumber}`);
    etags.push(etag);
  }
  return etags;
}

async function completeUpload(
  { client, objectKey, signal }: Upload,
  uploadId: string,
  etags: string[],
): Promise<void> {
  const parts = etags.map(
    (etag, index) => `<Part><PartNumber>${index + 1}</PartNumber><ETag>${etag}</ETag></Part>`,
  );
  const xml = Buffer.from(`<CompleteMultipartUpload>${parts.join("")}</CompleteMultipartUpload>`);
  const { result } = await client.sendRequest({
    method: "POST",
    objectKey,
    query: { uploadId },
    headers: { "content-type": "application/xml" },
    body: { sizeBytes: xml.length, readChunks: () => [xml] },
    idleTimeoutMs: COMPLETION_IDLE_TIMEOUT_MS,
    signal,
  });
  completionSchema.parse(result);
}

async function uploadMultipart(upload: Upload): Promise<void> {
  const { client, objectKey } = upload;
  const { result } = await client.sendRequest({ method: "POST", objectKey, query: { uploads: "" } });
  const uploadId = initiationSchema.parse(result).UploadId;
  try {
    await completeUpload(upload, uploadId, await uploadParts(upload, uploadId));
  } catch (error) {
    // The parts are not objects, but they take space until the upload is aborted.
    await client
      .sendRequest({ method: "DELETE", objectKey, query: { uploadId } })
      .catch((abortError: unknown) => {
        const { message } = describeError(abortError);
        throw new Error(`multipart upload of ${objectKey} failed and was not aborted: ${message}`, {
          cause: error,
        });
      });
    throw error;
  }
}

/** The object appears whole or not at all. */
export async function uploadObject(upload: Upload): Promise<void> {
  const { client, objectKey, file, signal } = upload;
  if (file.sizeBytes > MIN_PART_BYTES) return uploadMultipart(upload);
  await client.sendRequest({
    method: "PUT",
    objectKey,
    body: createFileBody(file, 0, file.sizeBytes),
    signal,
  });
}
