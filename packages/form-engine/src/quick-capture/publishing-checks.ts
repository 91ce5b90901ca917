import type { Geopoint } from "../answers/schema.ts";
import type { DefinitionIssue } from "../definition/issue.ts";
import { MAX_QUICK_CAPTURE_CHOICE_COUNT } from "../limits.ts";
import { createFormState } from "../state/transitions.ts";
import type { FormContext } from "../state/types.ts";
import { listValidationErrors } from "../submission/validation.ts";
import type { CompiledSurvey } from "../survey/compiled-survey.ts";
import { listChoices } from "../view/choices.ts";
import { getQuestionState } from "../view/question-selectors.ts";
import { applyQuickCapture, findQuickCaptureName } from "./capture-state.ts";

const TRIAL_CONTEXT: FormContext = { now: "2030-06-15T12:00:00Z", username: "username", deviceId: "device" };
const TRIAL_GEOPOINT: Geopoint = { lat: 45, lon: 45, accuracyM: 5, source: "gps" };

function createSettingIssue(code: DefinitionIssue["code"], message: string): DefinitionIssue {
  return { code, field: "quickCaptureFieldId", message };
}

/**
 * Tries each button on a new response and reports the required questions that stay empty. Constraints are
 * left to the phone, because they can depend on the position and the time.
 */
export function listQuickCaptureIssues(survey: CompiledSurvey): DefinitionIssue[] {
  const name = findQuickCaptureName(survey);
  if (name === undefined) return [];
  const newState = createFormState(survey, undefined, TRIAL_CONTEXT);
  const choices = listChoices(survey, newState, { name });
  if (choices.length === 0 || !getQuestionState(newState, { name }).isRelevant) {
    const message = `quick capture question "${name}" is hidden or has no choices in a new response`;
    return [createSettingIssue("invalid_value", message)];
  }
  if (choices.length > MAX_QUICK_CAPTURE_CHOICE_COUNT) {
    const message = `quick capture question "${name}" has ${choices.length} choices, more than MAX_QUICK_CAPTURE_CHOICE_COUNT ${MAX_QUICK_CAPTURE_CHOICE_COUNT}`;
    return [createSettingIssue("limit_exceeded", message)];
  }

  const issuesByQuestionName = new Map<string, DefinitionIssue>();
  for (const { value } of choices) {
    const state = applyQuickCapture(survey, newState, value, TRIAL_GEOPOINT);
    for (const { code, path } of listValidationErrors(survey, state)) {
      if (code !== "required" || issuesByQuestionName.has(path.name)) continue;
      issuesByQuestionName.set(path.name, {
        code: "quick_capture_unfillable",
        questionName: path.name,
        field: "required",
        message: `question "${path.name}" is required, but a quick capture of "${value}" leaves it empty; make it optional or give it a defaultValue`,
      });
    }
  }
  return [...issuesByQuestionName.values()];
}
