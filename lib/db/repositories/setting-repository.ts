import { eq } from "drizzle-orm";
import type { Database } from "../database";
import { settings } from "../schema";

type SettingKey = "deviceId" | "photoRequest" | "preferences";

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

  async findSetting(key: SettingKey): Promise<string | undefined> {
    const [setting] = await this.database.runQuery((db) =>
      db.select().from(settings).where(eq(settings.key, key)),
    );
    return setting?.value;
  }

  async setSetting(key: SettingKey, value: string): Promise<void> {
    await this.database.runQuery((db) =>
      db.insert(settings).values({ key, value }).onConflictDoUpdate({ target: settings.key, set: { value } }),
    );
  }

  /** Resolves to the deleted value, if there was one. */
  async deleteSetting(key: SettingKey): Promise<string | undefined> {
    const [setting] = await this.database.runQuery((db) =>
      db.delete(settings).where(eq(settings.key, key)).returning(),
    );
    return setting?.value;
  }
}
