import type { Question, SurveyDefinition } from "@cairnfield/form-engine";
import { isSelectType } from "@cairnfield/form-engine/authoring";
import { Button } from "@mantine/core";
import type { ReactNode } from "react";
import { IoLinkOutline } from "react-icons/io5";
import { confirmAction } from "~/components/confirmation";
import { Notice } from "~/components/notice";
import {
  findQuestionByName,
  getChoices,
  getQuestionLabel,
  listQuestionsInFormOrder,
} from "~/features/designer-logic/question-lookup";
import { QuestionPickerButton } from "~/features/designer-logic/question-picker-button";
import { formatCount } from "~/text/quantities";
import {
  addChoiceList,
  listQuestionsWithSameList,
  removeOrphanedChoiceLists,
  setQuestionField,
} from "./choice-lists";
import { formatNames } from "./value-references";

interface ListSharingProps {
  definition: SurveyDefinition;
  question: Question;
  onChange: (definition: SurveyDefinition) => void;
}

export function ReuseListButton({ definition, question, onChange }: ListSharingProps): ReactNode {
  function listCandidates(): Question[] {
    return listQuestionsInFormOrder(definition).filter(
      ({ type, choiceListId }) =>
        isSelectType(type) && choiceListId && choiceListId !== question.choiceListId,
    );
  }

  function reuseList(questionName: string): void {
    const source = findQuestionByName(definition, questionName);
    if (!source) return;
    const applyChange = (): void =>
      onChange(
        removeOrphanedChoiceLists(
          setQuestionField(definition, question.id, "choiceListId", source.choiceListId),
          definition,
        ),
      );
    const choiceCount = getChoices(definition, question).length;
    if (choiceCount === 0) {
      applyChange();
      return;
    }
    confirmAction({
      title: `Use the choices of “${getQuestionLabel(definition, source)}”?`,
      message: `They replace this question’s ${formatCount(choiceCount, "choice")}. Check any rules about it afterwards.`,
      confirmLabel: "Replace choices",
      onConfirm: applyChange,
    });
  }

  return (
    <QuestionPickerButton
      definition={definition}
      icon={IoLinkOutline}
      label="Reuse a list"
      listQuestions={listCandidates}
      emptyMessage="No other question has choices."
      onPick={reuseList}
    />
  );
}

export function SharedListNotice({ definition, question, onChange }: ListSharingProps): ReactNode {
  const otherQuestions = listQuestionsWithSameList(definition, question).filter(
    ({ id }) => id !== question.id,
  );
  if (otherQuestions.length === 0) return null;
  const copyButton = (
    <Button
      variant="default"
      size="xs"
      onClick={() => onChange(addChoiceList(definition, question.id, getChoices(definition, question)))}
    >
      Make a separate copy
    </Button>
  );
  return (
    <Notice tone="info" action={copyButton}>
      Shared with {formatNames(otherQuestions.map((other) => getQuestionLabel(definition, other)))}. Changes
      apply there too.
    </Notice>
  );
}
