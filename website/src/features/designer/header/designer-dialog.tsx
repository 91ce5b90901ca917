import type { DefinitionIssue } from "@cairnfield/form-engine";
import type { ReactNode } from "react";
import { PublishDialog } from "~/features/publishing/publish-dialog";
import { VersionDialog } from "~/features/publishing/version-dialog";
import { TranslationDialog } from "~/features/translations/translation-dialog";
import type { DraftSaver } from "../saving/draft-saver";
import { useDesigner, useDesignerStore, useEditDefinition } from "../state/designer-context";
import { indexIssues } from "../state/issue-index";

export type DialogName = "languages" | "versions" | "publish";

interface DesignerDialogProps {
  name: DialogName;
  saver: DraftSaver;
  onClose: () => void;
}

export function DesignerDialog({ name, saver, onClose }: DesignerDialogProps): ReactNode {
  const { applyEdit, openEditor } = useDesignerStore().getState();
  const definition = useDesigner((state) => state.definition);
  const editDefinition = useEditDefinition();

  function goToIssue(issue: DefinitionIssue): void {
    const [id] = indexIssues(definition, [issue]).issuesByQuestionId.keys();
    onClose();
    if (id !== undefined) openEditor({ kind: "question", id }, issue.field);
    else openEditor({ kind: issue.field === "questions" ? "none" : "settings" }, issue.field);
  }

  switch (name) {
    case "languages":
      return (
        <TranslationDialog
          definition={definition}
          onChange={(changedDefinition) => editDefinition(() => changedDefinition)}
          onClose={onClose}
        />
      );
    case "versions":
      return <VersionDialog onRestoreDefinition={applyEdit} onClose={onClose} />;
    case "publish":
      return (
        <PublishDialog
          definition={definition}
          saveDraft={() => saver.saveNow()}
          onGoToIssue={goToIssue}
          onClose={onClose}
        />
      );
  }
}
