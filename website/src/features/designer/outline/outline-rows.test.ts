import { expect, test } from "vitest";
import { buildIndentedSurvey, listIndentedNames } from "~/test/indented-survey";
import { getOutline } from "../edits/outline";
import { moveQuestion } from "../edits/structure-edits";
import {
  findDropTarget,
  INDENT_REM,
  listExpandedRows,
  listMatchingRows,
  ROW_HEIGHT_REM,
} from "./outline-rows";

const SURVEY = buildIndentedSurvey(["a", "site:group", "  b", "  c", "z"], { c: { labels: { es: "Copa" } } });
const OUTLINE = getOutline(SURVEY);

function findTarget(id: string, rowOffset: number, depthOffset = 0, collapsedIds: string[] = []) {
  const rows = listExpandedRows(OUTLINE, new Set(collapsedIds));
  const offset = { x: depthOffset * INDENT_REM, y: rowOffset * ROW_HEIGHT_REM };
  return findDropTarget(OUTLINE, rows, OUTLINE.nodesById.get(id), offset);
}

test("lists a match in any language with its ancestors", () => {
  expect(listMatchingRows(OUTLINE, " COPA").map(({ question }) => question.id)).toEqual(["site", "c"]);
});

test.each([
  { id: "z", rowOffset: -9, depthOffset: 0, expected: ["z", "a", "site", "  b", "  c"] },
  { id: "a", rowOffset: 1, depthOffset: 0, expected: ["site", "  b", "  c", "  a", "z"] },
  { id: "a", rowOffset: 2.5, depthOffset: 0, expected: ["site", "  b", "  a", "  c", "z"] },
  { id: "a", rowOffset: 3.5, depthOffset: 0, expected: ["site", "  b", "  c", "a", "z"] },
  { id: "a", rowOffset: 3.5, depthOffset: 1, expected: ["site", "  b", "  c", "  a", "z"] },
  { id: "c", rowOffset: 0, depthOffset: -1, expected: ["a", "site", "  b", "c", "z"] },
  { id: "site", rowOffset: 1.5, depthOffset: 2, expected: ["a", "site", "  b", "  c", "z"] },
  { id: "site", rowOffset: 9, depthOffset: 0, expected: ["a", "z", "site", "  b", "  c"] },
])("drops $id after $rowOffset rows and $depthOffset indents", ({ id, rowOffset, depthOffset, expected }) => {
  const { placement } = findTarget(id, rowOffset, depthOffset);

  expect(listIndentedNames(moveQuestion(SURVEY, id, placement))).toEqual(expected);
});

test("drops below a collapsed group after its hidden children", () => {
  const { placement } = findTarget("a", 1.5, 0, ["site"]);

  expect(listIndentedNames(moveQuestion(SURVEY, "a", placement))).toEqual(["site", "  b", "  c", "a", "z"]);
});
