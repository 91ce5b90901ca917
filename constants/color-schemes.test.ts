import { hex as getContrastRatio } from "wcag-contrast";
import { COLOR_SCHEMES } from "./color-scheme-options";
import { brandColors } from "./color-schemes";

describe.each(
  Object.entries(COLOR_SCHEMES).flatMap(([name, variants]) =>
    Object.entries(variants).map((variant) => [name, ...variant]),
  ),
)("%s %s scheme", (_name, _theme, colors) => {
  const tones = Object.values(colors.tones);
  const pageColors = [colors.background, colors.tintedBackground, colors.surface, ...colors.panelGradient];
  const textPairs = [
    [colors.onPrimary, colors.primary],
    ...[colors.accent, ...colors.accentGradient].map((background) => [brandColors.onBrand, background]),
    ...pageColors.flatMap((background) =>
      [colors.text, colors.secondaryText, colors.primary].map((text) => [text, background]),
    ),
    ...tones.flatMap(({ foreground, container }) => [
      [foreground, container],
      [foreground, colors.surface],
      [foreground, colors.background],
      [colors.text, container],
      [colors.secondaryText, container],
    ]),
  ];

  test("all text has a contrast of at least 4.5", () => {
    expect(textPairs.filter(([text, background]) => getContrastRatio(text, background) < 4.5)).toEqual([]);
  });

  test.each([colors.background, colors.surface])(
    "an input outline on %s has a contrast of at least 3",
    (background) => {
      expect(getContrastRatio(colors.outline, background)).toBeGreaterThanOrEqual(3);
    },
  );
});
