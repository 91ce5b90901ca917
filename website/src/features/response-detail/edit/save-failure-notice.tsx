import { Button } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { hasProblemCode } from "~/api/client";
import { describeError } from "~/api/error-text";
import { restoreResponses, type SurveyResponse } from "~/api/responses";
import { Notice } from "~/components/notice";

const FILE_FAILURE_TEXT = "One of the new files was not accepted. Replace it and save again.";

interface SaveFailureNoticeProps {
  error: Error;
  response: SurveyResponse;
  onMerge: () => Promise<void>;
  onRestored: () => void;
}

export function SaveFailureNotice({
  error,
  response,
  onMerge,
  onRestored,
}: SaveFailureNoticeProps): ReactNode {
  const merge = useMutation({ mutationFn: onMerge, meta: { keepsQueries: true } });
  const restoration = useMutation({
    mutationFn: () => restoreResponses(response.surveyId, [response.id]),
    onSuccess: onRestored,
  });

  if (hasProblemCode(error, "revision_conflict")) {
    const action = (
      <Button variant="default" loading={merge.isPending} onClick={() => merge.mutate()}>
        Combine the changes
      </Button>
    );
    return (
      <Notice tone="warning" title="Someone else edited this response meanwhile" action={action}>
        Your changes are not saved yet. Combine them with theirs, check the result and save.
      </Notice>
    );
  }
  // The server's code for an edit of a deleted response.
  if (hasProblemCode(error, "response_id_taken")) {
    const action = (
      <Button variant="default" loading={restoration.isPending} onClick={() => restoration.mutate()}>
        Restore and save
      </Button>
    );
    return (
      <Notice tone="warning" title="Someone deleted this response meanwhile" action={action}>
        Your changes are not saved yet.
      </Notice>
    );
  }
  return (
    <Notice tone="error" title="Saving did not finish">
      {describeError(error, {
        invalid_attachments: FILE_FAILURE_TEXT,
        attachment_mismatch: FILE_FAILURE_TEXT,
      })}{" "}
      Your changes are still here.
    </Notice>
  );
}
