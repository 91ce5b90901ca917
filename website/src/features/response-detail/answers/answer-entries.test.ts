import type { Geopoint } from "@cairnfield/form-engine";
import { expect, test } from "vitest";
import { buildRecord } from "~/test/record-builder";
import { listAnswerEntries } from "./answer-entries";

const FIX: Geopoint = { lat: 52.73, lon: -4.08, accuracyM: 3, source: "gps" };

test("lists an unanswered question, but not a hidden one or a note", () => {
  const record = buildRecord(
    [
      { name: "intro", type: "note", labels: { en: "Welcome" } },
      { name: "age", type: "integer" },
      { name: "reason", type: "text", relevant: "${age} > 100" },
    ],
    {},
  );

  expect(listAnswerEntries(record)).toMatchObject([{ name: "age", kind: "text", text: "" }]);
});

test("lists a quick capture's fix that no question holds", () => {
  const record = buildRecord([{ name: "age", type: "integer" }], { geometry: FIX });

  expect(listAnswerEntries(record)).toMatchObject([{ label: "Location", geopoint: FIX }, { name: "age" }]);
});

test("lists an answered geopoint once", () => {
  const record = buildRecord([{ name: "site", type: "geopoint" }], { answers: { site: FIX }, geometry: FIX });

  expect(listAnswerEntries(record)).toMatchObject([{ name: "site", geopoint: FIX }]);
});
