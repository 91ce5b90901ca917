import {
  findFirstGeopoint,
  listAttachmentAnswers,
  validateSubmission,
  type AttachmentAnswer,
} from "@cairnfield/form-engine";
import type { Schemas } from "./messages";
import { FakeProblem } from "./problem";
import type { FakeSurvey } from "./survey";

type Declaration = Schemas["AttachmentDeclaration"];

export interface Revision extends Pick<
  Schemas["SurveyResponse"],
  "revisionId" | "surveyVersion" | "answers" | "geometry" | "deviceId" | "submittedAt"
> {
  attachments: Declaration[];
}

function assertDeclarationsAnswered(declarations: Declaration[], answers: AttachmentAnswer[]): void {
  if (new Set(declarations.map(({ id }) => id)).size < declarations.length) {
    throw new FakeProblem("invalid_attachments", "an id in attachments is declared more than once");
  }
  for (const { id, questionName, kind } of declarations) {
    const isAnswered = answers.some(
      (answer) => answer.id === id && answer.questionName === questionName && answer.kind === kind,
    );
    if (!isAnswered) throw new FakeProblem("invalid_attachments", `attachment ${id} matches no answer`);
  }
}

function selectDeclarations(declarations: Declaration[], answers: AttachmentAnswer[]): Declaration[] {
  return [...new Set(answers.map(({ id }) => id))].map((attachmentId) => {
    const declaration = declarations.find(({ id }) => id === attachmentId);
    if (declaration) return declaration;
    throw new FakeProblem("invalid_attachments", `attachment ${attachmentId} is not declared`);
  });
}

/** Returns what is stored of `submission`: hidden answers and their files are dropped. */
export function buildValidRevision(
  survey: FakeSurvey,
  submission: Schemas["ResponseSubmission"],
  author: Schemas["User"] | undefined,
): Revision {
  const { revisionId, surveyVersion, submittedAt, deviceId = null } = submission;
  const compiledSurvey = survey.findVersion(surveyVersion);
  if (!compiledSurvey) {
    throw new FakeProblem("survey_version_unknown", `surveyVersion ${surveyVersion} is not published`);
  }

  const context = { now: submittedAt, username: author?.email, deviceId: deviceId ?? undefined };
  const { answers, errors } = validateSubmission(compiledSurvey, submission.answers, context);
  if (errors.length > 0) throw new FakeProblem("invalid_answers", "the form engine refused answers", errors);

  assertDeclarationsAnswered(
    submission.attachments,
    listAttachmentAnswers(compiledSurvey, submission.answers),
  );
  const attachments = selectDeclarations(
    submission.attachments,
    listAttachmentAnswers(compiledSurvey, answers),
  );
  const geometry = submission.geometry ?? findFirstGeopoint(compiledSurvey, answers) ?? null;
  return { revisionId, surveyVersion, answers, attachments, geometry, deviceId, submittedAt };
}
