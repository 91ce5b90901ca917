import { usePreferences } from "@/contexts/preferences-context";
import { useDeviceServices } from "@/contexts/services-context";

const LARGE_FONT_SCALE = 1.5;

/** The factor by which text is enlarged: the system's text size times the app's. */
export function useFontScale(): number {
  return useDeviceServices().getFontScale() * usePreferences().textScale;
}

/** True where text needs the width that a row's decorative avatar or tile would take. */
export function useIsTextLarge(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
