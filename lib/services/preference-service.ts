import type { SettingRepository } from "@/lib/db/repositories/setting-repository";
import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from "./preferences";

export class PreferenceService {
  private preferences = DEFAULT_PREFERENCES;

  constructor(private readonly settingRepository: SettingRepository) {}

  async loadPreferences(): Promise<void> {
    const setting = await this.settingRepository.findSetting("preferences");
    this.preferences = preferencesSchema.parse(JSON.parse(setting ?? "{}"));
  }

  getPreferences(): Preferences {
    return this.preferences;
  }

  /** Applies `changes` synchronously. If the write rejects, they last until the app restarts. */
  updatePreferences(changes: Partial<Preferences>): Promise<void> {
    this.preferences = { ...this.preferences, ...changes };
    return this.settingRepository.setSetting("preferences", JSON.stringify(this.preferences));
  }
}
