import { expect, test } from "vitest";
import { DEFAULT_VALUE_FORMATS, parsePlainDefault } from "./default-values";

test.each([
  ["text", `"O'Neil"`, { kind: "literal", text: "O'Neil" }],
  ["decimal", "-2.5", { kind: "literal", text: "-2.5" }],
  ["integer", "'5'", { kind: "literal", text: "5" }],
  ["date", "'2026-03-01'", { kind: "literal", text: "2026-03-01" }],
  ["date", "today()", { kind: "clock" }],
  ["datetime", " now( ) ", { kind: "clock" }],
  ["date", "today() + 7", undefined],
  ["integer", "'many'", undefined],
  ["text", "${site}", undefined],
])("reads the %s default %s as %j", (type, source, expectedValue) => {
  expect(parsePlainDefault(source, DEFAULT_VALUE_FORMATS[type])).toEqual(expectedValue);
});
