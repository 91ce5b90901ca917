import type { DefinitionIssue } from "@cairnfield/form-engine";
import type { ReactNode } from "react";
import { PublishDialog } from "~/features/publishing/publish-dialog";
import { VersionDialog } from "~/features/publishing/version-dialog";
import { TranslationDialog } from "~/features/translations/translation-dialog";
import type { DraftSaver } from "../saving/draft-saver";
import { useApplyDefinition, useDesigner, useDesignerStore } from "../state/designer-context";
import { indexIssues } from "../state/issue-index";

export type DialogName = "languages" | "versions" | "publish";

interface DesignerDialogProps {
  name: DialogName;
  saver: DraftSaver;
  onClose: () => void;
}

export function DesignerDialog({ name, saver, onClose }: DesignerDialogProps): ReactNode {
  const store = useDesignerStore();
  const { applyEdit, openEditor } = store.getState();
  const definition = useDesigner((state) => state.definition);
  const applyDefinition = useApplyDefinition(definition);

  function goToIssue(issue: DefinitionIssue): void {
    const [id] = indexIssues(definition, [issue]).issuesByQuestionId.keys();
    onClose();
    if (id !== undefined) openEditor({ kind: "question", id }, issue.field);
    else openEditor({ kind: issue.field === "questions" ? "none" : "settings" }, issue.field);
  }

  async function saveReviewedDraft(): Promise<number | undefined> {
    const revision = await saver.saveNow();
    return store.getState().definition === definition ? revision : undefined;
  }

  switch (name) {
    case "languages":
      return <TranslationDialog definition={definition} onChange={applyDefinition} onClose={onClose} />;
    case "versions":
      return <VersionDialog onRestoreDefinition={applyEdit} onClose={onClose} />;
    case "publish":
      return (
        <PublishDialog
          definition={definition}
          saveDraft={saveReviewedDraft}
          onGoToIssue={goToIssue}
          onClose={onClose}
        />
      );
  }
}
