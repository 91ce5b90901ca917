const DEFAULT_FONT_SIZE_PX = 16;

/** Scales a length by the browser's text size, for a chart that takes only pixels. */
export function scaleWithText(lengthPx: number): number {
  const rootFontSizePx = Number.parseFloat(getComputedStyle(document.documentElement).fontSize);
  return (lengthPx * rootFontSizePx) / DEFAULT_FONT_SIZE_PX;
}
