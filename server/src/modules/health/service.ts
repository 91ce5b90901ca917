import { sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";
import type { Health } from "./schemas.ts";

export class HealthService {
  constructor(private readonly database: Database) {}

  async checkHealth(): Promise<Health> {
    try {
      await this.database.execute(sql`select 1`);
    } catch (error) {
      throw new ProblemError("database_unavailable", "the database query failed", { cause: error });
    }
    return { status: "ok" };
  }
}
