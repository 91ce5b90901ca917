import { getQuestion, type QuestionPath } from "@cairnfield/form-engine";
import { memo, type ReactNode } from "react";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { BlockingNoteCard } from "./blocking-note-card";
import { CalculationCard } from "./calculation-card";
import { GroupHeading } from "./group-heading";
import { InputQuestion } from "./input-question";
import { NoteCard } from "./note-card";

interface QuestionViewProps extends QuestionPath {
  onAdvance?: () => void;
}

/** Takes its path as separate props, so that showing or hiding another question does not render it again. */
export const QuestionView = memo(function QuestionView({
  name,
  rowId,
  onAdvance,
}: QuestionViewProps): ReactNode {
  const { type, blocking } = getQuestion(useCompiledSurvey(), name);
  const path = { name, rowId };
  if (type === "group") return <GroupHeading path={path} />;
  if (blocking) return <BlockingNoteCard path={path} />;
  if (type === "note") return <NoteCard path={path} />;
  if (type === "calculate") return <CalculationCard path={path} />;
  return <InputQuestion path={path} onAdvance={onAdvance} />;
});
