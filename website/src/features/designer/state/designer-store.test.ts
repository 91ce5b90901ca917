import { expect, test } from "vitest";
import { buildIndentedSurvey } from "~/test/indented-survey";
import { updateQuestion } from "../edits/question-edits";
import { deleteQuestion } from "../edits/structure-edits";
import { createDesignerStore } from "./designer-store";

const SURVEY = buildIndentedSurvey(["a", "site:group", "  b"]);

function createFixture() {
  const store = createDesignerStore(SURVEY);
  return { ...store.getState(), getState: store.getState };
}

test("undoes consecutive edits with one coalescing key together", () => {
  const { applyEdit, undoEdit, getState } = createFixture();
  applyEdit({ ...SURVEY, title: "O" }, { coalescingKey: "title" });
  applyEdit({ ...SURVEY, title: "Oaks" }, { coalescingKey: "title" });

  undoEdit();

  expect(getState().definition).toBe(SURVEY);
});

test("undoes edits without a coalescing key one at a time", () => {
  const { applyEdit, undoEdit, getState } = createFixture();
  applyEdit({ ...SURVEY, title: "Elms" });
  applyEdit({ ...SURVEY, title: "Oaks" });

  undoEdit();

  expect(getState().definition.title).toBe("Elms");
});

test("undo selects and reveals the question that was deleted", () => {
  const { applyEdit, undoEdit, setSelection, setCollapsed, getState } = createFixture();
  setSelection({ kind: "question", id: "b" });
  applyEdit(deleteQuestion(SURVEY, "b"));
  setCollapsed("site", true);

  undoEdit();

  expect(getState()).toMatchObject({ selection: { id: "b" }, collapsedIds: new Set() });
});

test("a new edit discards what could be redone", () => {
  const { applyEdit, undoEdit, redoEdit, getState } = createFixture();
  applyEdit({ ...SURVEY, title: "Elms" });
  undoEdit();
  applyEdit({ ...SURVEY, title: "Oaks" });

  redoEdit();

  expect(getState().definition.title).toBe("Oaks");
});

test("undo keeps a change that another admin made after the edit", () => {
  const { applyEdit, undoEdit, replaceDefinition, getState } = createFixture();
  applyEdit({ ...SURVEY, title: "Oaks" });
  replaceDefinition(updateQuestion(getState().definition, "a", { required: true }));

  undoEdit();

  expect(getState().definition).toEqual(updateQuestion(SURVEY, "a", { required: true }));
});
