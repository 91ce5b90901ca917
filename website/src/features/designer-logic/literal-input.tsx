import type { Choice, SurveyDefinition } from "@cairnfield/form-engine";
import { TextInput } from "@mantine/core";
import type { ReactNode } from "react";
import { ChoiceSelect } from "./choice-select";
import { formatLiteral, type LiteralKind } from "./literals";

const FORMAT_MESSAGES: Partial<Record<LiteralKind, string>> = {
  integer: "Enter a whole number, without separators.",
  decimal: "Enter a number, such as 2.5 or -10.",
  date: "Enter a date with a four-digit year.",
};

/** Why `text` is not a value of that kind. Empty text is unfinished rather than wrong. */
export function findLiteralError(
  text: string,
  kind: LiteralKind,
  choices: readonly Choice[],
): string | undefined {
  if (text === "") return undefined;
  if (kind !== "choice") return formatLiteral(text, kind) === undefined ? FORMAT_MESSAGES[kind] : undefined;
  return choices.some(({ value }) => value === text) ? undefined : `“${text}” is not one of the choices.`;
}

interface LiteralInputProps {
  definition: SurveyDefinition;
  kind: LiteralKind;
  choices: readonly Choice[];
  label: string;
  placeholder?: string;
  text: string;
  rightSection?: ReactNode;
  className?: string;
  onChange: (text: string) => void;
}

export function LiteralInput({
  definition,
  kind,
  choices,
  label,
  placeholder,
  text,
  onChange,
  ...props
}: LiteralInputProps): ReactNode {
  if (kind === "choice") {
    return (
      <ChoiceSelect
        {...props}
        definition={definition}
        choices={choices}
        label={label}
        value={text}
        onChange={onChange}
      />
    );
  }
  return (
    <TextInput
      {...props}
      type={kind === "date" || kind === "time" ? kind : "text"}
      aria-label={label}
      autoComplete="off"
      placeholder={placeholder ?? "Value"}
      value={text}
      error={findLiteralError(text, kind, choices) !== undefined}
      onChange={({ currentTarget }) => onChange(currentTarget.value)}
    />
  );
}
