import { sql } from "drizzle-orm";
import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";
import { storeFile, type FileStorage } from "../../storage/file-storage.ts";
import type { Health } from "./schemas.ts";

// Anyone may call the route, and each probe is a durable write.
export const STORAGE_PROBE_INTERVAL_MS = 2_000;
const PROBE_KEY = ".probe";

async function probeStorage(storage: FileStorage): Promise<void> {
  await storeFile(storage, PROBE_KEY, PROBE_KEY);
  await storage.deleteFile(PROBE_KEY);
}

export class HealthService {
  private storageProbe = Promise.resolve();
  private nextProbeTimeMs = 0;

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

  /** Runs one probe at a time, so that probes do not accumulate on a store that hangs. */
  private checkStorage(): Promise<void> {
    if (this.clock.getCurrentTime().getTime() >= this.nextProbeTimeMs) {
      this.nextProbeTimeMs = Infinity;
      this.storageProbe = probeStorage(this.storage).finally(() => {
        this.nextProbeTimeMs = this.clock.getCurrentTime().getTime() + STORAGE_PROBE_INTERVAL_MS;
      });
    }
    return this.storageProbe;
  }
}
