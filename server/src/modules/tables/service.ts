import type { Workers } from "../../workers/worker-process.ts";
import type { ParsedTable } from "./schemas.ts";

export class TableService {
  constructor(private readonly workers: Workers) {}

  parseTable(file: Buffer): Promise<ParsedTable> {
    return this.workers.imports.runTask("parseTableFile", file);
  }
}
