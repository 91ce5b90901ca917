import type { Question, SurveyDefinition } from "@cairnfield/form-engine";
import { upperFirst } from "@mantine/hooks";
import { describeError } from "~/api/error-text";
import { findProblemDetail, findRefusal } from "~/api/refusal-text";
import type { XlsformConversion } from "~/api/xlsforms";
import { countQuestions } from "~/features/designer/edits/question-kinds";
import { formatCount } from "~/text/quantities";

/** `partial` leaves out what the errors name, and `none` is for a conversion that has no question. */
export type ImportOffer = { kind: "complete" } | { kind: "partial"; label: string } | { kind: "none" };

function describeOmission(
  { omittedQuestionNames, missingFileNames }: XlsformConversion,
  errorCount: number,
): string {
  const omittedCount = omittedQuestionNames.length;
  if (omittedCount === 0) return "the faulty parts";
  if (errorCount > omittedCount) return `${formatCount(omittedCount, "question")} and other faulty parts`;
  // A question that lacks its file is supported.
  const noun = missingFileNames.length > 0 ? "affected question" : "unsupported question";
  return `the ${omittedCount === 1 ? noun : formatCount(omittedCount, noun)}`;
}

export function getImportOffer(conversion: XlsformConversion): ImportOffer {
  if (countQuestions(conversion.definition) === 0) return { kind: "none" };
  const errorCount = conversion.issues.filter(({ severity }) => severity === "error").length;
  if (errorCount === 0) return { kind: "complete" };
  return { kind: "partial", label: `Import without ${describeOmission(conversion, errorCount)}` };
}

/** Such as "12 questions · 2 languages · 3 choice lists". */
export function describeContents(definition: SurveyDefinition): string {
  const { languages, choiceLists, dataTables = [] } = definition;
  const parts = [
    formatCount(countQuestions(definition), "question"),
    formatCount(languages.length, "language"),
  ];
  if (choiceLists.length > 0) parts.push(formatCount(choiceLists.length, "choice list"));
  if (dataTables.length > 0) parts.push(formatCount(dataTables.length, "data table"));
  return parts.join(" · ");
}

/** Such as "5 questions and 2 groups". A repeat counts as a group. */
export function describeQuestions(questions: Question[]): string {
  const questionCount = countQuestions({ questions });
  const groupCount = questions.length - questionCount;
  if (groupCount === 0) return formatCount(questionCount, "question");
  if (questionCount === 0) return formatCount(groupCount, "group");
  return `${formatCount(questionCount, "question")} and ${formatCount(groupCount, "group")}`;
}

/** The server words an `invalid_file` detail for the form's author, as it does the conversion's issues. */
export function describeConversionError(error: unknown): string {
  const refusal = findRefusal(error);
  if (refusal?.reason === "count_limit")
    return `A form can have at most ${refusal.maxCount} files. Remove some.`;
  return describeError(error, {
    invalid_file: `${upperFirst(findProblemDetail(error) ?? "")}.`,
    payload_too_large: "Together, the files are larger than the limit of 50 MB.",
  });
}

export function describeDownloadError(error: unknown): string {
  const detail = findProblemDetail(error);
  const reason = describeError(error, {
    invalid_request: `A workbook cannot hold this survey: ${detail ?? ""}.`,
  });
  return `The XLSForm was not downloaded. ${reason}`;
}
