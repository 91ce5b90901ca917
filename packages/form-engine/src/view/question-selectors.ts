import type { QuestionPath } from "../answers/question-path.ts";
import type { ValidationError } from "../answers/validation-error.ts";
import { NO_ROW_IDS, resolvePath } from "../state/scopes.ts";
import type { FormState, QuestionState } from "../state/types.ts";
import type { CompiledSurvey } from "../survey/compiled-survey.ts";
import { listRowQuestionPaths } from "./pages.ts";

/** Returns the identical object while the question's state is unchanged. */
export function getQuestionState(state: FormState, path: QuestionPath): QuestionState {
  return resolvePath(state, path).instance.questionState;
}

/** The visible rows of the repeat at `path`. Returns the identical array while they are unchanged. */
export function listRepeatRowIds(state: FormState, path: QuestionPath): readonly string[] {
  return resolvePath(state, path).instance.visibleRowIds ?? NO_ROW_IDS;
}

/** The errors of the questions at `paths` and of the displayed questions in their rows, in form order. */
export function listQuestionErrors(
  survey: CompiledSurvey,
  state: FormState,
  paths: readonly QuestionPath[],
): ValidationError[] {
  return paths.flatMap((path) => {
    const { error } = getQuestionState(state, path);
    const rowErrors = listRepeatRowIds(state, path).flatMap((rowId) =>
      listQuestionErrors(survey, state, listRowQuestionPaths(survey, state, rowId)),
    );
    return error ? [error, ...rowErrors] : rowErrors;
  });
}
