import * as fc from "fast-check";
import { expect, test } from "vitest";

import { validateSubmission, type FormState } from "../src/index.ts";
import { copyThroughJson } from "./form-scenario.ts";
import { createEditedForm, editsArbitrary, listFilteredChoices } from "./random-edits.ts";

const PARAMETERS = { seed: 20260302, numRuns: 200 };

/** Reads the state itself: `listValidationErrors` also runs the server's check, and would hide a mismatch. */
function hasQuestionError({ scopes }: FormState): boolean {
  const instances = Object.values(scopes).flatMap((scope) => scope.instances);
  return instances.some(({ questionState }) => questionState.error !== undefined);
}

test("the state after any edits equals the state computed from its draft", () => {
  const property = fc.property(editsArbitrary, (edits) => {
    const form = createEditedForm(edits);
    const incrementalState = form.state;

    form.restoreDraft();

    expect(incrementalState).toEqual(form.state);
  });

  fc.assert(property, PARAMETERS);
});

test("the cached choices after any edits equal the choices computed from the draft", () => {
  const property = fc.property(editsArbitrary, (edits) => {
    const form = createEditedForm(edits);
    const cachedChoices = listFilteredChoices(form);

    form.restoreDraft();

    expect(cachedChoices).toEqual(listFilteredChoices(form));
  });

  fc.assert(property, PARAMETERS);
});

test("whatever the phone submits days after starting passes on the server with equal answers", () => {
  const property = fc.property(editsArbitrary, (edits) => {
    const form = createEditedForm(edits);
    form.setTime("2026-03-06T23:45:00.000-08:00");
    fc.pre(!hasQuestionError(form.state));
    const answers = form.getSubmission();

    const result = validateSubmission(form.survey, copyThroughJson(answers), form.state.context);

    expect(result).toEqual({ answers, errors: [] });
  });

  fc.assert(property, PARAMETERS);
});
