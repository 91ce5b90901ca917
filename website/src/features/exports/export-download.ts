import { QueryObserver } from "@tanstack/react-query";
import { ApiError } from "~/api/client";
import { getExportFileUrl, getExportQuery, isExportActive, type Export } from "~/api/exports";
import { queryClient } from "~/api/query-client";
import { downloadUrl } from "~/components/save-file";
import { showErrorToast, showToast } from "~/components/toasts";
import { formatCount } from "~/text/quantities";
import { describeFailure } from "./export-text";

/** The browser streams the file to disk, so its size does not matter. */
function startDownload({ id, fileName, notices }: Export): void {
  downloadUrl(getExportFileUrl(id), fileName ?? "");
  const noticeText =
    notices.length > 0 ? ` It has ${formatCount(notices.length, "note")} on what changed.` : "";
  showToast(`Your file is downloading.${noticeText}`);
}

/** Downloads a new export once it is ready, on whichever page of the website the admin is by then. */
export function downloadWhenReady({ id }: Export): void {
  const unsubscribe = new QueryObserver(queryClient, getExportQuery(id)).subscribe(({ data, error }) => {
    const isCancelledOrSignedOut = error instanceof ApiError && [401, 403, 404].includes(error.status ?? 0);
    if (isCancelledOrSignedOut) unsubscribe();
    if (!data || isExportActive(data)) return;
    unsubscribe();
    if (data.status === "completed") startDownload(data);
    else showErrorToast(`The export failed. ${describeFailure(data)}`);
  });
}
