import type { QuestionPath } from "@cairnfield/form-engine";
import { createContext, use, type RefObject } from "react";
import type { View } from "react-native";

/** A refused Next or Submit. */
export interface Refusal {
  /** The question with the first error. */
  path: QuestionPath;
  /** That question attaches this to its error, which then takes the screen reader's focus. */
  errorRef: RefObject<View | null>;
  announcement?: string;
}

export const RefusalContext = createContext<Refusal | undefined>(undefined);

/** Undefined unless the question at `path` caused the last refusal. */
export function useRefusalRef({ name, rowId }: QuestionPath): RefObject<View | null> | undefined {
  const refusal = use(RefusalContext);
  return refusal?.path.name === name && refusal.path.rowId === rowId ? refusal.errorRef : undefined;
}
