import { MAX_CHOICE_COUNT, type SurveyDefinition } from "@cairnfield/form-engine";
import { arrayMove } from "@dnd-kit/sortable";
import { useState } from "react";
import { confirmAction } from "~/components/confirmation";
import { getChoiceLabel, getChoices } from "~/features/designer-logic/question-lookup";
import { setChoiceCell, type CascadeLink } from "./cascades";
import {
  appendChoice,
  CHOICE_LIMIT_MESSAGE,
  countSurveyChoices,
  findValueError,
  isValuePublished,
  listBrokenReaders,
  setChoiceLabel,
  setChoiceValue,
  type ChoiceScope,
} from "./choice-edits";
import { setChoices } from "./choice-lists";
import { formatNames, listValueReaders } from "./value-references";

export interface ChoiceActions {
  /** What the last action refused, or what the admin should know about it. */
  message: { tone: "error" | "warning"; text: string } | undefined;
  appendChoice: (label: string) => void;
  setLabel: (index: number, language: string, label: string) => void;
  setValue: (index: number, value: string) => void;
  setCell: (index: number, column: string, value: string) => void;
  moveChoice: (fromIndex: number, toIndex: number) => void;
  removeChoice: (index: number) => void;
}

function describeValueChange(scope: ChoiceScope, edited: SurveyDefinition, oldValue: string): string {
  const isRemoved = !getChoices(edited, scope.question).some(({ value }) => value === oldValue);
  const readers = isRemoved ? listValueReaders(edited, scope.question, new Set([oldValue])) : [];
  const warnings = [
    readers.length > 0 &&
      `“${oldValue}” is still written in an expression of ${formatNames(readers)}. Check it.`,
    isValuePublished(scope, oldValue) && `Responses that were already sent keep “${oldValue}”.`,
  ];
  return warnings.filter(Boolean).join(" ");
}

export function useChoiceActions(
  scope: ChoiceScope,
  links: CascadeLink[],
  onChange: (definition: SurveyDefinition) => void,
): ChoiceActions {
  const { definition, question } = scope;
  const choices = getChoices(definition, question);
  const [message, setMessage] = useState<ChoiceActions["message"]>();

  function applyEdit(edited: SurveyDefinition, warning = ""): void {
    setMessage(warning === "" ? undefined : { tone: "warning", text: warning });
    onChange(edited);
  }

  return {
    message,
    appendChoice: (label) => {
      if (countSurveyChoices(definition) >= MAX_CHOICE_COUNT) {
        setMessage({ tone: "error", text: CHOICE_LIMIT_MESSAGE });
        return;
      }
      applyEdit(
        appendChoice(
          scope,
          label,
          links.map(({ column }) => column),
        ),
      );
    },
    setLabel: (index, language, label) => applyEdit(setChoiceLabel(scope, index, language, label)),
    setValue: (index, value) => {
      const error = findValueError(scope, index, value);
      if (error) {
        setMessage({ tone: "error", text: `Choice ${index + 1} was not changed. ${error}` });
        return;
      }
      const edited = setChoiceValue(scope, index, value);
      applyEdit(edited, describeValueChange(scope, edited, choices[index]?.value ?? ""));
    },
    setCell: (index, column, value) => {
      const choice = choices[index];
      if (choice)
        applyEdit(
          setChoices(definition, question, choices.with(index, setChoiceCell(choice, column, value))),
        );
    },
    moveChoice: (fromIndex, toIndex) =>
      applyEdit(setChoices(definition, question, arrayMove(choices, fromIndex, toIndex))),
    removeChoice: (index) => {
      const choice = choices[index];
      const nextChoices = choices.toSpliced(index, 1);
      const readers = listBrokenReaders(scope, nextChoices);
      const onConfirm = (): void => applyEdit(setChoices(definition, question, nextChoices));
      if (!choice || readers.length === 0) {
        onConfirm();
        return;
      }
      confirmAction({
        title: `Delete “${getChoiceLabel(definition, choice)}”?`,
        message: `This choice is used by ${formatNames(readers)}. A rule, default or filter that names it will no longer match.`,
        confirmLabel: "Delete choice",
        onConfirm,
      });
    },
  };
}
