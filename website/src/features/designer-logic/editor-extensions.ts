import { findTokenAt, listTokens } from "@cairnfield/form-engine/authoring";
import { standardKeymap } from "@codemirror/commands";
import type { Extension } from "@codemirror/state";
import { Decoration, EditorView, keymap } from "@codemirror/view";
import classes from "./expression.module.css";

const EDITOR_THEME = EditorView.theme({
  "&": { fontSize: "0.8125rem" },
  "&.cm-focused": { outline: "none" },
  ".cm-scroller": {
    fontFamily: "var(--mantine-font-family-monospace)",
    lineHeight: "1.25rem",
    maxHeight: "15rem",
  },
  "& .cm-content": { padding: "0.4375rem 0", caretColor: "var(--cf-text)" },
  ".cm-line": { padding: "0 12px" },
  ".cm-placeholder": { color: "var(--cf-secondary-text)" },
  "& .cm-tooltip.cm-tooltip-autocomplete": {
    padding: "4px",
    border: "1px solid var(--cf-control-border)",
    borderRadius: "var(--mantine-radius-md)",
    background: "var(--cf-background)",
    boxShadow: "var(--mantine-shadow-md)",
    "& > ul": { fontFamily: "inherit", maxHeight: "min(15.5rem, 40vh)", maxWidth: "min(22.5rem, 90vw)" },
    "& > ul > li": { padding: "6px 10px", borderRadius: "var(--mantine-radius-sm)", lineHeight: "1.4" },
    "& > ul > li[aria-selected]": { background: "var(--cf-primary-container)", color: "var(--cf-primary)" },
  },
  ".cm-completionLabel": { fontFamily: "var(--mantine-font-family-monospace)" },
  ".cm-completionDetail": {
    display: "block",
    margin: "0",
    overflow: "hidden",
    textOverflow: "ellipsis",
    color: "var(--cf-secondary-text)",
    fontSize: "0.75rem",
    fontStyle: "normal",
  },
});

const SYNTAX_COLORS = EditorView.decorations.compute(["doc"], ({ doc }) =>
  Decoration.set(
    listTokens(doc.toString()).map(({ kind, from, to }) =>
      Decoration.mark({ class: classes[kind] }).range(from, to),
    ),
  ),
);

/** The page keeps the only undo history, so the editor has none and the browser's is turned off. */
const NATIVE_HISTORY_BLOCKER = EditorView.domEventHandlers({
  beforeinput: ({ inputType }) => inputType.startsWith("history"),
});

export const BASE_EXTENSIONS: Extension = [
  EDITOR_THEME,
  SYNTAX_COLORS,
  NATIVE_HISTORY_BLOCKER,
  EditorView.lineWrapping,
  keymap.of([{ key: "Enter", run: () => true }, ...standardKeymap]),
];

export function createIssueUnderlines(positions: readonly number[]): Extension {
  return EditorView.decorations.compute(["doc"], ({ doc }) => {
    const tokens = listTokens(doc.toString());
    const invalidTokens = positions.flatMap((position) => findTokenAt(tokens, position) ?? []);
    const underline = Decoration.mark({ class: classes.invalid });
    return Decoration.set(
      invalidTokens.map(({ from, to }) => underline.range(from, to)),
      true,
    );
  });
}
