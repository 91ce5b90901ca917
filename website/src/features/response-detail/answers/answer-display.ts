import type { TFunction } from "i18next";
import { createContext, use } from "react";
import type { FileEntry } from "./answer-entries";

/** How the panel and the print page differ in showing the same answers. */
export type AnswerDisplay = { t: TFunction } & (
  | { medium: "print" }
  | {
      medium: "screen";
      onOpenPhoto: (photo: FileEntry) => void;
      /** The answer that gives the response its colour on the map. */
      coloredAnswer: { name: string; color: string } | undefined;
    }
);

export const AnswerDisplayContext = createContext<AnswerDisplay | undefined>(undefined);

export function useAnswerDisplay(): AnswerDisplay {
  const display = use(AnswerDisplayContext);
  if (!display) throw new Error("useAnswerDisplay was called outside an AnswerDisplayContext");
  return display;
}
