import { expect, test } from "vitest";

import { findChoice, listChoices } from "../src/index.ts";
import { buildCalculate, buildCascade, buildChoice, buildList, buildQuestion } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

test.each([
  ["district = ${district}", ["harbour", "central"]],
  ["${district} = district and name != 'central'", ["harbour"]],
  ["district = current()/../district", ["harbour", "central"]],
  ["district = ${district} or name = 'marsh'", ["harbour", "central", "marsh"]],
  ["district = ${district} and false() or name = 'marsh'", ["marsh"]],
  ["not(district = ${district})", ["central", "marsh"]],
  ["code = ${number}", ["marsh"]],
])("filters choices by %s", (choiceFilter, expected) => {
  const form = new FormScenario([
    buildQuestion("district", "text"),
    buildQuestion("number", "integer"),
    buildQuestion("ward", "select_one", { choiceListId: "wards", choiceFilter }),
  ]);

  form.setAnswers({ district: "north", number: 4 });

  expect(form.listChoiceValues("ward")).toEqual(expected);
});

test("clears a selection that the filter removes", () => {
  const form = new FormScenario(buildCascade());
  form.setAnswers({ district: "north", ward: "harbour" });

  form.setAnswer("district", "south");

  expect(form.getDraft()).toEqual({ district: "south" });
});

test("clears a default that the filter removes", () => {
  const form = new FormScenario([
    buildQuestion("main", "select_one", {
      choiceListId: "species",
      choiceFilter: "name != 'oak'",
      defaultValue: "'oak'",
    }),
  ]);

  expect(form.getDraft()).toEqual({});
});

test("keeps the part of a multiple selection that still passes the filter", () => {
  const form = new FormScenario([
    buildQuestion("main", "select_one", { choiceListId: "species" }),
    buildQuestion("others", "select_multiple", { choiceListId: "species", choiceFilter: "name != ${main}" }),
  ]);
  form.setAnswer("others", ["oak", "elm"]);

  form.setAnswer("main", "oak");

  expect(form.getValue("others")).toEqual(["elm"]);
});

test("keeps a cascade's selections while it is hidden", () => {
  const form = new FormScenario([
    buildQuestion("status", "text"),
    ...buildCascade({ relevant: "${status} != 'closed'" }),
  ]);
  form.setAnswers({ district: "north", ward: "harbour", status: "closed" });

  form.setAnswer("status", "open");

  expect(form.getValue("ward")).toBe("harbour");
});

test("filters each repeat row by its own answers", () => {
  const form = new FormScenario([
    buildQuestion("visits", "repeat"),
    ...buildCascade({ parentRepeatId: "visits" }),
  ]);

  const rowIds = ["north", "south"].map((district) => form.addRow("visits", { district }));

  expect(rowIds.map((rowId) => form.listChoiceValues("ward", rowId))).toEqual([
    ["harbour", "central"],
    ["central", "marsh"],
  ]);
});

test("returns the identical list while the filter's inputs are unchanged", () => {
  const form = new FormScenario([...buildCascade(), buildQuestion("remarks", "text")]);
  form.setAnswer("district", "north");
  const expected = listChoices(form.survey, form.state, { name: "ward" });

  form.setAnswers({ ward: "harbour", remarks: "Flooded" });

  expect(listChoices(form.survey, form.state, { name: "ward" })).toBe(expected);
});

test("names the choice that passes the filter when two share a value", () => {
  const form = new FormScenario([
    buildCalculate("label", "jr:choice-name(${ward}, '${ward}')"),
    ...buildCascade(),
  ]);
  form.setAnswers({ district: "north", ward: "central" });

  form.setAnswer("district", "south");

  expect(form.getValue("label")).toBe("South Central");
});

test.each([
  ["marsh", { en: "Marsh" }],
  ["constructor", undefined],
])("finds the choice %s regardless of the filter", (value, expected) => {
  const { survey } = new FormScenario(buildCascade());

  expect(findChoice(survey, "ward", value)?.labels).toEqual(expected);
});

test("accepts 400 rows of a cascade whose choice value repeats 10,000 times", () => {
  const items = buildList(10_000, (index) => buildChoice("1", "First", { village: `village${index}` }));
  const questions = [
    buildQuestion("village", "text", { defaultValue: "'village9999'" }),
    buildQuestion("visits", "repeat", { repeatCount: "400" }),
    buildQuestion("household", "select_one", {
      parentRepeatId: "visits",
      choiceListId: "households",
      choiceFilter: "village = ${village}",
      defaultValue: "'1'",
    }),
  ];

  const form = new FormScenario(questions, { choiceLists: [{ id: "households", items }] });

  expect(form.listErrors()).toEqual([]);
});
