import {
  listAttachmentAnswers,
  type Answers,
  type AttachmentAnswer,
  type CompiledSurvey,
} from "@cairnfield/form-engine";

interface FileDescription {
  id: string;
  mime: string;
  sizeBytes: number;
  sha256: string;
}

/** Declares those of `files` that `answers` refers to. */
export function declareAttachments(
  survey: CompiledSurvey,
  answers: Answers,
  files: FileDescription[],
): (AttachmentAnswer & FileDescription)[] {
  const attachmentAnswers = listAttachmentAnswers(survey, answers);
  return files.flatMap(({ id, mime, sizeBytes, sha256 }) => {
    const answer = attachmentAnswers.find((candidate) => candidate.id === id);
    return answer ? [{ ...answer, mime, sizeBytes, sha256 }] : [];
  });
}

/** An earlier revision may have arrived although its reply did not, so the next one names them all. */
export function listBaseRevisionIds(earlier: {
  revisionId: string;
  baseRevisionIds?: string[] | null;
}): string[] {
  return [...(earlier.baseRevisionIds ?? []), earlier.revisionId];
}
