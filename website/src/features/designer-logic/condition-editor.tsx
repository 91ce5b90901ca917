import type { DefinitionIssue, Question, SurveyDefinition } from "@cairnfield/form-engine";
import { Stack } from "@mantine/core";
import { useState, type ReactNode } from "react";
import { ExpressionCode } from "./expression-code";
import { ExpressionField } from "./expression-field";
import { ExpressionOnlyNotice } from "./expression-only-notice";
import { IssueMessages, ModeHeader, type EditorMode } from "./field-parts";
import { listFieldIssues } from "./question-lookup";
import { RuleList } from "./rule-list";
import { formatRuleSet, parseRuleSet, type RuleSet } from "./rules";
import type { ConditionField } from "./subject-options";
import { useDraft } from "./use-draft";

const DESCRIPTIONS: Record<ConditionField, string> = {
  relevant: "Type $ for questions, or a function’s name.",
  constraint: "The dot stands for this answer.",
};

interface ConditionEditorProps {
  definition: SurveyDefinition;
  question: Question;
  field: ConditionField;
  title: string;
  issues: readonly DefinitionIssue[];
  onChange: (expression: string | undefined) => void;
}

export function ConditionEditor(props: ConditionEditorProps): ReactNode {
  return <ConditionFields key={`${props.question.id} ${props.question.type}`} {...props} />;
}

function ConditionFields({
  definition,
  question,
  field,
  title,
  issues,
  onChange,
}: ConditionEditorProps): ReactNode {
  const source = question[field];
  const scope = { definition, question };
  const [draft, setDraft] = useDraft<RuleSet>(source);
  const [mode, setMode] = useState<EditorMode>(() => (parseRuleSet(source, scope) ? "guided" : "expression"));
  const ruleSet = mode === "guided" ? (draft ?? parseRuleSet(source, scope)) : undefined;

  function changeRuleSet(nextRuleSet: RuleSet): void {
    const expression = formatRuleSet(nextRuleSet, scope);
    // The author's own spelling stays until a finished rule changes.
    const isUnchanged = ruleSet !== undefined && expression === formatRuleSet(ruleSet, scope);
    setDraft(nextRuleSet, isUnchanged ? source : expression);
    if (!isUnchanged) onChange(expression);
  }

  return (
    <Stack role="group" aria-label={title} gap={8}>
      <ModeHeader title={title} guidedLabel="Rules" mode={mode} onModeChange={setMode} />
      {mode === "expression" && (
        <ExpressionField
          definition={definition}
          question={question}
          field={field}
          label={title}
          isLabelHidden
          description={DESCRIPTIONS[field]}
          value={source}
          issues={issues}
          onChange={onChange}
        />
      )}
      {ruleSet && (
        <RuleList scope={scope} field={field} ruleSet={ruleSet} onChange={changeRuleSet}>
          {source?.trim() && <ExpressionCode source={source} />}
        </RuleList>
      )}
      {mode === "guided" && !ruleSet && (
        <ExpressionOnlyNotice source={source ?? ""} guidedNoun="rules" onClear={() => onChange(undefined)} />
      )}
      {mode === "guided" && (
        <IssueMessages definition={definition} issues={listFieldIssues(issues, question, field)} />
      )}
    </Stack>
  );
}
