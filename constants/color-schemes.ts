export type Tone = "primary" | "neutral" | "success" | "warning" | "error" | "info";

interface ToneColors {
  foreground: string;
  container: string;
}

export interface ColorScheme {
  isDark: boolean;
  background: string;
  tintedBackground: string;
  surface: string;
  border: string;
  /** Of panels, cards and fields, in dp. */
  borderWidth: 1 | 2;
  outline: string;
  text: string;
  secondaryText: string;
  primary: string;
  onPrimary: string;
  /** Surfaces that carry white text, the same in light and dark. */
  accent: string;
  accentGradient: readonly [string, string];
  scrim: string;
  shadow: string;
  panelGradient: readonly [string, string, string];
  tones: Record<Tone, ToneColors>;
}

/** The same in every scheme. */
export const brandColors = {
  gradient: ["#C91A88", "#7D0C56"],
  mark: "#B8147C",
  deep: "#8A0E5E",
  onBrand: "#FFFFFF",
  translucentFill: "rgba(255, 255, 255, 0.12)",
  translucentBorder: "rgba(255, 255, 255, 0.24)",
  shadow: "rgba(60, 0, 38, 0.35)",
} as const;

/** For what is drawn on map tiles, which are light in every scheme. */
export const mapColors = {
  edge: "#FFFFFF",
  shadow: "rgba(34, 20, 29, 0.28)",
  text: "#22141D",
  textBackground: "rgba(255, 255, 255, 0.8)",
  ownPosition: "#1D5BC4",
  ownAccuracy: "rgba(29, 91, 196, 0.16)",
  pinAccuracy: "rgba(34, 20, 29, 0.12)",
} as const;

/** The buttons of Quick capture, in order. Each carries white text. */
export const CAPTURE_BUTTON_COLORS = [
  "#B8147C",
  "#6544C9",
  "#08708F",
  "#AD4E06",
  "#1F7545",
  "#4A5670",
] as const;

export const lightColorScheme: ColorScheme = {
  isDark: false,
  background: "#FFFFFF",
  tintedBackground: "#FEF6FB",
  surface: "#FAFAFA",
  border: "#F1DCE9",
  borderWidth: 1,
  outline: "#988590",
  text: "#22141D",
  secondaryText: "#65525E",
  primary: "#B8147C",
  onPrimary: "#FFFFFF",
  accent: brandColors.mark,
  accentGradient: brandColors.gradient,
  scrim: "rgba(34, 20, 29, 0.55)",
  shadow: "rgba(125, 12, 86, 0.1)",
  panelGradient: ["#FBE9F4", "#FEF6FB", "#F1F1FD"],
  tones: {
    primary: { foreground: "#8A0E5E", container: "#FBE9F4" },
    neutral: { foreground: "#65525E", container: "#EFE9ED" },
    success: { foreground: "#067647", container: "#E3F7EC" },
    warning: { foreground: "#8A4B00", container: "#FFF3D6" },
    error: { foreground: "#B93208", container: "#FEECE4" },
    info: { foreground: "#1D5BC4", container: "#E6EFFD" },
  },
};

export const darkColorScheme: ColorScheme = {
  isDark: true,
  background: "#121212",
  tintedBackground: "#1A1116",
  surface: "#1E171B",
  border: "#3B2833",
  borderWidth: 1,
  outline: "#7F6D78",
  text: "#FFFFFF",
  secondaryText: "#C4B1BC",
  primary: "#FF7AC6",
  onPrimary: "#2B0019",
  accent: brandColors.mark,
  accentGradient: brandColors.gradient,
  scrim: "rgba(0, 0, 0, 0.7)",
  shadow: "rgba(0, 0, 0, 0.4)",
  panelGradient: ["#3A1A2D", "#1A1116", "#171B2C"],
  tones: {
    primary: { foreground: "#FF7AC6", container: "#3A1A2D" },
    neutral: { foreground: "#C4B1BC", container: "#2A2227" },
    success: { foreground: "#5FD99B", container: "#10291D" },
    warning: { foreground: "#F7C35B", container: "#2E2208" },
    error: { foreground: "#FF9B78", container: "#35170D" },
    info: { foreground: "#8FB8FF", container: "#14223B" },
  },
};

/** The scheme for content that is drawn on `colors.accent`. */
export function getAccentSurfaceScheme(colors: ColorScheme): ColorScheme {
  const { accent } = colors;
  const { onBrand } = brandColors;
  return {
    ...colors,
    background: accent,
    border: accent,
    onPrimary: accent,
    text: onBrand,
    secondaryText: onBrand,
    primary: onBrand,
  };
}
