/** Clears the zoom buttons at the left and the button at the right. */
const SIDE_PADDING_PX = 64;
const MARGIN_PX = 16;
const ATTRIBUTION_HEIGHT_PX = 20;

/** The padding, clockwise from the top, that keeps points clear of whatever lies over `mapElement`. */
export function getFitPadding(
  mapElement: Element,
  controls: Element | null,
  legend: Element | null,
): number[] {
  const { top, bottom } = mapElement.getBoundingClientRect();
  const controlsOverlap = (controls?.getBoundingClientRect().bottom ?? top) - top;
  const legendOverlap = bottom - (legend?.getBoundingClientRect().top ?? bottom);
  return [
    Math.max(controlsOverlap, 0) + MARGIN_PX,
    SIDE_PADDING_PX,
    Math.max(legendOverlap, ATTRIBUTION_HEIGHT_PX) + MARGIN_PX,
    SIDE_PADDING_PX,
  ];
}
