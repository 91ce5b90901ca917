import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useNavigate } from "react-router";
import { v4 as createUuid } from "uuid";
import { hasProblemCode } from "~/api/client";
import {
  deleteSurvey,
  duplicateSurvey,
  restoreSurvey,
  updateSurvey,
  type SurveyOverview,
} from "~/api/surveys";
import { confirmAction } from "~/components/confirmation";
import { showToast } from "~/components/toasts";
import { getImportPath } from "~/features/xlsform/import-path";
import { useXlsformDownload } from "~/features/xlsform/use-xlsform-download";
import { formatCount } from "~/text/quantities";

interface SurveyActions {
  isBusy: boolean;
  duplicate: () => void;
  openImport: () => void;
  downloadXlsform: () => void;
  confirmClose: () => void;
  reopen: () => void;
  confirmDelete: () => void;
  restore: () => void;
}

export function useSurveyActions({ id, title, responseCount }: SurveyOverview): SurveyActions {
  const navigate = useNavigate();
  const { mutate: runAction, isPending } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
  });
  const download = useXlsformDownload(id);
  /** Kept after a lost reply, so that a retry creates no second copy. */
  const pendingCopyId = useRef<string>(undefined);

  async function createCopy(): Promise<{ id: string }> {
    pendingCopyId.current = pendingCopyId.current ?? createUuid();
    try {
      const copy = await duplicateSurvey(id, { id: pendingCopyId.current, title: `${title} (copy)` });
      pendingCopyId.current = undefined;
      return copy;
    } catch (error) {
      // The server refuses the id of a copy that was created and then deleted.
      if (hasProblemCode(error, "not_found")) pendingCopyId.current = undefined;
      throw error;
    }
  }

  async function openDuplicate(): Promise<void> {
    const copy = await createCopy();
    showToast("This is the copy. It is not published or shared yet.");
    await navigate(`/surveys/${copy.id}/design`);
  }

  async function setClosed(isClosed: boolean): Promise<void> {
    await updateSurvey(id, { isClosed });
    showToast(`“${title}” is ${isClosed ? "closed" : "open again"}.`);
  }

  async function deleteSurveyAndOpenList(): Promise<void> {
    await deleteSurvey(id);
    showToast(`“${title}” was deleted. Find it under Deleted for 30 days.`);
    await navigate("/surveys");
  }

  async function restoreSurveyAndNotify(): Promise<void> {
    await restoreSurvey(id);
    showToast(`“${title}” was restored.`);
  }

  return {
    isBusy: isPending || download.isPending,
    duplicate: () => runAction(openDuplicate),
    openImport: () => void navigate(getImportPath(id)),
    downloadXlsform: () => download.mutate(),
    reopen: () => runAction(() => setClosed(false)),
    restore: () => runAction(restoreSurveyAndNotify),
    confirmClose: () =>
      confirmAction({
        title: `Close “${title}”?`,
        message:
          "Nobody can start a new response. Members can still send the ones that they have already started, and you can reopen it at any time.",
        confirmLabel: "Close survey",
        onConfirm: () => runAction(() => setClosed(true)),
      }),
    confirmDelete: () =>
      confirmAction({
        title: `Delete “${title}”?`,
        message: `It has ${formatCount(responseCount, "response")}. Phones keep whatever they have not sent, but cannot send it while the survey is deleted. You can restore it for 30 days. To stop new responses only, close it instead.`,
        confirmLabel: "Delete survey",
        onConfirm: () => runAction(deleteSurveyAndOpenList),
      }),
  };
}
