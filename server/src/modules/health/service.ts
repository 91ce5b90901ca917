import { Readable } from "node:stream";
import { sql } from "drizzle-orm";
import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";
import type { FileStorage } from "../../storage/file-storage.ts";
import type { Health } from "./schemas.ts";

// Anyone may call the route, and each probe is a durable write.
export const STORAGE_PROBE_INTERVAL_MS = 2_000;
const PROBE_KEY = ".probe";

async function probeStorage(storage: FileStorage): Promise<void> {
  const stagedFile = await storage.stageFile(Readable.from(Buffer.from(PROBE_KEY)));
  try {
    await stagedFile.commit(PROBE_KEY);
  } finally {
    await stagedFile.discard();
  }
  await storage.deleteFile(PROBE_KEY);
}

export class HealthService {
  private storageProbe: { startTimeMs: number; result: Promise<void> } | undefined;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly storage: FileStorage,
  ) {}

  async checkHealth(): Promise<Health> {
    try {
      await this.database.execute(sql`select 1`);
    } catch (error) {
      throw new ProblemError("database_unavailable", "the database query failed", { cause: error });
    }
    await this.checkStorage();
    return { status: "ok" };
  }

  private checkStorage(): Promise<void> {
    const nowMs = this.clock.getCurrentTime().getTime();
    if (!this.storageProbe || Math.abs(nowMs - this.storageProbe.startTimeMs) >= STORAGE_PROBE_INTERVAL_MS) {
      this.storageProbe = { startTimeMs: nowMs, result: probeStorage(this.storage) };
    }
    return this.storageProbe.result;
  }
}
