import { useState } from "react";
import { getRootFontSizePx } from "~/theme/text-scale";

/** The pixels in one `rem`, for virtual lists whose rows grow with the browser's font size. */
export function useRemSize(): number {
  const [remSizePx] = useState(getRootFontSizePx);
  return remSizePx;
}
