import type { DefinitionIssue, Question, SurveyDefinition } from "@cairnfield/form-engine";
import { formatReference } from "@cairnfield/form-engine/authoring";
import { EditorView, placeholder } from "@codemirror/view";
import { Group, Stack, Text } from "@mantine/core";
import { useId, useMemo, type ReactNode } from "react";
import { IoAdd, IoCheckmarkCircle } from "react-icons/io5";
import { createIssueUnderlines } from "./editor-extensions";
import type { ExpressionFieldName } from "./expression-fields";
import classes from "./expression.module.css";
import { IssueMessages } from "./field-parts";
import { isReadable, listFieldIssues, listQuestionsInFormOrder } from "./question-lookup";
import { QuestionPickerButton } from "./question-picker-button";
import { parseTree } from "./syntax-trees";
import { useCodeEditor } from "./use-code-editor";

const EXAMPLES_BY_FIELD: Record<ExpressionFieldName, string> = {
  relevant: "${age} >= 18",
  constraint: ". >= 0 and . <= 100",
  defaultValue: "today() + 7",
  calculation: "${length} * ${width}",
  trigger: "${species}",
  choiceFilter: "district = ${district}",
  repeatCount: "${household_size}",
  responseTitle: "concat('Site ', ${site})",
};

interface ExpressionFieldProps {
  definition: SurveyDefinition;
  question: Question | undefined;
  field: ExpressionFieldName;
  label: string;
  /** Set when a heading above already shows `label`. */
  isLabelHidden?: boolean;
  description?: ReactNode;
  value: string | undefined;
  issues: readonly DefinitionIssue[];
  onChange: (expression: string | undefined) => void;
}

export function ExpressionField({
  definition,
  question,
  field,
  label,
  isLabelHidden = false,
  description,
  value = "",
  issues,
  onChange,
}: ExpressionFieldProps): ReactNode {
  const messagesId = useId();
  const fieldIssues = useMemo(() => listFieldIssues(issues, question, field), [issues, question, field]);
  const isInvalid = fieldIssues.length > 0;
  // `issues` lags behind typing, so half-written text must not be called correct meanwhile.
  const isConfirmed = !isInvalid && parseTree(value) !== undefined;

  const extension = useMemo(
    () => [
      placeholder(`For example: ${EXAMPLES_BY_FIELD[field]}`),
      createIssueUnderlines(fieldIssues.flatMap(({ position }) => position ?? [])),
      EditorView.contentAttributes.of({
        "aria-label": label,
        "aria-invalid": String(fieldIssues.length > 0),
        "aria-describedby": messagesId,
        tabindex: "0",
      }),
    ],
    [field, fieldIssues, label, messagesId],
  );
  const { containerRef, insertText } = useCodeEditor({
    value,
    extension,
    completionScope: { definition, question, field },
    onChange: (text) => onChange(text.trim() === "" ? undefined : text),
  });

  return (
    <Stack gap={4}>
      {!isLabelHidden && (
        <Text size="sm" fw={600}>
          {label}
        </Text>
      )}
      <div className={classes.frame} data-invalid={isInvalid}>
        <div ref={containerRef} className={classes.editor} />
        {isConfirmed && (
          <span className={classes.status}>
            <IoCheckmarkCircle size={16} aria-hidden />
            No errors
          </span>
        )}
      </div>
      <Group gap="0 10px" align="flex-start" justify="flex-end">
        <Stack id={messagesId} gap={4} flex="1 1 12rem" miw={0} pt={6}>
          <IssueMessages definition={definition} issues={fieldIssues} />
          {description && !isInvalid && (
            <Text size="xs" c="dimmed">
              {description}
            </Text>
          )}
        </Stack>
        <QuestionPickerButton
          definition={definition}
          icon={IoAdd}
          label="Insert question"
          accessibleLabel={`Insert question in ${label}`}
          listQuestions={() => listQuestionsInFormOrder(definition).filter(isReadable)}
          emptyMessage="Add a question first."
          onPick={(name) => insertText(formatReference(name))}
        />
      </Group>
    </Stack>
  );
}
