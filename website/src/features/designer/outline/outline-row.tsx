import { hasAppearance, type Question } from "@cairnfield/form-engine";
import { useDraggable } from "@dnd-kit/core";
import { Box, Text } from "@mantine/core";
import { memo, type MouseEvent, type ReactNode } from "react";
import {
  IoAlertCircle,
  IoChevronDown,
  IoEyeOffOutline,
  IoGitBranchOutline,
  IoMedical,
  IoReorderTwoOutline,
} from "react-icons/io5";
import { Pill } from "~/components/pill";
import { getQuestionKind, isContainerKind } from "../edits/question-kinds";
import { getDisplayTitle, QUESTION_KINDS } from "../question-text";
import { useDesignerStore } from "../state/designer-context";
import { ROW_HEIGHT_REM } from "./outline-rows";
import classes from "./outline.module.css";

interface OutlineRowProps {
  question: Question;
  language: string;
  rowIndex: number;
  depth: number;
  siblingIndex: number;
  siblingCount: number;
  isSelected: boolean;
  /** Undefined for a row that has no children. */
  isExpanded: boolean | undefined;
  hasIssues: boolean;
  isDraggable: boolean;
  isDropTarget: boolean;
}

export function getRowElementId(questionId: string): string {
  return `outline-row-${encodeURIComponent(questionId)}`;
}

function OutlineRow(props: OutlineRowProps): ReactNode {
  const { question, language, depth, isSelected, isExpanded, hasIssues } = props;
  const { id, required: isRequired } = question;
  const { openEditor, setSelection, setCollapsed } = useDesignerStore().getState();
  const { listeners, setNodeRef, isDragging } = useDraggable({ id, disabled: !props.isDraggable });
  const kind = getQuestionKind(question);
  const { label: kindLabel, icon: KindIcon } = QUESTION_KINDS[kind];
  const isContainer = isContainerKind(kind);
  const hasSkipLogic = Boolean(question.relevant?.trim());
  const isHidden = hasAppearance(question, "hidden");
  const title = getDisplayTitle(question, language);
  const descriptions = [
    kindLabel,
    isRequired && "required",
    isHidden && "hidden",
    hasSkipLogic && "has skip logic",
    hasIssues && "has a problem",
  ];

  function toggleExpansion(event: MouseEvent): void {
    event.stopPropagation();
    setSelection({ kind: "question", id });
    setCollapsed(id, isExpanded === true);
  }

  return (
    <Box
      {...listeners}
      ref={setNodeRef}
      id={getRowElementId(id)}
      role="treeitem"
      aria-label={title}
      aria-description={descriptions.filter(Boolean).join(", ")}
      aria-level={depth + 1}
      aria-posinset={props.siblingIndex + 1}
      aria-setsize={props.siblingCount}
      aria-selected={isSelected}
      aria-expanded={isExpanded}
      className={classes.row}
      style={{ top: `${props.rowIndex * ROW_HEIGHT_REM}rem`, "--depth": depth }}
      data-dragged={isDragging || undefined}
      data-drop-target={props.isDropTarget || undefined}
      onClick={() => openEditor({ kind: "question", id })}
    >
      <span className={classes.grip}>
        {props.isDraggable && <IoReorderTwoOutline size={14} aria-hidden />}
      </span>
      {!isContainer && (
        <span className={classes.tile} title={kindLabel}>
          <KindIcon aria-hidden />
        </span>
      )}
      <span
        className={classes.title}
        dir="auto"
        data-container={isContainer || undefined}
        data-untitled={!question.labels[language]?.trim() || undefined}
      >
        {title}
      </span>
      {kind === "repeat" && <Pill tone="info">{kindLabel}</Pill>}
      {question.type === "group" && (
        <Text component="span" size="xs" c="dimmed" flex="none">
          {kindLabel}
        </Text>
      )}
      <span className={classes.marks} aria-hidden>
        {hasIssues && <IoAlertCircle size={16} color="var(--cf-error)" title="Has a problem" />}
        {isHidden && <IoEyeOffOutline size={14} title="Hidden" />}
        {hasSkipLogic && <IoGitBranchOutline size={14} title="Has skip logic" />}
        {isRequired && <IoMedical size="0.65em" color="var(--cf-brand)" title="Required" />}
        {isExpanded !== undefined && (
          <span
            className={classes.chevron}
            title={isExpanded ? "Collapse" : "Expand"}
            onClick={toggleExpansion}
          >
            <IoChevronDown size={16} />
          </span>
        )}
      </span>
    </Box>
  );
}

export const MemoizedOutlineRow = memo(OutlineRow);
