import { z } from "zod";
import { COLOR_SCHEME_NAMES } from "@/constants/color-scheme-options";

export const APP_LANGUAGES = ["system", "en", "es"] as const;
export const TEXT_SCALES = [0.9, 1, 1.15, 1.3, 1.5] as const;
export const THEMES = ["system", "light", "dark"] as const;
export const UNIT_SYSTEMS = ["metric", "imperial"] as const;
export const MIN_ACCURACY_THRESHOLD_M = 1;
export const MAX_ACCURACY_THRESHOLD_M = 100;

export const portalSchema = z.object({
  kind: z.enum(["cloud", "selfHosted"]),
  baseUrl: z.string(),
  name: z.string(),
});

/** A missing or invalid field takes its default, so the stored value needs no migration when one is added. */
export const preferencesSchema = z.object({
  language: z.enum(APP_LANGUAGES).catch("system"),
  /** Multiplies the system's text size. */
  textScale: z.literal(TEXT_SCALES).catch(1),
  theme: z.enum(THEMES).catch("system"),
  colorScheme: z.enum(COLOR_SCHEME_NAMES).catch("magenta"),
  unitSystem: z.enum(UNIT_SYSTEMS).catch("metric"),
  accuracyThresholdM: z.number().min(MIN_ACCURACY_THRESHOLD_M).max(MAX_ACCURACY_THRESHOLD_M).catch(10),
  isWifiOnly: z.boolean().catch(false),
  /** The last server that Portal choice verified. */
  chosenPortal: portalSchema.nullable().catch(null),
});

export type Portal = z.infer<typeof portalSchema>;
/** They belong to the device, not to an account. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});
