import type { Ref } from "react";
import type { CapturedFile } from "./file-store";

export interface SignaturePadHandle {
  clearSignature: () => void;
  /** An opaque PNG, or undefined when the pad is blank. */
  readSignature: () => Promise<CapturedFile | undefined>;
}

/** A drawing surface that fills its parent and has no controls of its own. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  strokeColor: string;
  backgroundColor: string;
  onStrokeStart: () => void;
}
