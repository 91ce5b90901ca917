import { getAnswerText, type CompiledSurvey, type FormState } from "@cairnfield/form-engine";
import { getLabelsByValue } from "./choice-lists.ts";
import { restoreFormState, type StoredAnswers } from "./stored-answers.ts";

const LABEL_SEPARATOR = ", ";

/** Labels a response's choices as its own version did. */
export class ChoiceLabeler {
  private readonly statesByResponse = new WeakMap<StoredAnswers, FormState>();

  constructor(
    private readonly survey: CompiledSurvey,
    private readonly language: string,
  ) {}

  /** `repeatRowId` is the id in the answers, and is undefined outside a repeat. */
  getLabel(response: StoredAnswers, name: string, repeatRowId: string | undefined, values: string[]): string {
    const labelsByValue = getLabelsByValue(this.survey, name, this.language);
    const labels = values.flatMap((value) => labelsByValue.get(value) ?? value);
    if (labels.length === values.length) return labels.join(LABEL_SEPARATOR);
    // A cascade repeats one of the values, so only the response's other answers tell which label it has.
    return getAnswerText(this.survey, this.getState(response), { name, rowId: repeatRowId }, this.language);
  }

  private getState(response: StoredAnswers): FormState {
    const state = this.statesByResponse.get(response) ?? restoreFormState(this.survey, response);
    this.statesByResponse.set(response, state);
    return state;
  }
}
