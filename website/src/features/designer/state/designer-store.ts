import type { DefinitionIssue, SurveyDefinition } from "@cairnfield/form-engine";
import { createStore, type StoreApi } from "zustand";
import { getOutline, listAncestors } from "../edits/outline";
import { mergeDefinitions } from "../merge/merge-definitions";

const MAX_HISTORY_LENGTH = 200;
const COALESCING_WINDOW_MS = 5000;

export type Selection = { kind: "question"; id: string } | { kind: "settings" } | { kind: "none" };

/** The pane that a narrow window shows. */
export type Pane = "outline" | "editor" | "preview";

interface Snapshot {
  definition: SurveyDefinition;
  selection: Selection;
}

interface HistoryEntry {
  before: Snapshot;
  after: Snapshot;
  coalescingKey: unknown;
  timestampMs: number;
}

interface EditOptions {
  selection?: Selection;
  /** Consecutive edits with the same key, such as the keystrokes in one field, are undone together. */
  coalescingKey?: unknown;
}

export interface DesignerState extends Snapshot {
  undoStack: HistoryEntry[];
  redoStack: HistoryEntry[];
  collapsedIds: ReadonlySet<string>;
  pane: Pane;
  /** The editor focuses this field and then clears it. */
  focusField: DefinitionIssue["field"] | undefined;
  /** For the screen reader's live region. */
  announcement: string;

  applyEdit: (definition: SurveyDefinition, options?: EditOptions) => void;
  /** Takes in another admin's changes, which are not undoable. */
  replaceDefinition: (definition: SurveyDefinition) => void;
  undoEdit: () => void;
  redoEdit: () => void;
  setSelection: (selection: Selection) => void;
  /** Selects, shows the editor pane and optionally focuses a field. */
  openEditor: (selection: Selection, focusField?: DefinitionIssue["field"]) => void;
  setCollapsed: (id: string, isCollapsed: boolean) => void;
}

export type DesignerStore = StoreApi<DesignerState>;

export function getSelectedId({ selection }: Pick<DesignerState, "selection">): string | undefined {
  return selection.kind === "question" ? selection.id : undefined;
}

/** Falls back to the first question when the selected one does not exist. */
function resolveSelection({ definition, selection }: Snapshot): Selection {
  if (selection.kind === "settings") return selection;
  if (definition.questions.some(({ id }) => id === getSelectedId({ selection }))) return selection;
  const [firstNode] = getOutline(definition).nodes;
  return firstNode ? { kind: "question", id: firstNode.question.id } : { kind: "none" };
}

/** The state for `snapshot`, with the selected question's ancestors expanded. */
function showSnapshot(state: DesignerState, snapshot: Snapshot): Partial<DesignerState> {
  const { definition } = snapshot;
  const selection = resolveSelection(snapshot);
  if (state.collapsedIds.size === 0) return { definition, selection };
  const node = getOutline(definition).nodesById.get(getSelectedId({ selection }) ?? "");
  const collapsedIds = new Set(state.collapsedIds);
  for (const ancestor of node ? listAncestors(node) : []) collapsedIds.delete(ancestor.question.id);
  return { definition, selection, collapsedIds };
}

/** Applies the step from `source` to `target`, and keeps whatever another admin has changed since. */
function replayStep(current: SurveyDefinition, source: Snapshot, target: Snapshot): Snapshot {
  if (current === source.definition) return target;
  const versions = { base: source.definition, local: target.definition, remote: current };
  return { selection: target.selection, definition: mergeDefinitions(versions, () => "remote") };
}

function recordEdit(state: DesignerState, after: Snapshot, coalescingKey: unknown): HistoryEntry[] {
  const { undoStack, redoStack, definition, selection } = state;
  const timestampMs = Date.now();
  const lastEntry = undoStack.at(-1);
  const isContinuation =
    coalescingKey !== undefined &&
    lastEntry?.coalescingKey === coalescingKey &&
    lastEntry.after.definition === definition &&
    redoStack.length === 0 &&
    timestampMs - lastEntry.timestampMs < COALESCING_WINDOW_MS;
  if (isContinuation) return undoStack.with(-1, { ...lastEntry, after, timestampMs });
  const entry = { before: { definition, selection }, after, coalescingKey, timestampMs };
  return [...undoStack, entry].slice(-MAX_HISTORY_LENGTH);
}

export function createDesignerStore(initialDefinition: SurveyDefinition): DesignerStore {
  return createStore<DesignerState>((set, get) => ({
    definition: initialDefinition,
    selection: resolveSelection({ definition: initialDefinition, selection: { kind: "none" } }),
    undoStack: [],
    redoStack: [],
    collapsedIds: new Set(),
    pane: initialDefinition.questions.length === 0 ? "editor" : "outline",
    focusField: undefined,
    announcement: "",

    applyEdit: (definition, { selection = get().selection, coalescingKey } = {}) => {
      const state = get();
      if (definition === state.definition) return;
      const after = { definition, selection };
      set({
        ...showSnapshot(state, after),
        undoStack: recordEdit(state, after, coalescingKey),
        redoStack: [],
      });
    },
    replaceDefinition: (definition) =>
      set((state) => showSnapshot(state, { definition, selection: state.selection })),
    undoEdit: () => {
      const state = get();
      const entry = state.undoStack.at(-1);
      if (!entry) return;
      set({
        ...showSnapshot(state, replayStep(state.definition, entry.after, entry.before)),
        undoStack: state.undoStack.slice(0, -1),
        redoStack: [...state.redoStack, entry],
      });
    },
    redoEdit: () => {
      const state = get();
      const entry = state.redoStack.at(-1);
      if (!entry) return;
      set({
        ...showSnapshot(state, replayStep(state.definition, entry.before, entry.after)),
        undoStack: [...state.undoStack, entry],
        redoStack: state.redoStack.slice(0, -1),
      });
    },
    setSelection: (selection) =>
      set((state) => showSnapshot(state, { definition: state.definition, selection })),
    openEditor: (selection, focusField) => {
      get().setSelection(selection);
      set({ pane: "editor", focusField });
    },
    setCollapsed: (id, isCollapsed) => {
      const collapsedIds = new Set(get().collapsedIds);
      if (isCollapsed) collapsedIds.add(id);
      else collapsedIds.delete(id);
      set({ collapsedIds });
    },
  }));
}
