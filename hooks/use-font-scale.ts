import { usePreferences } from "@/contexts/preferences-context";
import { useDeviceServices } from "@/contexts/services-context";

/** The factor by which text is enlarged: the system's text size times the app's. */
export function useFontScale(): number {
  return useDeviceServices().getFontScale() * usePreferences().textScale;
}
