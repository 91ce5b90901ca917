import { createHash } from "node:crypto";
import { fileTypeFromBuffer } from "file-type";
import { ProblemError } from "../../http/problem.ts";
import { getDeclaredMime } from "./media-types.ts";
import type { AttachmentDeclaration } from "./schemas.ts";

/** The sample size that file-type documents. */
const LEADING_BYTE_COUNT = 4100;

/** Measures a file while it streams, then compares it with its declaration. */
export class ContentVerifier {
  private readonly hash = createHash("sha256");
  private sizeBytes = 0;
  private leadingBytes = Buffer.alloc(0);

  /** Yields `content` unchanged. */
  async *measureContent(content: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    for await (const chunk of content) {
      this.hash.update(chunk);
      this.sizeBytes += chunk.length;
      if (this.leadingBytes.length < LEADING_BYTE_COUNT) {
        this.leadingBytes = Buffer.concat([this.leadingBytes, chunk]).subarray(0, LEADING_BYTE_COUNT);
      }
      yield chunk;
    }
  }

  async assertMatchesDeclaration({ id, sizeBytes, sha256, mime }: AttachmentDeclaration): Promise<void> {
    // The detail omits the declared value, because an anonymous caller may not read the response.
    function createMismatchError(fieldName: string, actualValue: string | number): ProblemError {
      const detail = `file has ${fieldName} ${actualValue}, which attachment ${id} does not declare`;
      return new ProblemError("attachment_mismatch", detail);
    }

    if (this.sizeBytes !== sizeBytes) throw createMismatchError("sizeBytes", this.sizeBytes);

    const actualSha256 = this.hash.digest("hex");
    if (actualSha256 !== sha256) throw createMismatchError("sha256", actualSha256);

    const detectedMime = (await fileTypeFromBuffer(this.leadingBytes))?.mime ?? "unknown";
    if (getDeclaredMime(detectedMime) !== mime) throw createMismatchError("mime", detectedMime);
  }
}
