import { MAX_NESTING_DEPTH, type DefinitionIssue, type SurveyDefinition } from "@cairnfield/form-engine";
import { findTokenAt, listTokens } from "@cairnfield/form-engine/authoring";
import { createInvalidFileError } from "../../../imports/errors.ts";
import { quoteExcerpt, type CellLocation, type IssueLog } from "./issue-log.ts";
import { isRuleField, RULES, type QuestionDraft } from "./questions/question-draft.ts";
import type { Settings } from "./settings.ts";

const MAX_CYCLE_NAME_COUNT = 10;

/** A warning, because a response's name in lists is not collected data. */
export function reportResponseTitle(location: CellLocation, cause: string, log: IssueLog): void {
  log.addWarning(location, `The instance_name ${cause} A response is named by its first answer instead.`);
}

function describeCycle(message: string): string {
  const names = message.replace(/^.*?: /, "").split(" -> ");
  const listedNames =
    names.length > MAX_CYCLE_NAME_COUNT ? [...names.slice(0, MAX_CYCLE_NAME_COUNT), "…"] : names;
  return `depends on itself: ${listedNames.join(" → ")}.`;
}

/** Completes a sentence whose subject is the rule that has `source`. */
function describeRuleIssue({ code, field, message, position = 0 }: DefinitionIssue, source: string): string {
  const token = findTokenAt(listTokens(source), position);
  if (code === "cycle") return describeCycle(message);
  if (message.includes("unsupported Perl syntax"))
    return "has a regex() pattern with a lookahead or a similar (?…) group, which is not supported.";
  if (code === "unknown_name" && token?.kind === "reference")
    return `refers to ${token.text}, which is not imported.`;
  if (code === "unknown_name" && token?.kind === "name") {
    return field === "choiceFilter"
      ? `reads the column ${quoteExcerpt(token.text)}, which is missing or empty in its choice list.`
      : `has the bare word ${quoteExcerpt(token.text)}. Write \${${token.text}} for an answer, or '${token.text}' for text.`;
  }
  return `is not valid: ${message.replace("defaultValue", "default").replace("choiceFilter", "choice_filter")}.`;
}

/** Completes a sentence whose subject is the question. */
function describeQuestionIssue({ code, field, message }: DefinitionIssue): string {
  if (code === "invalid_parent") return `is inside more than ${MAX_NESTING_DEPTH} groups and repeats.`;
  if (field !== "choiceListId") return `cannot be imported: ${message}.`;
  return code === "missing_value"
    ? "has a list with no choices."
    : "is a select_multiple, so the names of its choices cannot contain spaces.";
}

/** Removes what the engine refuses to publish, and reports it at its cell. */
export function rejectIssue(
  issue: DefinitionIssue,
  definition: SurveyDefinition,
  draft: QuestionDraft | undefined,
  { responseTitle, quickCaptureName }: Settings,
  log: IssueLog,
): void {
  const { code, field, message } = issue;
  if (responseTitle && field === "responseTitle") {
    reportResponseTitle(responseTitle.location, describeRuleIssue(issue, responseTitle.value), log);
    definition.responseTitle = undefined;
  } else if (quickCaptureName && (field === "quickCaptureFieldId" || code === "quick_capture_unfillable")) {
    const cause = message.startsWith(field) ? "it must name a select_one outside every repeat" : message;
    log.addError(
      quickCaptureName.location,
      `Quick capture cannot work: ${cause}.`,
      "The survey has no quick capture.",
    );
    definition.quickCaptureFieldId = undefined;
  } else if (draft && isRuleField(field)) {
    // An earlier issue of the same expression may have removed it already.
    const source = draft.question[field] ?? draft.getCell(RULES[field].column);
    draft.rejectRule(field, [describeRuleIssue(issue, source)]);
  } else if (draft) {
    draft.reject(
      field === "range" ? "parameters" : "type",
      `${draft.getQuotedName()} ${describeQuestionIssue(issue)}`,
    );
  } else {
    throw createInvalidFileError(`form cannot be converted: ${message}`);
  }
}
