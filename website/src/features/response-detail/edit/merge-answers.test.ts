import type { Answers } from "@cairnfield/form-engine";
import { expect, test } from "vitest";
import { mergeAnswers } from "./merge-answers";

function buildStems(answersByRowId: Record<string, Answers>): Answers {
  return { stems: Object.entries(answersByRowId).map(([id, answers]) => ({ id, answers })) };
}

test("keeps each side's change to a different answer", () => {
  expect(mergeAnswers({ age: 1, tag: "A" }, { age: 2, tag: "A" }, { age: 1, tag: "B" })).toEqual({
    age: 2,
    tag: "B",
  });
});

test("prefers the local change to the same answer", () => {
  expect(mergeAnswers({ hazards: ["wires"] }, { hazards: ["wasps"] }, { hazards: ["traffic"] })).toEqual({
    hazards: ["wasps"],
  });
});

test("keeps an answer cleared by either side cleared", () => {
  expect(mergeAnswers({ age: 1, constructor: "A" }, { constructor: "A" }, { age: 1 })).toEqual({});
});

test("merges two changes to one repeat row", () => {
  const base = buildStems({ first: { diameter: 1, height: 1 } });
  const local = buildStems({ first: { diameter: 2, height: 1 } });
  const remote = buildStems({ first: { diameter: 1, height: 3 } });

  expect(mergeAnswers(base, local, remote)).toEqual(buildStems({ first: { diameter: 2, height: 3 } }));
});

test("keeps the rows that both sides added", () => {
  const merged = mergeAnswers({}, buildStems({ local: {} }), buildStems({ remote: {} }));

  expect(merged).toEqual(buildStems({ remote: {}, local: {} }));
});

test("drops the rows that either side removed", () => {
  const base = buildStems({ first: {}, second: {}, third: {} });

  const merged = mergeAnswers(
    base,
    buildStems({ second: {}, third: {} }),
    buildStems({ first: {}, third: {} }),
  );

  expect(merged).toEqual(buildStems({ third: {} }));
});

test("keeps a locally changed row that the remote edit removed", () => {
  const local = buildStems({ first: { diameter: 2 } });

  expect(mergeAnswers(buildStems({ first: { diameter: 1 } }), local, {})).toEqual(local);
});
