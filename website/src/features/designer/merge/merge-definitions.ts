import { surveyDefinitionSchema, type Question, type SurveyDefinition } from "@cairnfield/form-engine";
import isEqual from "fast-deep-equal";
import { z } from "zod";
import { getOutline } from "../edits/outline";
import { alignNames, renameDuplicates } from "./align-names";
import { arrangeQuestions, listCommonPositions } from "./merge-outlines";
import { mergeValues, type ConflictResolver, type MergeSide, type Versions } from "./merge-values";

/** The path of the conflict in which both sides rearranged the questions. */
export const ARRANGEMENT_KEY = "arrangement";

const { questions: questionsSchema, choiceLists: choiceListsSchema } = surveyDefinitionSchema.shape;
const indexedDefinitionSchema = surveyDefinitionSchema.extend({
  questions: z.record(z.string(), questionsSchema.element),
  choiceLists: z.record(z.string(), choiceListsSchema.element),
});

type IndexedDefinition = z.infer<typeof indexedDefinitionSchema>;

/** The value as the server stores it, without undefined properties. */
export function normalizeJson(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value));
}

/** Keys questions and choice lists by id, and leaves out positions, which are merged separately. */
function indexDefinition(definition: SurveyDefinition): unknown {
  const emptyPosition = { order: 0, parentGroupId: undefined, parentRepeatId: undefined };
  return normalizeJson({
    ...definition,
    questions: Object.fromEntries(
      definition.questions.map((question) => [question.id, { ...question, ...emptyPosition }]),
    ),
    choiceLists: Object.fromEntries(definition.choiceLists.map((list) => [list.id, list])),
  });
}

function chooseArrangement(versions: Versions<SurveyDefinition>, resolve: ConflictResolver): MergeSide {
  const outlines = [versions.base, versions.local, versions.remote].map(getOutline);
  const [base, local, remote] = outlines.map((outline) => listCommonPositions(outline, outlines));
  if (isEqual(local, base) || isEqual(local, remote)) return "remote";
  return isEqual(remote, base) ? "local" : resolve({ path: [ARRANGEMENT_KEY], local, remote });
}

/** The questions that were deleted on one side only, where the other side's changes to their choices were kept. */
function listOwnersOfKeptLists(
  merged: IndexedDefinition,
  { local, remote }: Versions<SurveyDefinition>,
): Question[] {
  const unusedListIds = new Set<string | undefined>(Object.keys(merged.choiceLists));
  for (const { choiceListId } of Object.values(merged.questions)) unusedListIds.delete(choiceListId);
  const localListIds = new Set(local.choiceLists.map(({ id }) => id));
  const remoteListIds = new Set(remote.choiceLists.map(({ id }) => id));
  return [...local.questions, ...remote.questions].filter(
    ({ id, choiceListId = "" }) =>
      !Object.hasOwn(merged.questions, id) &&
      unusedListIds.has(choiceListId) &&
      localListIds.has(choiceListId) !== remoteListIds.has(choiceListId),
  );
}

/** Combines the changes that `local` and `remote` made to `base`. `resolve` decides each conflict. */
export function mergeDefinitions(
  versions: Versions<SurveyDefinition>,
  resolve: ConflictResolver,
): SurveyDefinition {
  const { base, local, remote } = alignNames(versions);
  const indexedVersions = {
    base: indexDefinition(base),
    local: indexDefinition(local),
    remote: indexDefinition(remote),
  };
  const merged = indexedDefinitionSchema.parse(mergeValues(indexedVersions, [], resolve));

  const [primary, secondary] =
    chooseArrangement(versions, resolve) === "local" ? [local, remote] : [remote, local];
  const questions = arrangeQuestions(
    [...Object.values(merged.questions), ...listOwnersOfKeptLists(merged, { base, local, remote })],
    getOutline(primary),
    getOutline(secondary),
  );

  // One side may have deleted a list along with a question, while the other side still uses it.
  const usedListIds = new Set(questions.map(({ choiceListId }) => choiceListId));
  const restoredLists = [...local.choiceLists, ...remote.choiceLists].filter(({ id }) => usedListIds.has(id));
  const listsById = {
    ...Object.fromEntries(restoredLists.map((list) => [list.id, list])),
    ...merged.choiceLists,
  };
  return renameDuplicates({ ...merged, questions, choiceLists: Object.values(listsById) });
}
