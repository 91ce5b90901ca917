import { ProblemError } from "./problem.ts";

const MAX_JSON_DEPTH = 64;
const MAX_OBJECT_KEY_COUNT = 10_000;
const MAX_CONTAINER_COUNT = 2_000_000;
/** Leaves room for the densest response that the form engine accepts. */
const MIN_BYTES_PER_CONTAINER = 12;

const QUOTE = '"'.charCodeAt(0);
const BACKSLASH = "\\".charCodeAt(0);
const COMMA = ",".charCodeAt(0);
const ARRAY_START = "[".charCodeAt(0);
const ARRAY_END = "]".charCodeAt(0);
const OBJECT_START = "{".charCodeAt(0);
const OBJECT_END = "}".charCodeAt(0);

interface OpenContainer {
  type: "array" | "object";
  entryCount: number;
  maxEntryCount: number;
}

function createStructureError(message: string): ProblemError {
  return new ProblemError("invalid_request", `body: ${message}`);
}

/**
 * Limits the structure of UTF-8 JSON as it arrives, because JSON.parse cannot be interrupted and needs
 * 20 times the text's size for tiny arrays and objects. Syntax errors are left to JSON.parse.
 */
export class JsonStructureScanner {
  /** Also limits an array's length, since a data table is one array with a container for each row. */
  private readonly maxContainerCount: number;
  private readonly openContainers: OpenContainer[] = [];
  private containerCount = 0;
  private isInString = false;
  private isEscaped = false;

  constructor(maxBodyBytes: number) {
    this.maxContainerCount = Math.min(
      MAX_CONTAINER_COUNT,
      Math.floor(maxBodyBytes / MIN_BYTES_PER_CONTAINER),
    );
  }

  /** Throws `invalid_request` at the first byte that exceeds a limit. */
  scanChunk(chunk: Buffer): void {
    for (const byte of chunk) {
      if (this.isEscaped) this.isEscaped = false;
      else if (byte === QUOTE) this.isInString = !this.isInString;
      else if (this.isInString) this.isEscaped = byte === BACKSLASH;
      else if (byte === COMMA) this.countEntry();
      else if (byte === ARRAY_START) this.openContainer("array", this.maxContainerCount);
      else if (byte === OBJECT_START) this.openContainer("object", MAX_OBJECT_KEY_COUNT);
      else if (byte === ARRAY_END || byte === OBJECT_END) this.openContainers.pop();
    }
  }

  private openContainer(type: OpenContainer["type"], maxEntryCount: number): void {
    if (this.openContainers.push({ type, entryCount: 1, maxEntryCount }) > MAX_JSON_DEPTH) {
      throw createStructureError(`nesting exceeds MAX_JSON_DEPTH ${MAX_JSON_DEPTH}`);
    }
    if (++this.containerCount > this.maxContainerCount) {
      throw createStructureError(
        `count of arrays and objects exceeds the limit of ${this.maxContainerCount}`,
      );
    }
  }

  private countEntry(): void {
    const container = this.openContainers.at(-1);
    if (container && ++container.entryCount > container.maxEntryCount) {
      throw createStructureError(
        `an ${container.type}'s entry count exceeds the limit of ${container.maxEntryCount}`,
      );
    }
  }
}
