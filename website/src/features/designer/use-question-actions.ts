import { MAX_NESTING_DEPTH, MAX_QUESTION_COUNT, type SurveyDefinition } from "@cairnfield/form-engine";
import { notifications } from "@mantine/notifications";
import { v4 as createUuid } from "uuid";
import { showErrorToast } from "~/components/toasts";
import { showUndoToast } from "~/components/undo-toast";
import { formatCount, formatNumber } from "~/text/quantities";
import { duplicateQuestion } from "./edits/duplicate-question";
import { getOutline } from "./edits/outline";
import {
  findMovePlacement,
  getInsertionPlacement,
  type MoveDirection,
  type Placement,
} from "./edits/placement";
import type { QuestionKind } from "./edits/question-kinds";
import { addQuestion, deleteQuestion, moveQuestion } from "./edits/structure-edits";
import { TREE_ELEMENT_ID } from "./outline/outline-rows";
import { describeBrokenReferences, describePosition, getDisplayTitle } from "./question-text";
import { useDesignerStore } from "./state/designer-context";
import { getSelectedId, type DesignerStore, type Selection } from "./state/designer-store";
import { useDraftReview } from "./state/draft-review";

const LIMIT_TEXT = `A survey can have ${formatNumber(MAX_QUESTION_COUNT)} questions, in groups and repeats up to ${MAX_NESTING_DEPTH} deep.`;

interface QuestionActions {
  /** `placement` defaults to after the selection. */
  addQuestion: (kind: QuestionKind, placement?: Placement) => void;
  duplicateQuestion: (id: string) => void;
  deleteQuestion: (id: string) => void;
  moveQuestion: (id: string, placement: Placement) => void;
  stepQuestion: (id: string, direction: MoveDirection) => void;
}

/** The toast closes at the next edit, because its button would then undo that edit instead. */
function showDeletionToast(store: DesignerStore, text: string, hasWarning: boolean): void {
  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.undoStack !== previousState.undoStack) notifications.hide(toastId);
  });
  const toastId = showUndoToast({
    text,
    tone: hasWarning ? "warning" : "success",
    onUndo: store.getState().undoEdit,
    onClose: unsubscribe,
  });
}

function deleteQuestionAndNotify(store: DesignerStore, id: string): void {
  const { definition, applyEdit } = store.getState();
  const { nodes, nodesById } = getOutline(definition);
  const node = nodesById.get(id);
  if (!node) return;
  const adjacentNode = node.siblings[node.siblingIndex + 1] ?? nodes[node.index - 1];
  const selection: Selection = adjacentNode
    ? { kind: "question", id: adjacentNode.question.id }
    : { kind: "none" };
  const reducedDefinition = deleteQuestion(definition, id);
  applyEdit(reducedDefinition, { selection });
  // The delete button is unmounted with the question's editor.
  document.getElementById(TREE_ELEMENT_ID)?.focus();

  const title = getDisplayTitle(node.question, definition.defaultLang);
  const descendantCount = node.endIndex - node.index - 1;
  const contents = descendantCount > 0 ? `, with the ${formatCount(descendantCount, "question")} in it` : "";
  const warning = describeBrokenReferences(definition, reducedDefinition);
  showDeletionToast(store, `“${title}” was deleted${contents}. ${warning}`.trim(), warning !== "");
}

function moveQuestionAndAnnounce(store: DesignerStore, id: string, placement: Placement | undefined): void {
  const { definition, applyEdit } = store.getState();
  const movedDefinition = placement ? moveQuestion(definition, id, placement) : definition;
  applyEdit(movedDefinition, { selection: { kind: "question", id } });
  const outcome = movedDefinition === definition ? "Not moved. Still" : "Moved to";
  store.setState({ announcement: `${outcome} position ${describePosition(movedDefinition, id)}.` });
}

export function useQuestionActions(): QuestionActions {
  const store = useDesignerStore();
  const { publishedNames } = useDraftReview();

  function insertQuestion(createDefinition: (id: string) => SurveyDefinition): void {
    const { definition, applyEdit, openEditor } = store.getState();
    const id = createUuid();
    const extendedDefinition = createDefinition(id);
    if (extendedDefinition === definition) {
      showErrorToast(LIMIT_TEXT);
      return;
    }
    applyEdit(extendedDefinition, { selection: { kind: "question", id } });
    openEditor({ kind: "question", id }, "labels");
  }

  return {
    addQuestion: (kind, chosenPlacement) => {
      const state = store.getState();
      const selectedNode = getOutline(state.definition).nodesById.get(getSelectedId(state) ?? "");
      const placement = chosenPlacement ?? getInsertionPlacement(selectedNode, kind);
      insertQuestion((id) => addQuestion(state.definition, { id, kind, placement, publishedNames }));
    },
    duplicateQuestion: (id) =>
      insertQuestion((copyId) => duplicateQuestion(store.getState().definition, id, copyId, publishedNames)),
    deleteQuestion: (id) => deleteQuestionAndNotify(store, id),
    moveQuestion: (id, placement) => moveQuestionAndAnnounce(store, id, placement),
    stepQuestion: (id, direction) => {
      const node = getOutline(store.getState().definition).nodesById.get(id);
      moveQuestionAndAnnounce(store, id, node && findMovePlacement(node, direction));
    },
  };
}
