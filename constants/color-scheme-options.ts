import { darkColorScheme, lightColorScheme, type ColorScheme } from "./color-schemes";

export const COLOR_SCHEME_NAMES = ["magenta", "blue", "green", "sunlight"] as const;

interface SchemeOverrides extends Partial<Omit<ColorScheme, "tones">> {
  tones: Partial<ColorScheme["tones"]>;
}

function extendScheme(base: ColorScheme, overrides: SchemeOverrides): ColorScheme {
  return { ...base, ...overrides, tones: { ...base.tones, ...overrides.tones } };
}

// The default scheme's greys are tinted magenta. These suit the cool hues.
const slateLightScheme = extendScheme(lightColorScheme, {
  outline: "#828C96",
  text: "#141B22",
  secondaryText: "#505B66",
  shadow: "rgba(20, 27, 34, 0.1)",
  scrim: "rgba(20, 27, 34, 0.55)",
  tones: { neutral: { foreground: "#505B66", container: "#E9EDF0" } },
});
const slateDarkScheme = extendScheme(darkColorScheme, {
  surface: "#181C20",
  outline: "#6C7783",
  secondaryText: "#B1BBC4",
  tones: { neutral: { foreground: "#B1BBC4", container: "#22272C" } },
});

const BLUE_ACCENT = { accent: "#1558C0", accentGradient: ["#1D68D8", "#0C3A85"] } as const;
const GREEN_ACCENT = { accent: "#17703C", accentGradient: ["#1E8348", "#0B4A26"] } as const;

/** A scheme with no `dark` variant is light whatever the theme. */
export const COLOR_SCHEMES: Record<
  (typeof COLOR_SCHEME_NAMES)[number],
  { light: ColorScheme; dark?: ColorScheme }
> = {
  magenta: { light: lightColorScheme, dark: darkColorScheme },
  blue: {
    light: extendScheme(slateLightScheme, {
      ...BLUE_ACCENT,
      primary: BLUE_ACCENT.accent,
      tintedBackground: "#F5F9FF",
      border: "#DAE4F3",
      panelGradient: ["#E6EFFD", "#F5F9FF", "#EBF7F8"],
      tones: { primary: { foreground: "#0F4396", container: "#E6EFFD" } },
    }),
    dark: extendScheme(slateDarkScheme, {
      ...BLUE_ACCENT,
      primary: "#8FB8FF",
      onPrimary: "#041A3D",
      tintedBackground: "#11161F",
      border: "#283243",
      panelGradient: ["#172844", "#11161F", "#122428"],
      tones: { primary: { foreground: "#8FB8FF", container: "#172844" } },
    }),
  },
  green: {
    light: extendScheme(slateLightScheme, {
      ...GREEN_ACCENT,
      primary: GREEN_ACCENT.accent,
      tintedBackground: "#F5FBF6",
      border: "#D7E8DB",
      panelGradient: ["#E2F4E7", "#F5FBF6", "#F5F7E6"],
      tones: { primary: { foreground: "#0F562D", container: "#E2F4E7" } },
    }),
    dark: extendScheme(slateDarkScheme, {
      ...GREEN_ACCENT,
      primary: "#7BDB9B",
      onPrimary: "#02230F",
      tintedBackground: "#101913",
      border: "#27382C",
      panelGradient: ["#15301F", "#101913", "#222612"],
      tones: { primary: { foreground: "#7BDB9B", container: "#15301F" } },
    }),
  },
  sunlight: {
    light: extendScheme(slateLightScheme, {
      accent: "#000000",
      accentGradient: ["#000000", "#000000"],
      primary: "#000000",
      text: "#000000",
      secondaryText: "#222222",
      tintedBackground: "#FFFFFF",
      surface: "#FFFFFF",
      border: "#000000",
      borderWidth: 2,
      outline: "#000000",
      panelGradient: ["#FFFFFF", "#FFFFFF", "#FFFFFF"],
      tones: {
        primary: { foreground: "#000000", container: "#E2E2E2" },
        neutral: { foreground: "#444444", container: "#E2E2E2" },
      },
    }),
  },
};
