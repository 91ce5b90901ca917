import type { DefinitionIssue, Question, SurveyDefinition } from "@cairnfield/form-engine";
import { Stack } from "@mantine/core";
import { useState, type ReactNode } from "react";
import {
  DEFAULT_VALUE_FORMATS,
  formatPlainDefault,
  parsePlainDefault,
  type PlainDefault,
} from "./default-values";
import { ExpressionField } from "./expression-field";
import { ExpressionOnlyNotice } from "./expression-only-notice";
import { IssueMessages, ModeHeader, type EditorMode } from "./field-parts";
import { PlainDefaultInput } from "./plain-default-input";
import { listFieldIssues } from "./question-lookup";
import { useDraft } from "./use-draft";

const TITLE = "Default answer";

interface DefaultValueFieldProps {
  definition: SurveyDefinition;
  question: Question;
  issues: readonly DefinitionIssue[];
  onChange: (expression: string | undefined) => void;
}

export function DefaultValueField(props: DefaultValueFieldProps): ReactNode {
  return <DefaultValueControls key={`${props.question.id} ${props.question.type}`} {...props} />;
}

function DefaultValueControls({ definition, question, issues, onChange }: DefaultValueFieldProps): ReactNode {
  const source = question.defaultValue;
  const format = DEFAULT_VALUE_FORMATS[question.type];
  const [draft, setDraft] = useDraft<PlainDefault>(source);
  const value = format && (draft ?? parsePlainDefault(source, format));
  const [mode, setMode] = useState<EditorMode>(value ? "guided" : "expression");

  return (
    <Stack role="group" aria-label={TITLE} gap={8}>
      {format && <ModeHeader title={TITLE} guidedLabel="Value" mode={mode} onModeChange={setMode} />}
      {mode === "expression" && (
        <ExpressionField
          definition={definition}
          question={question}
          field="defaultValue"
          label={TITLE}
          isLabelHidden={format !== undefined}
          description="Worked out once, when the response is started."
          value={source}
          issues={issues}
          onChange={onChange}
        />
      )}
      {mode === "guided" && format && value && (
        <PlainDefaultInput
          definition={definition}
          question={question}
          label={TITLE}
          format={format}
          value={value}
          onChange={(nextValue) => {
            const expression = formatPlainDefault(nextValue, format);
            setDraft(nextValue, expression);
            if (expression !== source) onChange(expression);
          }}
        />
      )}
      {mode === "guided" && !value && (
        <ExpressionOnlyNotice
          source={source ?? ""}
          guidedNoun="a plain value"
          onClear={() => onChange(undefined)}
        />
      )}
      {mode === "guided" && (
        <IssueMessages definition={definition} issues={listFieldIssues(issues, question, "defaultValue")} />
      )}
    </Stack>
  );
}
