import type { SurveyDefinition } from "@cairnfield/form-engine";
import { useMemo, useState, type ReactNode } from "react";
import { Notice } from "~/components/notice";
import { showToast } from "~/components/toasts";
import { describeQuestions } from "./conversion-text";
import { DraftChanges } from "./draft-changes";
import { buildDraftReplacement, type DraftReplacement } from "./draft-replacement";
import { ImportDialog } from "./import-dialog";
import { useConversion } from "./use-conversion";

interface NextVersionImportProps {
  draft: SurveyDefinition;
  publishedDefinition: SurveyDefinition | undefined;
  /** Replaces the draft, as an edit that can be undone. */
  onReplaceDraft: (definition: SurveyDefinition) => void;
  onClose: () => void;
}

function ReplacementNotice({ replacement }: { replacement: DraftReplacement }): ReactNode {
  const { removedQuestions, lostQuickCaptureName } = replacement;
  const hasLoss = removedQuestions.length > 0 || lostQuickCaptureName !== undefined;
  return (
    <Notice tone={hasLoss ? "warning" : "info"}>
      Importing replaces the draft
      {removedQuestions.length > 0 && ` and removes ${describeQuestions(removedQuestions)}`}. Published
      versions do not change.
      {lostQuickCaptureName !== undefined && (
        <>
          {" "}
          Quick capture is turned off, because the workbook has no single choice{" "}
          <bdi>“{lostQuickCaptureName}”</bdi> outside a repeat.
        </>
      )}
    </Notice>
  );
}

export function NextVersionImport(props: NextVersionImportProps): ReactNode {
  const { draft, publishedDefinition, onReplaceDraft, onClose } = props;
  const state = useConversion();
  const { importedDefinition } = state;
  const replacement = useMemo(
    () => importedDefinition && buildDraftReplacement(importedDefinition, draft, publishedDefinition),
    [importedDefinition, draft, publishedDefinition],
  );
  // The dialog closes in a transition. A second click before then must not make a second edit.
  const [isImported, setIsImported] = useState(false);

  function replaceDraft(): void {
    if (!replacement) return;
    setIsImported(true);
    onReplaceDraft(replacement.definition);
    showToast("The draft now matches the workbook. Undo brings back what you had.");
    onClose();
  }

  if (isImported) return null;
  return (
    <ImportDialog
      title="Import the next version"
      introduction="The workbook replaces this survey’s draft, and you see what would change first. Published versions and their responses stay as they are."
      state={state}
      notice={replacement && <ReplacementNotice replacement={replacement} />}
      draftChanges={replacement && <DraftChanges replacement={replacement} />}
      onImport={replaceDraft}
      onClose={onClose}
    />
  );
}
