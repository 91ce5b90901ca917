import { Text } from "@mantine/core";
import { useState, type ReactNode } from "react";
import { IoAdd } from "react-icons/io5";
import { InlineButton } from "~/features/designer-logic/field-parts";
import { setLabels } from "../edits/question-edits";
import { getQuestionKind, isContainerKind, type QuestionKind } from "../edits/question-kinds";
import { KIND_DESCRIPTIONS } from "../question-text";
import { useDesignerStore, useEditDefinition } from "../state/designer-context";
import { useDraftReview } from "../state/draft-review";
import { EditorSection, type QuestionSectionProps } from "./editor-parts";
import { LocalizedTextField } from "./localized-text-field";

const LABEL_PLACEHOLDERS: Partial<Record<QuestionKind, string>> = {
  note: "What should people read here?",
  calculate: "Leave empty to keep the result off the screen",
  group: "For example: About the site",
  page: "For example: About the site",
  repeat: "For example: Household member",
};

interface LabelSectionProps extends QuestionSectionProps {
  onFocusChange: (isFocused: boolean) => void;
}

export function LabelSection({
  definition,
  question,
  issues,
  onChange,
  onFocusChange,
}: LabelSectionProps): ReactNode {
  const store = useDesignerStore();
  const editDefinition = useEditDefinition();
  const { publishedNames } = useDraftReview();
  const [isHintOpen, setIsHintOpen] = useState(false);
  const isHintShown = isHintOpen || question.hints !== undefined;
  const kind = getQuestionKind(question);

  function openHint(): void {
    setIsHintOpen(true);
    store.setState({ focusField: "hints" });
  }

  return (
    <EditorSection onFocus={() => onFocusChange(true)} onBlur={() => onFocusChange(false)}>
      <LocalizedTextField
        definition={definition}
        field="labels"
        title="Label"
        placeholder={LABEL_PLACEHOLDERS[kind] ?? "What do you want to ask?"}
        value={question.labels}
        issues={issues}
        action={
          !isHintShown && (
            <InlineButton icon={IoAdd} mr={-8} my={-3} onClick={openHint}>
              Add hint
            </InlineButton>
          )
        }
        onChange={(labels = {}) =>
          editDefinition((current) => setLabels(current, question.id, labels, publishedNames))
        }
      />
      {isHintShown && (
        <LocalizedTextField
          definition={definition}
          field="hints"
          title="Hint"
          placeholder="Smaller text under the label"
          value={question.hints}
          issues={issues}
          onChange={(hints) => {
            setIsHintOpen(true);
            onChange({ hints });
          }}
        />
      )}
      {isContainerKind(kind) && (
        <Text size="sm" c="dimmed">
          {KIND_DESCRIPTIONS[kind]} Add questions while it is selected, or drag them onto it.
        </Text>
      )}
    </EditorSection>
  );
}
