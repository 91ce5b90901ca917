import { Group, Select, type ComboboxLikeRenderOptionInput } from "@mantine/core";
import { memo, useId, type ReactNode } from "react";
import { IssueMessages } from "~/features/designer-logic/field-parts";
import { changeQuestionKind } from "../edits/question-edits";
import { getQuestionKind, isContainerKind, type QuestionKind } from "../edits/question-kinds";
import { CONTAINER_KINDS, KIND_CATEGORIES, QUESTION_KINDS } from "../question-text";
import { useEditDefinition } from "../state/designer-context";
import { EditorSection, FieldAnchor, type QuestionSectionProps } from "./editor-parts";
import classes from "./editor.module.css";
import { NameField } from "./name-field";

interface KindOption {
  value: QuestionKind;
  label: string;
}

function createKindOption(kind: QuestionKind): KindOption {
  return { value: kind, label: QUESTION_KINDS[kind].label };
}

const CONTAINER_OPTIONS = CONTAINER_KINDS.map(createKindOption);
const QUESTION_OPTIONS = KIND_CATEGORIES.map(({ label, kinds }) => ({
  group: label,
  items: kinds.map(createKindOption),
}));

function renderKindOption({ option, checked }: ComboboxLikeRenderOptionInput<KindOption>): ReactNode {
  const Icon = QUESTION_KINDS[option.value].icon;
  return (
    <Group gap="xs" wrap="nowrap" fw={checked ? 600 : undefined} c={checked ? "var(--cf-brand)" : undefined}>
      <Icon size={16} aria-hidden />
      {option.label}
    </Group>
  );
}

function KindSelect({
  id,
  questionId,
  kind,
}: {
  id: string;
  questionId: string;
  kind: QuestionKind;
}): ReactNode {
  const editDefinition = useEditDefinition();
  return (
    <Select<QuestionKind>
      id={id}
      data={isContainerKind(kind) ? CONTAINER_OPTIONS : QUESTION_OPTIONS}
      value={kind}
      maxDropdownHeight={420}
      comboboxProps={{ width: 230, position: "bottom-start", shadow: "md", keepMounted: false }}
      renderOption={renderKindOption}
      onChange={(newKind) =>
        newKind && editDefinition((definition) => changeQuestionKind(definition, questionId, newKind))
      }
    />
  );
}

const MemoizedKindSelect = memo(KindSelect);

export function IdentitySection({ definition, question, issues }: QuestionSectionProps): ReactNode {
  const typeId = useId();
  const nameId = useId();
  return (
    <EditorSection>
      <div className={classes.identity}>
        <label className={classes.rowLabel} htmlFor={typeId}>
          Type
        </label>
        <FieldAnchor fields={["type"]}>
          <MemoizedKindSelect id={typeId} questionId={question.id} kind={getQuestionKind(question)} />
        </FieldAnchor>
        <label className={classes.rowLabel} htmlFor={nameId}>
          Name
        </label>
        <FieldAnchor fields={["name"]}>
          <NameField id={nameId} definition={definition} question={question} />
        </FieldAnchor>
      </div>
      <IssueMessages definition={definition} issues={issues.filter(({ field }) => field === "type")} />
    </EditorSection>
  );
}
