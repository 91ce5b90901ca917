import { DEFAULT_RANGE } from "@cairnfield/form-engine";
import { Group, NumberInput, Title } from "@mantine/core";
import { useState, type ReactNode } from "react";
import { IssueMessages } from "~/features/designer-logic/field-parts";
import { EditorSection, FieldAnchor, type QuestionSectionProps } from "./editor-parts";

const RANGE_INPUTS = [
  { key: "start", label: "From" },
  { key: "end", label: "To" },
  { key: "step", label: "In steps of" },
] as const;

interface RangeInputProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
}

/** Shows unfinished text, such as "-" or "0.", until it is a number or the field loses the focus. */
function RangeInput({ label, value, onChange }: RangeInputProps): ReactNode {
  const [typedText, setTypedText] = useState<string>();

  function handleChange(input: string | number): void {
    setTypedText(typeof input === "string" ? input : undefined);
    if (input !== "" && Number.isFinite(Number(input))) onChange(Number(input));
  }

  return (
    <NumberInput
      label={label}
      hideControls
      value={typedText ?? value}
      onChange={handleChange}
      onBlur={() => setTypedText(undefined)}
    />
  );
}

export function RangeSection({ definition, question, issues, onChange }: QuestionSectionProps): ReactNode {
  const { range = DEFAULT_RANGE } = question;
  return (
    <EditorSection>
      <FieldAnchor fields={["range"]}>
        <Title order={3}>Scale</Title>
        <Group grow gap="xs">
          {RANGE_INPUTS.map(({ key, label }) => (
            <RangeInput
              key={key}
              label={label}
              value={range[key]}
              onChange={(value) => onChange({ range: { ...range, [key]: value } })}
            />
          ))}
        </Group>
        <IssueMessages definition={definition} issues={issues.filter(({ field }) => field === "range")} />
      </FieldAnchor>
    </EditorSection>
  );
}
