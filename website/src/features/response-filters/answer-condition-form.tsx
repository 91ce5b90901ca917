import { NativeSelect, TextInput } from "@mantine/core";
import { useDebouncedState } from "@mantine/hooks";
import { useState, type ReactNode } from "react";
import type { DatasetQuestion } from "~/api/datasets";
import { describeError } from "~/api/error-text";
import { Notice } from "~/components/notice";
import {
  buildCondition,
  getValueKind,
  listConditionValues,
  listOperators,
  needsValue,
  type FilterQuestion,
} from "./answer-conditions";
import { FilterForm, MAX_FILTER_VALUE_COUNT } from "./filter-form";
import { MAX_FILTER_TEXT_LENGTH, SEARCH_DEBOUNCE_MS, type AnswerCondition } from "./filter-state";
import { Checklist } from "./option-lists";
import { useChoices } from "./use-choices";

interface ValueFieldProps {
  question: DatasetQuestion;
  values: string[];
  onChange: (values: string[]) => void;
}

function ChoiceField({ question, values, onChange }: ValueFieldProps): ReactNode {
  // Only the values selected on opening come first, so that an option stays put when it is ticked.
  const [initialValues] = useState(values);
  const [search, setSearch] = useDebouncedState("", SEARCH_DEBOUNCE_MS);
  const { choices, error } = useChoices(question, search, initialValues);
  return (
    <>
      <Checklist
        label="Choices"
        options={choices}
        selectedValues={values}
        maxSelectedCount={MAX_FILTER_VALUE_COUNT}
        onSearch={setSearch}
        onChange={onChange}
      />
      {error && <Notice tone="error">{describeError(error)}</Notice>}
    </>
  );
}

function ValueField({ question, values, onChange }: ValueFieldProps): ReactNode {
  const kind = getValueKind(question);
  if (kind === "choice") return <ChoiceField question={question} values={values} onChange={onChange} />;
  return (
    <TextInput
      label="Value"
      type={kind === "datetime" ? "date" : kind}
      step={kind === "number" ? "any" : undefined}
      maxLength={MAX_FILTER_TEXT_LENGTH}
      dir="auto"
      value={values[0] ?? ""}
      onChange={({ target }) => onChange([target.value])}
    />
  );
}

interface AnswerConditionFormProps {
  question: FilterQuestion;
  initialCondition?: AnswerCondition;
  onApply: (condition: AnswerCondition) => void;
}

export function AnswerConditionForm({
  question,
  initialCondition,
  onApply,
}: AnswerConditionFormProps): ReactNode {
  const operators = listOperators(question);
  const [operator, setOperator] = useState(
    initialCondition?.operator ?? operators[0]?.value ?? "is_answered",
  );
  const [values, setValues] = useState(initialCondition ? listConditionValues(initialCondition) : []);
  const condition = buildCondition(question, operator, values);
  return (
    <FilterForm title={question.label} onApply={condition && (() => onApply(condition))}>
      <NativeSelect
        aria-label="Comparison"
        description={question.repeatLabel && `Checks all the rows of “${question.repeatLabel}”.`}
        data={operators}
        value={operator}
        onChange={({ target }) => setOperator(operators[target.selectedIndex]?.value ?? operator)}
      />
      {needsValue(operator) && <ValueField question={question} values={values} onChange={setValues} />}
    </FilterForm>
  );
}
