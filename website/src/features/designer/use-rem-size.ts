import { useState } from "react";

function readRootFontSize(): number {
  return Number.parseFloat(getComputedStyle(document.documentElement).fontSize);
}

/** The pixels in one `rem`, for virtual lists whose rows grow with the browser's font size. */
export function useRemSize(): number {
  const [remSizePx] = useState(readRootFontSize);
  return remSizePx;
}
