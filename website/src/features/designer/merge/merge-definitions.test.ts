import type { SurveyDefinition } from "@cairnfield/form-engine";
import { expect, test } from "vitest";
import { buildIndentedSurvey, listIndentedNames } from "~/test/indented-survey";
import { findQuestion, renameQuestion, updateQuestion } from "../edits/question-edits";
import { deleteQuestion } from "../edits/structure-edits";
import { mergeDefinitions } from "./merge-definitions";
import type { MergeSide } from "./merge-values";

const BASE = buildIndentedSurvey(["a", "site:group", "  b", "z"]);

function mergeEdits(
  local: SurveyDefinition,
  remote: SurveyDefinition,
  side: MergeSide = "remote",
  base = BASE,
) {
  const conflictPaths: string[] = [];
  const merged = mergeDefinitions({ base, local, remote }, ({ path }) => {
    conflictPaths.push(path.join("."));
    return side;
  });
  return { merged, conflictPaths };
}

test("keeps both sides' changes to different languages of one label", () => {
  const local = updateQuestion(BASE, "a", { labels: { en: "Age" } });
  const remote = updateQuestion(BASE, "a", { labels: { en: "a", es: "Edad" } });

  const { merged, conflictPaths } = mergeEdits(local, remote);

  expect(findQuestion(merged, "a").labels).toEqual({ en: "Age", es: "Edad" });
  expect(conflictPaths).toEqual([]);
});

test("keeps both sides' new questions where they were added", () => {
  const local = buildIndentedSurvey(["a", "site:group", "  b", "  local", "z"]);
  const remote = buildIndentedSurvey(["remote", "a", "site:group", "  b", "z"]);

  expect(listIndentedNames(mergeEdits(local, remote).merged)).toEqual([
    "remote",
    "a",
    "site",
    "  b",
    "  local",
    "z",
  ]);
});

test("keeps a local move and a remote addition", () => {
  const local = buildIndentedSurvey(["site:group", "  b", "  a", "z"]);
  const remote = buildIndentedSurvey(["a", "site:group", "  b", "z", "remote"]);

  expect(listIndentedNames(mergeEdits(local, remote).merged)).toEqual(["site", "  b", "  a", "z", "remote"]);
});

test("keeps a question that was added to a group which the other side deleted", () => {
  const local = buildIndentedSurvey(["a", "site:group", "  b", "  local", "z"]);

  expect(listIndentedNames(mergeEdits(local, deleteQuestion(BASE, "site")).merged)).toEqual([
    "a",
    "local",
    "z",
  ]);
});

test("renames the local question when both sides add the same name", () => {
  const local = buildIndentedSurvey(["local"], { local: { name: "age" } });
  const remote = buildIndentedSurvey(["remote"], { remote: { name: "age" } });

  expect(findQuestion(mergeEdits(local, remote).merged, "local").name).toBe("age_2");
});

test("applies a remote rename to a new local reference", () => {
  const local = updateQuestion(BASE, "z", { relevant: "${a} = 1" });

  expect(findQuestion(mergeEdits(local, renameQuestion(BASE, "a", "age")).merged, "z").relevant).toBe(
    "${age} = 1",
  );
});

test.each([
  {
    path: "questions.a.labels.en",
    local: updateQuestion(BASE, "a", { labels: { en: "Age" } }),
    remote: updateQuestion(BASE, "a", { labels: { en: "Years" } }),
  },
  {
    path: "questions.a",
    local: updateQuestion(BASE, "a", { required: true }),
    remote: deleteQuestion(BASE, "a"),
  },
  { path: "title", local: { ...BASE, title: "Oaks" }, remote: { ...BASE, title: "Elms" } },
  {
    path: "arrangement",
    local: buildIndentedSurvey(["z", "a", "site:group", "  b"]),
    remote: buildIndentedSurvey(["a", "b", "site:group", "z"]),
  },
])("lets the resolver decide a conflict at $path", ({ path, local, remote }) => {
  expect(mergeEdits(local, remote, "local")).toEqual({ merged: local, conflictPaths: [path] });
  expect(mergeEdits(local, remote, "remote")).toEqual({ merged: remote, conflictPaths: [path] });
});

test("restores the choices of a question that is kept against a deletion", () => {
  const base = buildIndentedSurvey(["kind:select_one", "z"]);
  const local = updateQuestion(base, "kind", { required: true });

  expect(mergeEdits(local, deleteQuestion(base, "kind"), "local", base).merged).toEqual(local);
});

test("restores the question of choices that are kept against a deletion", () => {
  const base = buildIndentedSurvey(["kind:select_one", "z"]);
  const local = { ...base, choiceLists: [{ id: "kind", items: [{ value: "oak", labels: { en: "Oak" } }] }] };

  expect(mergeEdits(local, deleteQuestion(base, "kind"), "local", base).merged).toEqual(local);
});
