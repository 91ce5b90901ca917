import type { Choice, Question, SurveyDefinition } from "@cairnfield/form-engine";
import { Combobox, Group, Text } from "@mantine/core";
import type { ReactNode } from "react";
import type { IconType } from "react-icons";
import { QUESTION_TYPES } from "~/features/survey/question-types";
import { getChoiceLabel, getQuestionLabel } from "./question-lookup";

const MAX_OPTION_COUNT = 100;

export interface SearchOption {
  value: string;
  label: string;
  /** Secondary text, which is searched too. */
  detail?: string;
  icon?: IconType;
}

export function createQuestionOption(definition: SurveyDefinition, question: Question): SearchOption {
  const { name, type } = question;
  const label = getQuestionLabel(definition, question);
  return { value: name, label, detail: label === name ? undefined : name, icon: QUESTION_TYPES[type].icon };
}

export function createChoiceOption(definition: SurveyDefinition, choice: Choice): SearchOption {
  return { value: choice.value, label: getChoiceLabel(definition, choice) };
}

/** The first `MAX_OPTION_COUNT` distinct options that contain `search`. Later items are not visited. */
export function findOptions<Item>(
  items: readonly Item[],
  createOption: (item: Item) => SearchOption,
  search: string,
): SearchOption[] {
  const query = search.trim().toLowerCase();
  const optionsByValue = new Map<string, SearchOption>();
  for (const item of items) {
    const option = createOption(item);
    const isMatch = `${option.label}\n${option.detail ?? ""}`.toLowerCase().includes(query);
    if (isMatch && !optionsByValue.has(option.value)) optionsByValue.set(option.value, option);
    if (optionsByValue.size === MAX_OPTION_COUNT) break;
  }
  return [...optionsByValue.values()];
}

export function findQuestionOptions(
  definition: SurveyDefinition,
  questions: readonly Question[],
  search: string,
): SearchOption[] {
  return findOptions(questions, (question) => createQuestionOption(definition, question), search);
}

interface SearchOptionListProps {
  label: string;
  options: SearchOption[];
  emptyMessage: string;
}

export function SearchOptionList({ label, options, emptyMessage }: SearchOptionListProps): ReactNode {
  if (options.length === 0) return <Combobox.Empty>{emptyMessage}</Combobox.Empty>;
  return (
    <>
      <Combobox.Options aria-label={label} mah={264} style={{ overflowY: "auto" }}>
        {options.map(({ value, label: optionLabel, detail, icon: Icon }) => (
          <Combobox.Option key={value} value={value}>
            <Group gap={8} wrap="nowrap">
              {Icon && <Icon size={16} aria-hidden style={{ flex: "none" }} />}
              <Text inherit lineClamp={2} flex={1} miw={0}>
                {optionLabel}
              </Text>
              {detail && (
                <Text size="xs" ff="monospace" truncate maw="40%" opacity={0.85}>
                  {detail}
                </Text>
              )}
            </Group>
          </Combobox.Option>
        ))}
      </Combobox.Options>
      {options.length === MAX_OPTION_COUNT && <Combobox.Footer fz="xs">Type to find others.</Combobox.Footer>}
    </>
  );
}
