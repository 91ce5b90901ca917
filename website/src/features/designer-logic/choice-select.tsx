import type { Choice, SurveyDefinition } from "@cairnfield/form-engine";
import { useMemo, type ReactNode } from "react";
import { createChoiceOption, findOptions } from "./search-options";
import { SearchSelect } from "./search-select";

interface ChoiceSelectProps {
  definition: SurveyDefinition;
  choices: readonly Choice[];
  label: string;
  /** "" when nothing is chosen. */
  value: string;
  rightSection?: ReactNode;
  className?: string;
  onChange: (value: string) => void;
}

/** Picks a stored value by its label. A value that is not in `choices` is shown as it is, and marked. */
export function ChoiceSelect({ definition, choices, value, ...props }: ChoiceSelectProps): ReactNode {
  const choice = useMemo(() => choices.find((item) => item.value === value), [choices, value]);
  const unknownOption = value === "" ? undefined : { value, label: value };
  return (
    <SearchSelect
      {...props}
      placeholder="Choose"
      selectedOption={choice ? createChoiceOption(definition, choice) : unknownOption}
      listOptions={(search) => findOptions(choices, (item) => createChoiceOption(definition, item), search)}
      emptyMessage="That question has no choices yet."
      isInvalid={value !== "" && !choice}
    />
  );
}
