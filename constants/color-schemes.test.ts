import { hex as getContrastRatio } from "wcag-contrast";
import { brandColors, darkColorScheme, lightColorScheme } from "./color-schemes";

describe.each([
  ["light", lightColorScheme],
  ["dark", darkColorScheme],
])("%s scheme", (_name, colors) => {
  const tones = Object.values(colors.tones);
  const pageColors = [colors.background, colors.surface, ...colors.panelGradient];
  const textPairs = [
    [colors.onPrimary, colors.primary],
    ...pageColors.flatMap((background) =>
      [colors.text, colors.secondaryText, colors.primary].map((text) => [text, background]),
    ),
    ...tones.flatMap(({ foreground, container }) => [
      [foreground, container],
      [foreground, colors.surface],
      [colors.secondaryText, container],
    ]),
  ];

  test.each(textPairs)("text %s on %s has a contrast of at least 4.5", (text, background) => {
    expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(4.5);
  });

  test.each([colors.background, colors.surface])(
    "an input outline on %s has a contrast of at least 3",
    (background) => {
      expect(getContrastRatio(colors.outline, background)).toBeGreaterThanOrEqual(3);
    },
  );
});

test.each(brandColors.gradient)("text on brand colour %s has a contrast of at least 4.5", (background) => {
  expect(getContrastRatio(brandColors.onBrand, background)).toBeGreaterThanOrEqual(4.5);
});
