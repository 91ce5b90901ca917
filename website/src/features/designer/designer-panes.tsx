import { SegmentedControl, VisuallyHidden } from "@mantine/core";
import { useMediaQuery } from "@mantine/hooks";
import { memo, useCallback, useDeferredValue, type ReactNode } from "react";
import { useSurvey } from "~/features/survey/survey-layout";
import { FormPreview } from "~/features/web-form/form-preview";
import classes from "./designer-panes.module.css";
import { EditorPane } from "./editor/editor-pane";
import { findQuestion } from "./edits/question-edits";
import { OutlinePane } from "./outline/outline-pane";
import type { DraftSaver } from "./saving/draft-saver";
import { UnsavedReminder } from "./saving/save-status";
import { useDesigner, useDesignerStore } from "./state/designer-context";
import { getSelectedId, type Pane } from "./state/designer-store";
import { useDraftReview } from "./state/draft-review";

const PANES: { value: Pane; label: string }[] = [
  { value: "outline", label: "Questions" },
  { value: "editor", label: "Edit" },
  { value: "preview", label: "Preview" },
];

const MemoizedFormPreview = memo(FormPreview);

function PreviewPane(): ReactNode {
  const { id: surveyId } = useSurvey();
  const { setSelection } = useDesignerStore().getState();
  const { definition } = useDraftReview();
  const selectedId = useDeferredValue(useDesigner(getSelectedId));
  const selectQuestion = useCallback(
    (name: string) => {
      const id = definition.questions.find((question) => question.name === name)?.id;
      if (id !== undefined) setSelection({ kind: "question", id });
    },
    [definition, setSelection],
  );
  return (
    <MemoizedFormPreview
      definition={definition}
      surveyId={surveyId}
      selectedQuestionName={findQuestion(definition, selectedId)?.name}
      onSelectQuestion={selectQuestion}
    />
  );
}

function Announcer(): ReactNode {
  return <VisuallyHidden aria-live="assertive">{useDesigner((state) => state.announcement)}</VisuallyHidden>;
}

export function DesignerPanes({ saver }: { saver: DraftSaver }): ReactNode {
  const store = useDesignerStore();
  const pane = useDesigner((state) => state.pane);
  const hasOnePane = useMediaQuery("(width < 48em)");
  return (
    <div className={classes.layout} data-pane={pane}>
      <div className={classes.switcher}>
        <SegmentedControl
          fullWidth
          radius="xl"
          aria-label="View"
          data={hasOnePane ? PANES : PANES.slice(1)}
          value={pane === "outline" && !hasOnePane ? "editor" : pane}
          onChange={(value) => store.setState({ pane: value })}
        />
        <UnsavedReminder saver={saver} />
      </div>
      <section className={classes.outline} aria-label="Outline">
        <OutlinePane />
      </section>
      <section className={classes.editor} aria-label="Editor">
        <EditorPane />
      </section>
      <div className={classes.preview} data-native-undo>
        <PreviewPane />
      </div>
      <Announcer />
    </div>
  );
}
