const DEFAULT_FONT_SIZE_PX = 16;

export function getRootFontSizePx(): number {
  return Number.parseFloat(getComputedStyle(document.documentElement).fontSize);
}

/** Scales a length by the browser's text size, for a chart that takes only pixels. */
export function scaleWithText(lengthPx: number): number {
  return (lengthPx * getRootFontSizePx()) / DEFAULT_FONT_SIZE_PX;
}
