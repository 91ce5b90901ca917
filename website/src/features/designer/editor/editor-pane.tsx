import { Stack, Text, Title } from "@mantine/core";
import { useEffect, useRef, type ReactNode } from "react";
import { IoClipboardOutline } from "react-icons/io5";
import { IconTile } from "~/components/icon-tile";
import { findQuestion } from "../edits/question-edits";
import { useDesigner, useDesignerStore } from "../state/designer-context";
import { getSelectedId } from "../state/designer-store";
import { TypeGrid } from "../type-grid";
import { useQuestionActions } from "../use-question-actions";
import { EditorSection, FieldAnchor } from "./editor-parts";
import classes from "./editor.module.css";
import { QuestionEditor } from "./question-editor";
import { SettingsEditor } from "./settings-editor";

/** In order of preference. A radio is the switch between rules and expression text. */
const FOCUS_SELECTORS = [
  "[aria-invalid=true]",
  "textarea, [contenteditable=true], input:not([type=radio], [type=hidden], [type=file])",
  "button",
];

function FirstQuestionPrompt(): ReactNode {
  const { addQuestion } = useQuestionActions();
  return (
    <div className={classes.body}>
      <EditorSection>
        <Stack align="center" ta="center" gap={4} py="sm">
          <IconTile icon={IoClipboardOutline} size={56} isRound />
          <Title order={2} fz="lg" fw={700} mt="xs">
            Add your first question
          </Title>
          <Text size="sm" c="dimmed" maw={380}>
            Choose the kind of answer that you need. Your work is saved as you go, and crews see nothing until
            you publish.
          </Text>
        </Stack>
        <FieldAnchor fields={["questions"]}>
          <TypeGrid onChoose={addQuestion} />
        </FieldAnchor>
      </EditorSection>
    </div>
  );
}

function focusFirstControl(anchor: Element): void {
  const control = FOCUS_SELECTORS.map((selector) => anchor.querySelector<HTMLElement>(selector)).find(
    Boolean,
  );
  control?.focus();
  if (control instanceof HTMLTextAreaElement) control.select();
  anchor.scrollIntoView({ block: "nearest" });
}

export function EditorPane(): ReactNode {
  const store = useDesignerStore();
  const paneRef = useRef<HTMLDivElement>(null);
  const definition = useDesigner((state) => state.definition);
  const selection = useDesigner((state) => state.selection);
  const focusField = useDesigner((state) => state.focusField);
  const question = findQuestion(definition, getSelectedId({ selection }));

  useEffect(() => {
    if (focusField === undefined) return;
    const anchor = paneRef.current?.querySelector(`[data-fields~="${focusField}"]`);
    if (anchor) focusFirstControl(anchor);
    store.setState({ focusField: undefined });
  }, [focusField, store]);

  return (
    <Stack ref={paneRef} gap={0} flex={1} mih={0}>
      {question && <QuestionEditor key={question.id} definition={definition} question={question} />}
      {selection.kind === "settings" && <SettingsEditor definition={definition} />}
      {selection.kind === "none" && <FirstQuestionPrompt />}
    </Stack>
  );
}
