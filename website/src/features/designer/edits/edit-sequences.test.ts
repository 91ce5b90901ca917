import { surveyDefinitionSchema, validateDefinition, type SurveyDefinition } from "@cairnfield/form-engine";
import fc from "fast-check";
import { v4 as createUuid } from "uuid";
import { expect, test, vi } from "vitest";
import { buildIndentedSurvey, listIndentedNames } from "~/test/indented-survey";
import { mergeDefinitions } from "../merge/merge-definitions";
import { QUESTION_KINDS } from "../question-text";
import { duplicateQuestion } from "./duplicate-question";
import { getOutline, linkQuestions } from "./outline";
import {
  findMovePlacement,
  getInsertionPlacement,
  getPlacementBefore,
  getPlacementInside,
} from "./placement";
import { changeQuestionKind, setLabels } from "./question-edits";
import { addQuestion, deleteQuestion, moveQuestion } from "./structure-edits";

const PARAMETERS = { seed: 20270110, numRuns: 300, endOnFailure: true };
const SURVEY = buildIndentedSurvey([
  "a:select_one",
  "site:group",
  "  b",
  "  trees:repeat",
  "    c",
  "z:range",
]);

vi.setConfig({ testTimeout: 60_000 });

const EDITS_BY_ACTION = {
  addQuestion: (survey, { node, kind }) =>
    addQuestion(survey, { id: createUuid(), kind, placement: getInsertionPlacement(node, kind) }),
  deleteQuestion: (survey, { id }) => deleteQuestion(survey, id),
  duplicateQuestion: (survey, { id }) => duplicateQuestion(survey, id, createUuid()),
  changeKind: (survey, { id, kind }) => changeQuestionKind(survey, id, kind),
  setLabel: (survey, { id, label }) => setLabels(survey, id, { en: label }, new Set()),
  dropBefore: (survey, { id, target }) => moveQuestion(survey, id, getPlacementBefore(target)),
  dropInside: (survey, { id, target }) => moveQuestion(survey, id, getPlacementInside(target)),
  moveByStep: (survey, { id, node, direction }) =>
    moveQuestion(survey, id, findMovePlacement(node, direction) ?? getPlacementBefore(node)),
};

const editsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(EDITS_BY_ACTION)),
    nodeIndex: fc.nat(),
    targetIndex: fc.nat(),
    kind: fc.oneof(
      fc.constantFrom(...Object.keys(QUESTION_KINDS)),
      fc.constantFrom("group", "page", "repeat"),
    ),
    direction: fc.constantFrom("up", "down", "in", "out"),
    label: fc.oneof(fc.constantFrom("Age", "b", ""), fc.string({ unit: "grapheme" })),
  }),
  { maxLength: 40, size: "max" },
);

function applyEdits(edits): SurveyDefinition {
  return edits.reduce((survey, edit) => {
    const { nodes } = getOutline(survey);
    const node = nodes[edit.nodeIndex % nodes.length];
    const target = nodes[edit.targetIndex % nodes.length];
    return EDITS_BY_ACTION[node ? edit.action : "addQuestion"](survey, {
      ...edit,
      node,
      target,
      id: node?.question.id,
    });
  }, SURVEY);
}

/** Omits `missing_value` issues, such as those of empty choice lists and calculations. */
function listStructuralIssues(survey: SurveyDefinition) {
  return validateDefinition(surveyDefinitionSchema.parse(survey)).filter(
    ({ code }) => code !== "missing_value",
  );
}

test("any sequence of edits keeps the structure valid", () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const survey = applyEdits(edits);

      expect(listStructuralIssues(survey)).toEqual([]);
      expect(linkQuestions(getOutline(survey).nodes)).toEqual(survey.questions);
    }),
    PARAMETERS,
  );
});

test("merging any two sequences of edits keeps names unique and parents valid", () => {
  fc.assert(
    fc.property(
      editsArbitrary,
      editsArbitrary,
      fc.constantFrom("local", "remote"),
      (localEdits, remoteEdits, side) => {
        const versions = { base: SURVEY, local: applyEdits(localEdits), remote: applyEdits(remoteEdits) };

        expect(listStructuralIssues(mergeDefinitions(versions, () => side))).toEqual([]);
      },
    ),
    PARAMETERS,
  );
});

test.each(["local", "remote"])("merging edits that only the %s side made gives that side", (side) => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const editedSurvey = applyEdits(edits);
      const versions = { base: SURVEY, local: SURVEY, remote: SURVEY, [side]: editedSurvey };

      const mergedSurvey = mergeDefinitions(versions, () => expect.unreachable());

      expect(listIndentedNames(mergedSurvey)).toEqual(listIndentedNames(editedSurvey));
      expect(mergedSurvey.questions).toEqual(editedSurvey.questions);
    }),
    PARAMETERS,
  );
});
