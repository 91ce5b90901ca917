import { expect, test } from "vitest";
import { createSearchIndex } from "../src/index.ts";

const findTrees = createSearchIndex(["Árbol de Judas", "English oak", "Holm oak", ""], String);
const findVillages = createSearchIndex(
  Array.from({ length: 2500 }, (_, index) => index),
  (index) => `Village ${index}.`,
);

test.each([
  ["ARBOL", ["Árbol de Judas"]],
  ["oak eng", ["English oak"]],
  ["judas english", []],
  ["  ", ["Árbol de Judas", "English oak", "Holm oak", ""]],
])("the query %j matches %j", (query, expectedItems) => {
  expect(findTrees(query, 10)).toEqual(expectedItems);
});

test("finds matches on both sides of a chunk boundary", () => {
  expect(findVillages("000.", 10)).toEqual([1000, 2000]);
});

test("returns at most the limit, in the original order", () => {
  expect(findVillages("99", 3)).toEqual([99, 199, 299]);
});

test("finds an Arabic name that is typed without its hamza", () => {
  expect(createSearchIndex(["أبو كمال"], String)("ابو", 10)).toEqual(["أبو كمال"]);
});
