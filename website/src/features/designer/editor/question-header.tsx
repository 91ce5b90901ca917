import type { SurveyDefinition } from "@cairnfield/form-engine";
import { ActionIcon, Divider, Group, Menu, Switch } from "@mantine/core";
import { memo, type ReactNode } from "react";
import {
  IoArrowBack,
  IoArrowDown,
  IoArrowForward,
  IoArrowUp,
  IoCopyOutline,
  IoSwapVerticalOutline,
  IoTrashOutline,
} from "react-icons/io5";
import { formatCount, formatNumber } from "~/text/quantities";
import { getOutline, type OutlineNode } from "../edits/outline";
import { findMovePlacement } from "../edits/placement";
import { countQuestions, getQuestionKind, isContainerKind, supportsField } from "../edits/question-kinds";
import { IconButton } from "../icon-button";
import { getDisplayTitle, getKindNoun, QUESTION_KINDS } from "../question-text";
import { useDesigner } from "../state/designer-context";
import { useQuestionActions } from "../use-question-actions";
import { EditorHeader, FieldAnchor, type QuestionSectionProps } from "./editor-parts";

const MOVE_ITEMS = [
  { direction: "up", label: "Move up", shortcut: "Alt ↑", icon: IoArrowUp },
  { direction: "down", label: "Move down", shortcut: "Alt ↓", icon: IoArrowDown },
  { direction: "in", label: "Move into the group above", shortcut: "Alt →", icon: IoArrowForward },
  { direction: "out", label: "Move out of its group", shortcut: "Alt ←", icon: IoArrowBack },
] as const;

function countNodeQuestions(nodes: OutlineNode[]): number {
  return countQuestions({ questions: nodes.map(({ question }) => question) });
}

/** Such as "Health · question 8 of 13" or "Page · 3 questions". */
function describeLocation(definition: SurveyDefinition, id: string): string {
  const { nodes, nodesById } = getOutline(definition);
  const node = nodesById.get(id);
  if (!node) return "";
  const kind = getQuestionKind(node.question);
  if (isContainerKind(kind)) {
    const questionCount = countNodeQuestions(nodes.slice(node.index, node.endIndex));
    return `${QUESTION_KINDS[kind].label} · ${formatCount(questionCount, "question")}`;
  }
  const position = `${formatNumber(countNodeQuestions(nodes.slice(0, node.endIndex)))} of ${formatNumber(countQuestions(definition))}`;
  if (!node.parent) return `Question ${position}`;
  return `${getDisplayTitle(node.parent.question, definition.defaultLang)} · question ${position}`;
}

function MoveItems({ id }: { id: string }): ReactNode {
  const { stepQuestion } = useQuestionActions();
  const node = useDesigner((state) => getOutline(state.definition).nodesById.get(id));
  return MOVE_ITEMS.map(({ direction, label, shortcut, icon: Icon }) => (
    <Menu.Item
      key={direction}
      disabled={!node || !findMovePlacement(node, direction)}
      leftSection={<Icon size={16} aria-hidden />}
      rightSection={
        <span aria-hidden style={{ color: "var(--cf-secondary-text)" }}>
          {shortcut}
        </span>
      }
      onClick={() => stepQuestion(id, direction)}
    >
      {label}
    </Menu.Item>
  ));
}

function ActionButtons({ id, noun }: { id: string; noun: string }): ReactNode {
  const { duplicateQuestion, deleteQuestion } = useQuestionActions();
  return (
    <Group gap={0} wrap="nowrap">
      <Menu>
        <Menu.Target>
          <ActionIcon aria-label={`Move ${noun}`} title={`Move ${noun}`}>
            <IoSwapVerticalOutline size={18} aria-hidden />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <MoveItems id={id} />
          <Menu.Label>The keys work in the list of questions.</Menu.Label>
        </Menu.Dropdown>
      </Menu>
      <IconButton label={`Duplicate ${noun}`} icon={IoCopyOutline} onClick={() => duplicateQuestion(id)} />
      <IconButton label={`Delete ${noun}`} icon={IoTrashOutline} onClick={() => deleteQuestion(id)} />
    </Group>
  );
}

const MemoizedActionButtons = memo(ActionButtons);

export function QuestionHeader({ definition, question, onChange }: QuestionSectionProps): ReactNode {
  return (
    <EditorHeader
      title={getDisplayTitle(question, definition.defaultLang)}
      subtitle={describeLocation(definition, question.id)}
    >
      <Group gap="xs" wrap="nowrap">
        {supportsField(question.type, "required") && (
          <>
            <FieldAnchor fields={["required"]}>
              <Switch
                label="Required"
                fw={600}
                checked={question.required ?? false}
                onChange={(event) => onChange({ required: event.target.checked || undefined })}
              />
            </FieldAnchor>
            <Divider orientation="vertical" my={6} ml={4} />
          </>
        )}
        <MemoizedActionButtons id={question.id} noun={getKindNoun(getQuestionKind(question))} />
      </Group>
    </EditorHeader>
  );
}
