import { isStringArray, parseAnswer } from "../answers/parse-answer.ts";
import { isRepeatRowArray } from "../answers/repeat-row.ts";
import type { Answers, AnswerValue } from "../answers/schema.ts";
import { areTypesInterchangeable, isSelectType } from "../definition/question-types.ts";
import {
  getCompiledQuestion,
  type CompiledQuestion,
  type CompiledSurvey,
} from "../survey/compiled-survey.ts";
import { findChoice } from "../survey/lookup-tables.ts";

interface CopiedAnswers {
  answers: Answers;
  /** False when something that the user entered has no place in the target. */
  isComplete: boolean;
}

/**
 * The submitted answers of one survey version that fit another: the question has the same name, the same
 * repeat and a compatible type, and a choice is still in its list. Calculations are left to be computed again.
 */
export function copyCompatibleAnswers(
  source: CompiledSurvey,
  target: CompiledSurvey,
  sourceAnswers: Answers,
): CopiedAnswers {
  let isComplete = true;

  function checkAnswer(question: CompiledQuestion, value: AnswerValue): boolean {
    const isValid =
      isSelectType(question.definition.type) && typeof value === "string"
        ? findChoice(target, question.name, value) !== undefined
        : parseAnswer(question.definition, value).errorCode === undefined;
    isComplete &&= isValid;
    return isValid;
  }

  function copyScope(scopeAnswers: Answers, repeatName?: string): Answers {
    const answers: Answers = {};
    for (const [name, value] of Object.entries(scopeAnswers)) {
      const { type } = getCompiledQuestion(source, name).definition;
      const question = target.questionsByName.get(name);
      if (type === "calculate") continue;
      if (
        !question ||
        question.repeats.at(-1)?.name !== repeatName ||
        !areTypesInterchangeable(type, question.definition.type)
      ) {
        isComplete = false;
      } else if (isRepeatRowArray(value)) {
        answers[name] = value.map((row) => ({ id: row.id, answers: copyScope(row.answers, name) }));
      } else if (isStringArray(value)) {
        answers[name] = value.filter((choiceValue) => checkAnswer(question, choiceValue));
      } else if (checkAnswer(question, value)) {
        answers[name] = value;
      }
    }
    return answers;
  }

  const answers = copyScope(sourceAnswers);
  return { answers, isComplete };
}
