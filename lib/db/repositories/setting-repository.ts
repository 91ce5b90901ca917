import { eq } from "drizzle-orm";
import type { Database } from "../database";
import { settings } from "../schema";

type SettingKey = "deviceId";

export class SettingRepository {
  constructor(private readonly database: Database) {}

  /** Returns the stored value, or stores and returns `initialValue` when there is none. */
  getOrInsertSetting(key: SettingKey, initialValue: string): Promise<string> {
    return this.database.runQuery(async (db) => {
      const [setting] = await db.select().from(settings).where(eq(settings.key, key));
      if (setting) return setting.value;
      await db.insert(settings).values({ key, value: initialValue });
      return initialValue;
    });
  }
}
