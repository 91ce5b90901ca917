import type { KeyboardEvent } from "react";
import type { OutlineNode } from "../edits/outline";
import type { MoveDirection } from "../edits/placement";
import { useDesignerStore } from "../state/designer-context";
import { getSelectedId } from "../state/designer-store";
import { useQuestionActions } from "../use-question-actions";

export const TREE_KEYBOARD_HELP =
  "Arrow keys choose a question, and Enter edits it. Hold Alt with the arrow keys to move it up, down, into or out of a group.";

const PAGE_ROW_COUNT = 15;
const MOVE_DIRECTIONS_BY_KEY: Partial<Record<string, MoveDirection>> = {
  ArrowUp: "up",
  ArrowDown: "down",
  ArrowRight: "in",
  ArrowLeft: "out",
};

/** The WAI-ARIA tree keys, and Alt with an arrow to move the selected question. */
export function useTreeKeyboard(rows: OutlineNode[]): (event: KeyboardEvent) => void {
  const store = useDesignerStore();
  const actions = useQuestionActions();

  function selectRow(rowIndex: number): void {
    const row = rows[Math.min(Math.max(rowIndex, 0), rows.length - 1)];
    if (row) store.getState().setSelection({ kind: "question", id: row.question.id });
  }

  function findCommand({ key, altKey }: KeyboardEvent): (() => void) | undefined {
    const state = store.getState();
    const rowIndex = rows.findIndex(({ question }) => question.id === getSelectedId(state));
    const row = rows[rowIndex];
    if (!row) return key.startsWith("Arrow") ? () => selectRow(0) : undefined;

    const { id } = row.question;
    const direction = MOVE_DIRECTIONS_BY_KEY[key];
    if (altKey) return direction && (() => actions.stepQuestion(id, direction));
    const isExpanded = rows[rowIndex + 1]?.parent === row;
    const commandsByKey: Partial<Record<string, () => void>> = {
      ArrowUp: () => selectRow(rowIndex - 1),
      ArrowDown: () => selectRow(rowIndex + 1),
      PageUp: () => selectRow(rowIndex - PAGE_ROW_COUNT),
      PageDown: () => selectRow(rowIndex + PAGE_ROW_COUNT),
      Home: () => selectRow(0),
      End: () => selectRow(rows.length - 1),
      ArrowRight: () => (isExpanded ? selectRow(rowIndex + 1) : state.setCollapsed(id, false)),
      ArrowLeft: () =>
        isExpanded ? state.setCollapsed(id, true) : selectRow(rows.indexOf(row.parent ?? row)),
      Enter: () => state.openEditor({ kind: "question", id }, "labels"),
      Delete: () => actions.deleteQuestion(id),
    };
    return commandsByKey[key];
  }

  return (event) => {
    const runCommand = event.ctrlKey || event.metaKey ? undefined : findCommand(event);
    if (!runCommand) return;
    event.preventDefault();
    runCommand();
  };
}
