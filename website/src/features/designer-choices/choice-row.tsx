import type { Choice, SurveyDefinition } from "@cairnfield/form-engine";
import { getChoiceCell } from "@cairnfield/form-engine/authoring";
import { useSortable } from "@dnd-kit/sortable";
import { CSS } from "@dnd-kit/utilities";
import { ActionIcon, TextInput } from "@mantine/core";
import type { KeyboardEvent, ReactNode } from "react";
import { IoClose, IoReorderTwoOutline } from "react-icons/io5";
import { ChoiceSelect } from "~/features/designer-logic/choice-select";
import { getChoiceLabel, getChoices, getQuestionLabel } from "~/features/designer-logic/question-lookup";
import { useDraft } from "~/features/designer-logic/use-draft";
import type { CascadeLink } from "./cascades";
import classes from "./choices.module.css";
import type { ChoiceActions } from "./use-choice-actions";

const OFFSETS_BY_KEY: Partial<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1 };

interface ChoiceRowProps {
  definition: SurveyDefinition;
  choice: Choice;
  index: number;
  topPx: number;
  language: string;
  links: CascadeLink[];
  isHighlighted: boolean;
  actions: ChoiceActions;
  onMove: (offset: number) => void;
  onEnter: () => void;
}

export function ChoiceRow(props: ChoiceRowProps): ReactNode {
  const { definition, choice, index, topPx, language, links, isHighlighted, actions, onMove, onEnter } =
    props;
  // dnd-kit treats the id 0 as no item.
  const { setNodeRef, listeners, transform, transition, isDragging, isSorting } = useSortable({
    id: index + 1,
  });
  const [valueDraft, setValueDraft] = useDraft<string | undefined>(choice.value);
  const name = `Choice ${index + 1}`;
  const label = choice.labels[language] ?? "";
  const isDefaultLanguage = language === definition.defaultLang;

  function commitValue(): void {
    const value = valueDraft?.trim();
    if (value !== undefined && value !== choice.value) actions.setValue(index, value);
    setValueDraft(undefined, choice.value);
  }

  function moveByKey(event: KeyboardEvent): void {
    const offset = OFFSETS_BY_KEY[event.key];
    if (offset === undefined) return;
    event.preventDefault();
    onMove(offset);
  }

  return (
    <div
      ref={setNodeRef}
      className={classes.choice}
      data-index={index}
      data-highlighted={isHighlighted || isDragging}
      style={{
        top: topPx,
        transform: isSorting ? CSS.Translate.toString(transform && { ...transform, x: 0 }) : undefined,
        transition: isSorting ? transition : undefined,
      }}
    >
      <ActionIcon
        {...listeners}
        size={24}
        className={classes.handle}
        aria-label={`Move choice ${index + 1}`}
        title="Drag, or press the up and down arrow keys"
        onKeyDown={moveByKey}
      >
        <IoReorderTwoOutline size={18} />
      </ActionIcon>
      <div className={classes.fields}>
        <TextInput
          className={classes.label}
          aria-label={`${name} label`}
          autoComplete="off"
          dir="auto"
          placeholder={isDefaultLanguage ? "Label" : getChoiceLabel(definition, choice)}
          value={label}
          error={isDefaultLanguage && label.trim() === ""}
          onChange={({ currentTarget }) => actions.setLabel(index, language, currentTarget.value)}
          onKeyDown={({ key, nativeEvent }) => {
            if (key === "Enter" && !nativeEvent.isComposing) onEnter();
          }}
        />
        {links.map(({ parent, column }, linkIndex) => (
          <ChoiceSelect
            key={linkIndex}
            className={classes.cell}
            definition={definition}
            choices={getChoices(definition, parent)}
            label={`${name} ${getQuestionLabel(definition, parent)}`}
            value={getChoiceCell(choice, column)}
            onChange={(value) => actions.setCell(index, column, value)}
          />
        ))}
        <TextInput
          className={classes.cell}
          classNames={{ input: classes.valueInput }}
          aria-label={`${name} stored value`}
          autoComplete="off"
          spellCheck={false}
          value={valueDraft ?? choice.value}
          error={choice.value.trim() === ""}
          onChange={({ currentTarget }) => setValueDraft(currentTarget.value, choice.value)}
          onBlur={commitValue}
          onKeyDown={({ key }) => {
            if (key === "Enter") commitValue();
          }}
        />
      </div>
      <ActionIcon
        size={28}
        aria-label={`Delete choice ${index + 1}`}
        onClick={() => actions.removeChoice(index)}
      >
        <IoClose size={18} />
      </ActionIcon>
    </div>
  );
}
