import {
  MAX_CHOICE_COUNT,
  MAX_NESTING_DEPTH,
  MAX_QUESTION_COUNT,
  MAX_QUICK_CAPTURE_CHOICE_COUNT,
  type DefinitionIssue,
  type SurveyDefinition,
} from "@cairnfield/form-engine";
import { formatNumber } from "~/text/quantities";
import { FIELD_NAMES } from "./field-names";

type IssueKey = `${DefinitionIssue["field"]} ${DefinitionIssue["code"]}`;

const TEXTS_BY_FIELD_AND_CODE: Partial<Record<IssueKey, string>> = {
  "title missing_value": "Give the survey a title.",
  "questions missing_value": "Add at least one question.",
  "questions limit_exceeded": `A survey can have at most ${formatNumber(MAX_QUESTION_COUNT)} questions.`,
  "defaultLang invalid_value": "Choose a default language under Languages.",
  "name invalid_value": "A name starts with a letter and has only letters, digits and _ - . with no spaces.",
  "name duplicate_value": "Another question has this name.",
  "name limit_exceeded": "This name is too long.",
  "type incompatible_type_change":
    "This name was published with another kind of answer. Change the type back, or give the question a new name so that its answers get their own column.",
  "required quick_capture_unfillable":
    "Quick capture cannot answer this required question. Make it optional or give it a default answer.",
  "relevant missing_value": "A note that blocks the form needs a rule, or nobody could submit it.",
  "calculation missing_value": "Enter a calculation.",
  "trigger invalid_value": "A trigger is one question, such as ${species}.",
  "range invalid_value": "The step must be above zero and no larger than the range.",
  "choiceListId missing_value": "Add at least one choice.",
  "choiceListId unknown_name": "This question's choice list is gone. Add its choices again.",
  "choiceListId invalid_value": "In a multiple choice, stored values cannot have spaces.",
  "choiceLists duplicate_value": "Two choices have the same stored value.",
  "choiceLists missing_value": "A choice has no stored value. Fill it in or delete it.",
  "choiceLists limit_exceeded": `A survey can have at most ${formatNumber(MAX_CHOICE_COUNT)} choices.`,
  "quickCaptureFieldId invalid_value":
    "Quick capture needs a single choice that is outside every repeat and is shown, with its choices, in a new response.",
  "quickCaptureFieldId limit_exceeded": `Quick capture can have at most ${MAX_QUICK_CAPTURE_CHOICE_COUNT} buttons.`,
};

/** The expression that the issue is in, from the issue's position on. "" for a field that is not an expression. */
function getRemainingExpression(
  { questionName, field, position }: DefinitionIssue,
  definition: SurveyDefinition,
): string {
  const owner =
    questionName === undefined ? definition : definition.questions.find(({ name }) => name === questionName);
  const expression: unknown = owner && Reflect.get(owner, field);
  return typeof expression === "string" ? expression.slice(position) : "";
}

function describeUnknownName(token: string, field: DefinitionIssue["field"]): string {
  if (token === "") return `The ${FIELD_NAMES[field]} text mentions a question that is not in the survey.`;
  if (token.startsWith("${")) return `No question is named “${token.slice(2, -1).trim()}”.`;
  if (token.startsWith(".")) return `“${token}” cannot be used here.`;
  if (field === "choiceFilter") return `The choices have no column “${token}”.`;
  return `Write \${${token}} for an answer, or '${token}' for text.`;
}

/** A defect of the definition in the admin's words, with what to do about it. */
export function describeIssue(issue: DefinitionIssue, definition: SurveyDefinition): string {
  const { code, field } = issue;
  const fixedText = TEXTS_BY_FIELD_AND_CODE[`${field} ${code}`];
  if (fixedText) return fixedText;

  const remainder = getRemainingExpression(issue, definition).trim();
  const [token = ""] = /^\$\{[^}]*\}|^[\p{L}\p{N}_:./-]+|^\S/u.exec(remainder) ?? [];
  switch (code) {
    case "syntax_error":
      if (token === "") return "The expression is not finished.";
      return /^['"]/.test(token)
        ? "Check the quotation marks, and that an operator comes before the text."
        : `“${token}” is not expected here.`;
    case "unknown_name":
      return describeUnknownName(token, field);
    case "unknown_function":
      return `There is no function called “${token}”.`;
    case "wrong_arity":
      return `${token}() has too many or too few values between its brackets.`;
    case "invalid_call":
      return `This use of ${token}() is not allowed: ${issue.message}.`;
    case "cycle":
      return `The ${FIELD_NAMES[field]} depends on this question's own answer, directly or through other questions.`;
    case "invalid_parent":
      return `Move this question: groups and repeats can be at most ${MAX_NESTING_DEPTH} deep.`;
    case "unsupported_field":
      return `This type of question cannot have a ${FIELD_NAMES[field]}.`;
    case "limit_exceeded":
      return `The ${FIELD_NAMES[field]} is too long.`;
    default:
      return `Check the ${FIELD_NAMES[field]}: ${issue.message}.`;
  }
}
