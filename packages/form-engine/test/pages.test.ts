import { expect, test } from "vitest";

import { listEnclosingGroups, listPages, listRowQuestionPaths } from "../src/index.ts";
import { buildCalculate, buildQuestion } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

function createSiteForm(): FormScenario {
  return new FormScenario([
    buildQuestion("status", "text"),
    buildQuestion("details", "group", { appearance: "field-list" }),
    buildQuestion("remarks", "text", { parentGroupId: "details", relevant: "${status} = 'open'" }),
  ]);
}

test("gives each question of a plain group its own page, sorted by order", () => {
  const form = new FormScenario([
    buildQuestion("third", "text", { order: 2 }),
    buildQuestion("second", "text", { parentGroupId: "section", order: 9 }),
    buildQuestion("first", "note", { parentGroupId: "section", order: 8 }),
    buildQuestion("section", "group", { order: 1 }),
  ]);

  expect(form.listPageNames()).toEqual(["first", "second", "third"]);
});

test("puts a field-list group on one page, with a repeat as one question", () => {
  const { survey, state } = new FormScenario([
    buildQuestion("site", "group", { appearance: "compact field-list" }),
    buildQuestion("address", "group", { parentGroupId: "site", appearance: "field-list" }),
    buildQuestion("street", "text", { parentGroupId: "address" }),
    buildQuestion("trees", "repeat", { parentGroupId: "site" }),
    buildQuestion("height", "decimal", { parentGroupId: "site", parentRepeatId: "trees" }),
  ]);

  expect(listPages(survey, state)).toEqual([
    { name: "site", groupPath: { name: "site" }, questionPaths: [{ name: "street" }, { name: "trees" }] },
  ]);
});

test("displays a calculate only when it has a label", () => {
  const form = new FormScenario([
    buildCalculate("area", "1"),
    buildCalculate("internal", "2", { labels: { en: "" } }),
  ]);

  expect(form.listPageNames()).toEqual(["area"]);
});

test("leaves out a page until one of its questions is visible", () => {
  const form = createSiteForm();
  const initialNames = form.listPageNames();

  form.setAnswer("status", "open");

  expect(initialNames).toEqual(["status"]);
  expect(form.listPageNames()).toEqual(["status", "details"]);
});

test("returns the identical pages while no relevance changes", () => {
  const form = createSiteForm();
  const expected = listPages(form.survey, form.state);

  form.setAnswer("status", "ope");

  expect(listPages(form.survey, form.state)).toBe(expected);
});

test("lists the displayed questions of a row", () => {
  const form = new FormScenario([
    buildQuestion("trees", "repeat"),
    buildQuestion("size", "group", { parentRepeatId: "trees" }),
    buildQuestion("height", "decimal", { parentRepeatId: "trees", parentGroupId: "size" }),
    buildQuestion("hazard", "text", { parentRepeatId: "trees", relevant: "${height} > 20" }),
  ]);

  const rowId = form.addRow("trees", { height: 5 });

  expect(listRowQuestionPaths(form.survey, form.state, rowId)).toEqual([{ name: "height", rowId }]);
});

test("lists the groups around a question up to its repeat, outermost first", () => {
  const { survey } = new FormScenario([
    buildQuestion("site", "group"),
    buildQuestion("trees", "repeat", { parentGroupId: "site" }),
    buildQuestion("health", "group", { parentRepeatId: "trees" }),
    buildQuestion("crown", "group", { parentRepeatId: "trees", parentGroupId: "health" }),
    buildQuestion("dieback", "text", { parentRepeatId: "trees", parentGroupId: "crown" }),
  ]);

  expect(listEnclosingGroups(survey, "dieback").map(({ name }) => name)).toEqual(["health", "crown"]);
});

test("gives no page to a note that has neither label nor hint", () => {
  const form = new FormScenario([
    buildQuestion("picture", "note", { labels: {} }),
    buildQuestion("advice", "note", { labels: {}, hints: { en: "Wear gloves" } }),
  ]);

  expect(form.listPageNames()).toEqual(["advice"]);
});
