import { findQuestion, type Dataset } from "../datasets/dataset.ts";
import type { AnswerCondition, ResponseFilter } from "../datasets/schemas.ts";
import { formatTimestamp } from "./placeholders/text-formats.ts";

function describeAnswerCondition(dataset: Dataset, condition: AnswerCondition): string {
  const question = findQuestion(dataset, condition.questionName);
  const subject = `“${question?.label ?? condition.questionName}”`;
  const getLabel = (value: string | number): string =>
    question?.choices.find((choice) => choice.value === value)?.label ?? String(value);
  switch (condition.operator) {
    case "is_any_of":
      return `${subject} is ${condition.values.map(getLabel).join(" or ")}`;
    case "is_none_of":
      return `${subject} is not ${condition.values.map(getLabel).join(" or ")}`;
    case "at_least":
      return `${subject} is at least ${condition.value}`;
    case "at_most":
      return `${subject} is at most ${condition.value}`;
    case "contains":
      return `${subject} contains “${condition.value}”`;
    case "is_answered":
      return `${subject} is answered`;
    case "is_unanswered":
      return `${subject} is not answered`;
  }
}

function describeAuthors({ length }: unknown[]): string {
  return length === 1 ? "by one chosen author" : `by ${length} chosen authors`;
}

/** Tells a summary's reader which responses it covers. */
export function describeFilter(dataset: Dataset, filter: ResponseFilter, timeZone: string): string {
  const { dateField = "received", from, before, userIds, versions, search, hasMissingFiles } = filter;
  const phrases = [
    filter.isDeleted && "deleted",
    filter.responseIds && "chosen individually",
    from && `${dateField} from ${formatTimestamp(from, timeZone)}`,
    before && `${dateField} before ${formatTimestamp(before, timeZone)}`,
    userIds && describeAuthors(userIds),
    versions && `version ${versions.join(" or ")}`,
    ...(filter.answers ?? []).map((condition) => describeAnswerCondition(dataset, condition)),
    search && `containing “${search}”`,
    filter.area && "in a chosen area",
    hasMissingFiles !== undefined && (hasMissingFiles ? "with missing files" : "with no missing files"),
  ].filter(Boolean);
  return phrases.length === 0 ? "All responses" : `Only responses: ${phrases.join("; ")}`;
}
