import type { TextStyle } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { small: 12, control: 14, panel: 16, tile: 18, sheet: 26, full: 999 } as const;

export const size = { minTarget: 48, control: 56, maxContentWidth: 720, narrowContentWidth: 520 } as const;

export const motion = { pressedScale: 0.97, pressDurationMs: 100, slideDurationMs: 250 } as const;

export const WORDMARK_FONT_FAMILY = "Pacifico";

export const typography = {
  heading: { fontSize: 22, lineHeight: 28, fontWeight: "700", letterSpacing: -0.3 },
  title: { fontSize: 18, lineHeight: 24, fontWeight: "700", letterSpacing: -0.2 },
  label: { fontSize: 17, lineHeight: 22, fontWeight: "600", letterSpacing: -0.1 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  secondary: { fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "500" },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  figure: { fontSize: 28, lineHeight: 32, fontWeight: "800", fontVariant: ["tabular-nums"] },
} satisfies Record<string, TextStyle>;
