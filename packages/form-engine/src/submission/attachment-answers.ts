import { isRepeatRowArray } from "../answers/repeat-row.ts";
import type { Answers } from "../answers/schema.ts";
import { isAttachmentType, type AttachmentKind } from "../definition/question-types.ts";
import type { CompiledQuestion, CompiledSurvey } from "../survey/compiled-survey.ts";
import { getOwnValue } from "../utils/collections.ts";
import { isUuid } from "../utils/uuid.ts";

export interface AttachmentAnswer {
  id: string;
  questionName: string;
  kind: AttachmentKind;
}

/** The photo, audio and signature answers of a draft or a submission, in form order. */
export function listAttachmentAnswers(survey: CompiledSurvey, answers: Answers): AttachmentAnswer[] {
  return collectAttachmentAnswers(survey.rootQuestions, answers);
}

function collectAttachmentAnswers(
  questions: readonly CompiledQuestion[],
  answers: Answers,
): AttachmentAnswer[] {
  return questions.flatMap(({ name, definition: { type }, rowQuestions }) => {
    const value = getOwnValue(answers, name);
    if (isAttachmentType(type) && isUuid(value)) return [{ id: value, questionName: name, kind: type }];
    if (type !== "repeat" || !isRepeatRowArray(value)) return [];
    return value.flatMap((row) => collectAttachmentAnswers(rowQuestions, row.answers));
  });
}
