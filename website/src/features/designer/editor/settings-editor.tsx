import type { DefinitionIssue, SurveyDefinition } from "@cairnfield/form-engine";
import { Select, Text, TextInput, Title } from "@mantine/core";
import type { ReactNode } from "react";
import { ExpressionField } from "~/features/designer-logic/expression-field";
import { IssueMessages } from "~/features/designer-logic/field-parts";
import { getOutline } from "../edits/outline";
import { isQuickCaptureCandidate } from "../edits/question-kinds";
import { getDisplayTitle } from "../question-text";
import { useEditDefinition } from "../state/designer-context";
import { useDraftReview } from "../state/draft-review";
import { DataTableSection } from "./data-table-section";
import { EditorHeader, EditorSection, FieldAnchor } from "./editor-parts";
import classes from "./editor.module.css";

const MAX_OPTION_COUNT = 100;
/** An id is never empty. */
const OFF_OPTION = { value: "", label: "Off" };
const FIELDS_WITH_OWN_CONTROL: DefinitionIssue["field"][] = [
  "quickCaptureFieldId",
  "responseTitle",
  "questions",
];

/** Includes the current question when it is no longer eligible, so that its issue makes sense. */
function listQuickCaptureOptions(definition: SurveyDefinition): { value: string; label: string }[] {
  return [...getOutline(definition).nodesById.values()]
    .map(({ question }) => question)
    .filter((question) => question.id === definition.quickCaptureFieldId || isQuickCaptureCandidate(question))
    .map((question) => ({ value: question.id, label: getDisplayTitle(question, definition.defaultLang) }));
}

export function SettingsEditor({ definition }: { definition: SurveyDefinition }): ReactNode {
  const editDefinition = useEditDefinition();
  const { surveyIssues } = useDraftReview();
  const quickCaptureOptions = listQuickCaptureOptions(definition);

  function updateSettings(changes: Partial<SurveyDefinition>): void {
    editDefinition((current) => ({ ...current, ...changes }));
  }

  return (
    <>
      <EditorHeader title="Title and quick capture" subtitle="For the whole survey" />
      <div className={classes.body}>
        <EditorSection>
          <FieldAnchor fields={["title"]}>
            <Title order={3}>Survey title</Title>
            <TextInput
              aria-label="Survey title"
              dir="auto"
              value={definition.title}
              onChange={(event) => updateSettings({ title: event.target.value })}
            />
            <IssueMessages
              definition={definition}
              issues={surveyIssues.filter(({ field }) => !FIELDS_WITH_OWN_CONTROL.includes(field))}
            />
          </FieldAnchor>
        </EditorSection>
        <EditorSection>
          <FieldAnchor fields={["responseTitle"]}>
            <ExpressionField
              definition={definition}
              question={undefined}
              field="responseTitle"
              label="Response title"
              description="How a response is named in lists. When this is empty, its first text or choice answer is used."
              value={definition.responseTitle}
              issues={surveyIssues}
              onChange={(responseTitle) => updateSettings({ responseTitle })}
            />
          </FieldAnchor>
        </EditorSection>
        <EditorSection>
          <FieldAnchor fields={["quickCaptureFieldId"]}>
            <Title order={3}>Quick capture</Title>
            <Text size="sm" c="dimmed">
              The app shows a large button for each choice of one question. A single tap records that choice,
              with the location, as a whole response.
            </Text>
            <Select
              aria-label="Quick-capture question"
              searchable
              limit={MAX_OPTION_COUNT}
              nothingFoundMessage="No single choice question matches."
              description={
                quickCaptureOptions.length === 0 && "First add a single choice question outside any repeat."
              }
              inputWrapperOrder={["input", "description"]}
              data={[OFF_OPTION, ...quickCaptureOptions]}
              value={definition.quickCaptureFieldId ?? OFF_OPTION.value}
              onChange={(id) => updateSettings({ quickCaptureFieldId: id || undefined })}
            />
            <IssueMessages
              definition={definition}
              issues={surveyIssues.filter(({ field }) => field === "quickCaptureFieldId")}
            />
          </FieldAnchor>
        </EditorSection>
        <DataTableSection definition={definition} />
      </div>
    </>
  );
}
