import type { Question, QuestionType } from "@cairnfield/form-engine";
import { NUMERIC_TYPES } from "@cairnfield/form-engine/authoring";
import { ActionIcon, Tooltip } from "@mantine/core";
import type { ReactNode } from "react";
import { IoCreateOutline, IoLinkOutline } from "react-icons/io5";
import { LiteralInput } from "./literal-input";
import type { LiteralKind } from "./literals";
import { findQuestionByName, getChoices, listQuestionsInFormOrder } from "./question-lookup";
import type { RuleOperator } from "./rule-operators";
import type { RuleScope, RuleValue } from "./rules";
import classes from "./rules.module.css";
import { createQuestionOption, findQuestionOptions } from "./search-options";
import { SearchSelect } from "./search-select";

const TEXT_TYPES: QuestionType[] = ["text", "barcode", "select_one"];
const COMPARABLE_TYPES: Record<LiteralKind, readonly QuestionType[]> = {
  integer: NUMERIC_TYPES,
  decimal: NUMERIC_TYPES,
  text: TEXT_TYPES,
  choice: TEXT_TYPES,
  any: [...NUMERIC_TYPES, ...TEXT_TYPES],
  date: ["date"],
  time: ["time"],
};

interface RuleValueFieldProps {
  scope: RuleScope;
  subject: Question;
  operator: RuleOperator;
  label: string;
  value: RuleValue;
  onChange: (value: RuleValue) => void;
}

/** A fixed value, or another question's answer. */
export function RuleValueField({
  scope,
  subject,
  operator,
  label,
  value,
  onChange,
}: RuleValueFieldProps): ReactNode {
  const { definition } = scope;
  const { valueKind, acceptsReference, placeholder } = operator;
  if (valueKind === undefined) return null;

  const isReference = value.kind === "reference";
  const switchLabel = isReference ? "Compare with a fixed value" : "Compare with another answer";
  const kindSwitch = (
    <Tooltip label={switchLabel}>
      <ActionIcon
        size={28}
        aria-label={switchLabel}
        onClick={() => onChange({ kind: isReference ? "literal" : "reference", text: "" })}
      >
        {isReference ? <IoCreateOutline size={16} /> : <IoLinkOutline size={16} />}
      </ActionIcon>
    </Tooltip>
  );

  if (!isReference) {
    return (
      <LiteralInput
        definition={definition}
        kind={valueKind}
        choices={getChoices(definition, subject)}
        label={label}
        placeholder={placeholder}
        text={value.text}
        className={valueKind === "date" || valueKind === "time" ? classes.wideValue : classes.value}
        rightSection={acceptsReference ? kindSwitch : undefined}
        onChange={(text) => onChange({ kind: "literal", text })}
      />
    );
  }

  const target = findQuestionByName(definition, value.text);
  const isComparable = ({ id, type }: Question): boolean =>
    id !== subject.id && (type === "calculate" || COMPARABLE_TYPES[valueKind].includes(type));
  return (
    <SearchSelect
      label={label}
      placeholder="Choose a question"
      selectedOption={target && createQuestionOption(definition, target)}
      listOptions={(search) =>
        findQuestionOptions(definition, listQuestionsInFormOrder(definition).filter(isComparable), search)
      }
      emptyMessage="No other question has this kind of answer."
      className={classes.wideValue}
      rightSection={kindSwitch}
      onChange={(text) => onChange({ kind: "reference", text })}
    />
  );
}
