import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { fetchXlsform } from "~/api/xlsforms";
import { saveFile } from "~/components/save-file";
import { showErrorToast } from "~/components/toasts";
import { describeDownloadError } from "./conversion-text";

/** Downloads a published `version`, or without it the stored draft. A failure is shown as a toast. */
export function useXlsformDownload(surveyId: string, version?: number): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => saveFile(await fetchXlsform(surveyId, version)),
    meta: { showsError: true, keepsQueries: true },
    onError: (error) => showErrorToast(describeDownloadError(error)),
  });
}
