import { createContext, use } from "react";
import { DEFAULT_PREFERENCES, type Preferences } from "@/lib/services/preferences";

/** Mirrors the store, so that primitives need no subscription and also render before the store exists. */
export const PreferencesContext = createContext(DEFAULT_PREFERENCES);

export function usePreferences(): Preferences {
  return use(PreferencesContext);
}
