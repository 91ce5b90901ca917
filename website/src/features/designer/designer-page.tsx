import { useQuery } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { createBackupStorage } from "~/api/draft-backups";
import { getDraft, getDraftQuery, POLL_INTERVAL_MS, putDraft } from "~/api/drafts";
import { queryClient } from "~/api/query-client";
import { getSurveyQuery, surveyListQuery } from "~/api/surveys";
import { QueryState } from "~/components/query-state";
import { showToast } from "~/components/toasts";
import { useCurrentUser } from "~/features/auth/session-gate";
import { SurveyHeader } from "~/features/survey/survey-header";
import { useSurvey } from "~/features/survey/survey-layout";
import { DesignerPanes } from "./designer-panes";
import { DesignerHeader } from "./header/designer-header";
import { DraftSaver, type Draft, type DraftGateway } from "./saving/draft-saver";
import { LeaveGuard } from "./saving/leave-guard";
import { SaveNotice } from "./saving/save-notice";
import { DesignerContext } from "./state/designer-context";
import { createDesignerStore, type DesignerStore } from "./state/designer-store";
import { DraftReviewProvider } from "./state/draft-review";

function createSession(
  userId: string,
  surveyId: string,
  draft: Draft,
): { store: DesignerStore; saver: DraftSaver } {
  const store = createDesignerStore(draft.definition);
  const gateway: DraftGateway = {
    getDraft: () => getDraft(surveyId),
    putDraft: (definition, baseRevision) => putDraft(surveyId, definition, baseRevision),
    onRemoteChange: () => showToast("This survey was also changed elsewhere. You now have those changes."),
  };
  return { store, saver: new DraftSaver(store, draft, gateway, createBackupStorage(userId, surveyId)) };
}

async function restoreUnsavedEdits(saver: DraftSaver): Promise<void> {
  if (await saver.restoreBackup()) showToast("Your unsaved changes from last time are restored.");
}

/** The store is created from the first `draft`. Later ones reach it only through the saver. */
function Designer({ draft }: { draft: Draft }): ReactNode {
  const { id } = useSurvey();
  const user = useCurrentUser();
  const [{ store, saver }] = useState(() => createSession(user.id, id, draft));
  useEffect(() => saver.startAutosave(), [saver]);
  useEffect(() => void restoreUnsavedEdits(saver), [saver]);
  useEffect(() => saver.receiveDraft(draft), [saver, draft]);
  // The other pages show the draft's title and question count.
  useEffect(() => () => void queryClient.invalidateQueries({ queryKey: surveyListQuery.queryKey }), []);

  return (
    <DesignerContext value={store}>
      <DraftReviewProvider>
        <DesignerHeader saver={saver} />
        <SaveNotice saver={saver} />
        <DesignerPanes saver={saver} />
        <LeaveGuard saver={saver} />
      </DraftReviewProvider>
    </DesignerContext>
  );
}

export function DesignerPage(): ReactNode {
  const { id } = useSurvey();
  const query = useQuery(getDraftQuery(id));
  // Another admin may publish, after which names and stored values must stop following their labels.
  useQuery({ ...getSurveyQuery(id), refetchInterval: POLL_INTERVAL_MS });
  return (
    <>
      {query.data === undefined && <SurveyHeader />}
      <QueryState query={query}>{(draft) => <Designer draft={draft} />}</QueryState>
    </>
  );
}
