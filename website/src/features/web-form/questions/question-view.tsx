import { getQuestion, type QuestionPath, type QuestionType } from "@cairnfield/form-engine";
import { memo, type ComponentType, type ReactNode } from "react";
import { useFormSelector } from "../state/form-context";
import { BlockingNoteCard, CalculationCard, GroupHeading, NoteCard } from "./display-questions";
import { InputQuestion, type QuestionProps } from "./input-question";
import classes from "./questions.module.css";

const VIEWS_BY_TYPE: Partial<Record<QuestionType, ComponentType<QuestionProps>>> = {
  group: GroupHeading,
  note: NoteCard,
  calculate: CalculationCard,
};

/** Takes its path as separate props, so that showing or hiding another question does not render it again. */
export const QuestionView = memo(function QuestionView({ name, rowId }: QuestionPath): ReactNode {
  const question = useFormSelector(({ survey }) => getQuestion(survey, name));
  const isMarked = useFormSelector(({ markedQuestionName }) => markedQuestionName === name);
  const View = question.blocking ? BlockingNoteCard : (VIEWS_BY_TYPE[question.type] ?? InputQuestion);
  return (
    <div
      className={classes.question}
      data-question-name={name}
      data-type={question.type}
      data-marked={isMarked || undefined}
      tabIndex={-1}
    >
      {isMarked && (
        <span className={classes.mark} lang="en">
          Editing
        </span>
      )}
      <View question={question} path={{ name, rowId }} />
    </div>
  );
});
