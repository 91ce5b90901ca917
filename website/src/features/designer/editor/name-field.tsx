import type { Question, SurveyDefinition } from "@cairnfield/form-engine";
import { TextInput } from "@mantine/core";
import { useState, type KeyboardEvent, type ReactNode } from "react";
import { describeIssue } from "~/features/publishing/issue-text";
import { renameQuestion } from "../edits/question-edits";
import { findNameIssue } from "../edits/question-names";
import { useDesignerStore } from "../state/designer-context";
import { useDraftReview } from "../state/draft-review";

const PUBLISHED_NAME_WARNING = "Responses that were already sent keep their answers under the old name.";

interface NameFieldProps {
  id: string;
  definition: SurveyDefinition;
  question: Question;
}

/** Renames on Enter or blur, so that a half-typed name never captures another question's references. */
export function NameField({ id, definition, question }: NameFieldProps): ReactNode {
  const store = useDesignerStore();
  const { publishedNames } = useDraftReview();
  const [typedName, setTypedName] = useState<string>();
  const name = typedName?.trim() ?? question.name;
  const issue = findNameIssue(definition, question.id, name);
  const isRenamingPublished = name !== question.name && publishedNames?.has(question.name);

  function commitName(): void {
    if (typedName === undefined || issue) return;
    const state = store.getState();
    state.applyEdit(renameQuestion(state.definition, question.id, name));
    setTypedName(undefined);
  }

  function handleKeyDown({ key }: KeyboardEvent): void {
    if (key === "Enter") commitName();
    if (key === "Escape") setTypedName(undefined);
  }

  return (
    <div data-native-undo={typedName === undefined ? undefined : true}>
      <TextInput
        id={id}
        title="The column heading in exports, and how expressions refer to this question"
        spellCheck={false}
        autoComplete="off"
        autoCapitalize="none"
        styles={{
          input: {
            fontFamily: "var(--mantine-font-family-monospace)",
            fontSize: "0.8125rem",
            textOverflow: "ellipsis",
          },
        }}
        value={typedName ?? question.name}
        error={issue && describeIssue(issue, definition)}
        description={isRenamingPublished && PUBLISHED_NAME_WARNING}
        inputWrapperOrder={["input", "description", "error"]}
        onChange={(event) => setTypedName(event.target.value)}
        onKeyDown={handleKeyDown}
        onBlur={commitName}
      />
    </div>
  );
}
