import type { QuestionPath } from "../answers/validation-error.ts";
import { NO_ROW_IDS, resolvePath } from "../state/scopes.ts";
import type { FormState, QuestionState } from "../state/types.ts";

/** Returns the identical object while the question's state is unchanged. */
export function getQuestionState(state: FormState, path: QuestionPath): QuestionState {
  return resolvePath(state, path).instance.questionState;
}

/** The visible rows of the repeat at `path`. Returns the identical array while they are unchanged. */
export function listRepeatRowIds(state: FormState, path: QuestionPath): readonly string[] {
  return resolvePath(state, path).instance.visibleRowIds ?? NO_ROW_IDS;
}
