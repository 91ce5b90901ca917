import { compileSurvey, type DefinitionIssue, type SurveyDefinition } from "@cairnfield/form-engine";
import { countMissingTexts, listTextEntries } from "@cairnfield/form-engine/authoring";
import { Button, Group, Modal, Stack, Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoArrowUpCircleOutline, IoCheckmarkCircleOutline } from "react-icons/io5";
import { Link } from "react-router";
import { describeError } from "~/api/error-text";
import { publishDraft } from "~/api/versions";
import { DialogButtons } from "~/components/dialog-buttons";
import { Notice } from "~/components/notice";
import { StateMessage } from "~/components/state-message";
import { isSharedWithAnyone } from "~/features/sharing/access-summary";
import { useSurvey } from "~/features/survey/survey-layout";
import { getEnglishLanguageName } from "~/text/language-names";
import { formatCount } from "~/text/quantities";
import { ChangeList } from "./change-list";
import { IssueList } from "./issue-list";
import { usePublishingState } from "./use-publishing-state";

const CONFLICT_TEXT =
  "Someone else has just changed this survey. Close this, look over their changes and publish again.";
const ERROR_TEXTS = {
  invalid_definition: "The server found a problem that this page did not. Reload the page to see it.",
  draft_conflict: CONFLICT_TEXT,
};

interface PublishDialogProps {
  definition: SurveyDefinition;
  /** Writes any unsaved change. Resolves to the draft's revision, or to undefined if that merged other changes. */
  saveDraft: () => Promise<number | undefined>;
  onGoToIssue: (issue: DefinitionIssue) => void;
  onClose: () => void;
}

/** What does not block publishing but would surprise a field worker. */
function listWarnings(definition: SurveyDefinition): string[] {
  const { languages, defaultLang } = definition;
  const entries = listTextEntries(definition);
  const warnings = languages.flatMap((language) => {
    const missingCount = countMissingTexts(definition, entries, language);
    if (missingCount === 0) return [];
    const shown = language === defaultLang ? "Nothing" : getEnglishLanguageName(defaultLang);
    return `${getEnglishLanguageName(language)} is missing for ${formatCount(missingCount, "text")}. ${shown} is shown instead.`;
  });
  const unlabelledCount = [...compileSurvey(definition).questionsByName.values()].filter(
    (question) => question.isDisplayed && Object.values(question.definition.labels).join("").trim() === "",
  ).length;
  return unlabelledCount > 0
    ? [`There is no label on ${formatCount(unlabelledCount, "question")}.`, ...warnings]
    : warnings;
}

function PublishedMessage({ version, onClose }: { version: number; onClose: () => void }): ReactNode {
  const survey = useSurvey();
  const isShared = isSharedWithAnyone(survey);
  return (
    <StateMessage
      icon={IoCheckmarkCircleOutline}
      tone="success"
      title={`Version ${version} is published`}
      message={
        isShared
          ? "The app offers it to your crews the next time that they are online."
          : "It is not shared with anyone yet."
      }
    >
      <Group gap="xs">
        <Button variant={isShared ? "filled" : "default"} autoFocus onClick={onClose}>
          Done
        </Button>
        {!isShared && (
          <Button component={Link} to={`/surveys/${survey.id}/share`}>
            Share it
          </Button>
        )}
      </Group>
    </StateMessage>
  );
}

export function PublishDialog({
  definition,
  saveDraft,
  onGoToIssue,
  onClose,
}: PublishDialogProps): ReactNode {
  const survey = useSurvey();
  const { issues, changes, publishedDefinition } = usePublishingState(definition);
  const publication = useMutation({
    mutationFn: async () => {
      const revision = await saveDraft();
      return revision === undefined ? null : publishDraft(survey.id, revision);
    },
    meta: { showsError: true },
  });
  const { error } = publication;
  const hasNothingNew = publishedDefinition !== undefined && changes.length === 0;

  function renderReview(): ReactNode {
    if (issues.length > 0) {
      return (
        <>
          <Text size="sm">Fix {formatCount(issues.length, "problem")} before you publish.</Text>
          <IssueList definition={definition} issues={issues} onGoToIssue={onGoToIssue} />
        </>
      );
    }
    if (hasNothingNew) return <Text size="sm">Nothing has changed since version {survey.version}.</Text>;
    return (
      <>
        <Text size="sm">
          {survey.version === null
            ? "Publishing makes the survey ready to fill in. You can change it afterwards and publish again."
            : `These are the changes since version ${survey.version}. Drafts on phones stay on the version that they were started with, and can still be sent.`}
        </Text>
        {changes.length > 0 && <ChangeList changes={changes} />}
        {listWarnings(definition).map((warning) => (
          <Notice key={warning} tone="warning">
            {warning}
          </Notice>
        ))}
        {publication.data === null && (
          <Notice tone="error" title="Not published">
            {CONFLICT_TEXT}
          </Notice>
        )}
        {error && (
          <Notice tone="error" title="Not published">
            {describeError(error, ERROR_TEXTS)}
          </Notice>
        )}
      </>
    );
  }

  if (publication.data) {
    return (
      <Modal opened size="lg" title="Published" onClose={onClose}>
        <PublishedMessage version={publication.data} onClose={onClose} />
      </Modal>
    );
  }
  return (
    <Modal
      opened
      size="lg"
      title={survey.version === null ? "Publish this survey" : "Publish your changes"}
      onClose={onClose}
    >
      <Stack gap="md">
        {renderReview()}
        <DialogButtons>
          <Button variant="default" onClick={onClose}>
            Keep editing
          </Button>
          <Button
            leftSection={<IoArrowUpCircleOutline size={18} aria-hidden />}
            disabled={issues.length > 0 || hasNothingNew}
            loading={publication.isPending}
            onClick={() => publication.mutate()}
          >
            Publish
          </Button>
        </DialogButtons>
      </Stack>
    </Modal>
  );
}
