import type { Question, SurveyDefinition } from "@cairnfield/form-engine";
import { splitWords } from "@cairnfield/form-engine/authoring";
import { Checkbox, CloseButton, MultiSelect, Stack } from "@mantine/core";
import { useMemo, type ReactNode } from "react";
import { FieldMessage } from "~/components/field-message";
import type { DefaultValueFormat, PlainDefault } from "./default-values";
import { findLiteralError, LiteralInput } from "./literal-input";
import { getChoices } from "./question-lookup";

const MAX_OPTION_COUNT = 100;

interface PlainDefaultInputProps {
  definition: SurveyDefinition;
  question: Question;
  label: string;
  format: DefaultValueFormat;
  value: PlainDefault;
  onChange: (value: PlainDefault) => void;
}

export function PlainDefaultInput(props: PlainDefaultInputProps): ReactNode {
  const { definition, question, label, format, value, onChange } = props;
  if (question.type === "select_multiple") return <DefaultChoicesInput {...props} />;

  const { literalKind, clock } = format;
  const choices = getChoices(definition, question);
  const text = value.kind === "literal" ? value.text : "";
  const error = literalKind && findLiteralError(text, literalKind, choices);
  const clearButton = (
    <CloseButton
      size="sm"
      aria-label="Clear the default"
      onClick={() => onChange({ kind: "literal", text: "" })}
    />
  );
  return (
    <Stack gap={8}>
      {literalKind && value.kind === "literal" && (
        <LiteralInput
          definition={definition}
          kind={literalKind}
          choices={choices}
          label={label}
          placeholder="None"
          text={text}
          rightSection={text === "" ? undefined : clearButton}
          onChange={(nextText) => onChange({ kind: "literal", text: nextText })}
        />
      )}
      {error && <FieldMessage tone="error">{error}</FieldMessage>}
      {clock && (
        <Checkbox
          label={`${clock.label}, when the response is started`}
          checked={value.kind === "clock"}
          onChange={({ currentTarget }) =>
            onChange(currentTarget.checked ? { kind: "clock" } : { kind: "literal", text: "" })
          }
        />
      )}
    </Stack>
  );
}

function DefaultChoicesInput({
  definition,
  question,
  label,
  value,
  onChange,
}: PlainDefaultInputProps): ReactNode {
  const { defaultLang } = definition;
  const choices = getChoices(definition, question);
  const options = useMemo(() => {
    const labelsByValue = new Map(choices.map((choice) => [choice.value, choice.labels[defaultLang]]));
    return Array.from(labelsByValue, ([choiceValue, text]) => ({
      value: choiceValue,
      label: text || choiceValue,
    }));
  }, [choices, defaultLang]);
  const values = value.kind === "literal" ? splitWords(value.text) : [];
  return (
    <MultiSelect
      aria-label={label}
      placeholder={values.length === 0 ? "None" : undefined}
      searchable
      limit={MAX_OPTION_COUNT}
      nothingFoundMessage="Nothing matches."
      comboboxProps={{ keepMounted: false }}
      data={options}
      value={values}
      onChange={(nextValues) => onChange({ kind: "literal", text: nextValues.join(" ") })}
    />
  );
}
