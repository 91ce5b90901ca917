import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useNavigate } from "react-router";
import { describeError } from "~/api/error-text";
import { Notice } from "~/components/notice";
import { showToast } from "~/components/toasts";
import { useCreateSurvey } from "~/features/surveys/use-create-survey";
import { ImportDialog } from "./import-dialog";
import { useConversion } from "./use-conversion";

const MUTATION_KEY = ["xlsform-import"];

export function NewSurveyImport({ onClose }: { onClose: () => void }): ReactNode {
  const navigate = useNavigate();
  const queryClient = useQueryClient();
  const createSurvey = useCreateSurvey();
  const state = useConversion();
  const { importedDefinition } = state;
  const creation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: createSurvey,
    meta: { showsError: true },
    onSuccess: async ({ id }) => {
      await navigate(`/surveys/${id}/design`);
      showToast("The survey is imported. It is not published or shared yet.");
    },
  });

  function importSurvey(): void {
    // The second click of a double click can arrive before `isPending` has been rendered.
    const isCreating = queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0;
    if (importedDefinition && !isCreating) creation.mutate(importedDefinition);
  }

  return (
    <ImportDialog
      title="Import XLSForm"
      introduction="Bring a survey from Survey123, ODK or KoboToolbox. You see what was read before anything is saved."
      state={state}
      notice={
        creation.isError &&
        creation.variables === importedDefinition && (
          <Notice tone="error" title="The survey was not saved">
            {describeError(creation.error)}
          </Notice>
        )
      }
      isImporting={creation.isPending || creation.isSuccess}
      onImport={importSurvey}
      onClose={onClose}
    />
  );
}
