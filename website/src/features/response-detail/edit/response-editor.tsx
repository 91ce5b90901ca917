import { Button, Group, Text, Title } from "@mantine/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { Link, Navigate } from "react-router";
import { editResponse, type Submission } from "~/api/responses";
import { getSurveyMapQuery } from "~/api/surveys";
import { Notice } from "~/components/notice";
import { showToast } from "~/components/toasts";
import { FormDirection } from "~/features/web-form/layout/form-direction";
import { FormFooterFrame } from "~/features/web-form/layout/form-footer";
import { FormPage } from "~/features/web-form/layout/form-page";
import { LanguageSwitch } from "~/features/web-form/layout/language-switch";
import { FormProvider } from "~/features/web-form/state/form-context";
import { validateForm } from "~/features/web-form/state/navigation";
import { formatTimestamp } from "~/text/quantities";
import type { ResponseRecord } from "../response-record";
import { DiscardGuard } from "./discard-guard";
import {
  buildEditSubmission,
  createEditStore,
  hasChangedAnswers,
  type ConflictingEdit,
} from "./edit-session";
import classes from "./edit.module.css";
import { SaveFailureNotice } from "./save-failure-notice";

interface ResponseEditorProps {
  /** Read once, on mount. */
  record: ResponseRecord;
  conflictingEdit: ConflictingEdit | undefined;
  returnPath: string;
  onMerge: (edit: ConflictingEdit) => Promise<void>;
}

function scrollToQuestion(element: HTMLElement | undefined): void {
  if (element) element.scrollIntoView({ block: "center" });
  else document.querySelector("main")?.scrollTo({ top: 0 });
}

export function ResponseEditor({
  record,
  conflictingEdit,
  returnPath,
  onMerge,
}: ResponseEditorProps): ReactNode {
  const { response } = record;
  const [store] = useState(() => createEditStore(record, conflictingEdit));
  const { data: surveyMap } = useQuery(getSurveyMapQuery(response.surveyId));
  const save = useMutation({
    mutationFn: async (submission: Submission | undefined) => {
      if (submission) await editResponse(submission, Object.values(store.getState().attachments));
      showToast(submission ? "Your changes were saved." : "Nothing was changed.");
    },
    meta: { showsError: true },
  });
  const earlierSubmission = save.variables;

  function hasUnsavedChanges(): boolean {
    const session = store.getState();
    return (
      earlierSubmission !== undefined || session.pendingCaptureCount > 0 || hasChangedAnswers(record, session)
    );
  }

  function saveChanges(): void {
    if (validateForm(store).length > 0) return;
    save.mutate(
      hasUnsavedChanges() ? buildEditSubmission(record, store.getState(), earlierSubmission) : undefined,
    );
  }

  if (save.isSuccess) return <Navigate to={returnPath} replace />;
  return (
    <FormProvider store={store} surveyMap={surveyMap}>
      <Group className={classes.header} justify="space-between" wrap="nowrap">
        <Text component="div" miw={0}>
          <Title order={1} lineClamp={2}>
            Edit “<bdi>{record.title}</bdi>”
          </Title>
          <Text size="sm" c="dimmed" mt={2}>
            <bdi>{record.survey.definition.title}</bdi>, version {response.surveyVersion} ·{" "}
            <bdi>{record.authorName}</bdi> · {formatTimestamp(response.receivedAt)}
          </Text>
        </Text>
        <LanguageSwitch isCompact />
      </Group>
      <FormDirection className={classes.column} style={{ flex: 1 }} inert={save.isPending}>
        <FormPage onScrollTo={scrollToQuestion} />
      </FormDirection>
      <div className={classes.footer}>
        <div className={classes.column}>
          <div className={classes.notice}>
            {save.isError && (
              <SaveFailureNotice
                error={save.error}
                response={response}
                onMerge={() => onMerge({ baseAnswers: response.answers, session: store.getState() })}
                onRestored={saveChanges}
              />
            )}
            {conflictingEdit && save.isIdle && (
              <Notice tone="info" title="These are both sets of changes">
                Where you both changed an answer, it shows yours. Check them and save.
              </Notice>
            )}
          </div>
          <FormFooterFrame>
            <Text size="xs" c="dimmed" visibleFrom="xs">
              The earlier answers stay in the history.
            </Text>
            <Button component={Link} to={returnPath} variant="default" flex="none" ms="auto">
              Cancel
            </Button>
            <Button flex="none" loading={save.isPending} onClick={saveChanges}>
              Save changes
            </Button>
          </FormFooterFrame>
        </div>
      </div>
      <DiscardGuard
        hasUnsavedChanges={hasUnsavedChanges}
        message={
          earlierSubmission
            ? "Saving did not finish, so your answers or new files may not have arrived. The response's history shows what did."
            : "The response stays as it was."
        }
      />
    </FormProvider>
  );
}
