import { scaleWithText } from "~/theme/text-scale";

/** Clears the zoom buttons at the left and the button at the right. */
const SIDE_PADDING_PX = 64;
const MARGIN_PX = 16;
const ATTRIBUTION_HEIGHT_PX = 20;

/** The padding, clockwise from the top, that keeps points clear of whatever lies over `mapElement`. */
export function getFitPadding(mapElement: Element, controls: Element | null): number[] {
  const { top, width } = mapElement.getBoundingClientRect();
  const controlsOverlap = (controls?.getBoundingClientRect().bottom ?? top) - top;
  const sidePadding = Math.min(scaleWithText(SIDE_PADDING_PX), width / 4);
  return [
    Math.max(controlsOverlap, 0) + MARGIN_PX,
    sidePadding,
    scaleWithText(ATTRIBUTION_HEIGHT_PX) + MARGIN_PX,
    sidePadding,
  ];
}
