import type { QuestionPath } from "../answers/question-path.ts";
import { getLocalizedText } from "../definition/localized-text.ts";
import { isSelectType } from "../definition/question-types.ts";
import type { LocalizedText } from "../definition/schema.ts";
import { parseTextTemplate } from "../definition/text-template.ts";
import { evaluateNode } from "../expressions/evaluator.ts";
import type { ExpressionNode } from "../expressions/syntax-tree.ts";
import { splitWords, toList, toText } from "../expressions/values.ts";
import { FormEnvironment, type EvaluationSite } from "../state/form-environment.ts";
import { getInstance, getScope, resolvePath, ROOT_SCOPE_ID } from "../state/scopes.ts";
import type { FormState } from "../state/types.ts";
import { getQuestion, type CompiledSurvey } from "../survey/compiled-survey.ts";

export interface TextSegment {
  text: string;
  isBold: boolean;
  isItalic: boolean;
}

/** Resolves a label, hint or message as seen from `path`. Answers are inserted as text, never as markup. */
export function resolveText(
  survey: CompiledSurvey,
  state: FormState,
  path: QuestionPath,
  texts: LocalizedText | undefined,
  language: string,
): TextSegment[] {
  const { scope } = resolvePath(state, path);
  if (!scope) return [];
  const site: EvaluationSite = { survey, state, scopeId: scope.id, language };
  const segments: TextSegment[] = [];
  for (const part of parseTextTemplate(getLocalizedText(survey, texts, language))) {
    const { isBold, isItalic } = part;
    const text = part.kind === "reference" ? formatAnswer(site, part.text) : part.text;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isBold === isBold && lastSegment.isItalic === isItalic) lastSegment.text += text;
    else if (text !== "") segments.push({ text, isBold, isItalic });
  }
  return segments;
}

/** The answer as a `${name}` reference shows it. In a cascade, the filter decides which label a value has. */
export function getAnswerText(
  survey: CompiledSurvey,
  state: FormState,
  path: QuestionPath,
  language: string,
): string {
  const { scope } = resolvePath(state, path);
  return scope ? formatAnswer({ survey, state, scopeId: scope.id, language }, path.name) : "";
}

/** Text for many rows at once, such as a column heading: markup is dropped and a reference is an ellipsis. */
export function getGenericText(survey: CompiledSurvey, texts: LocalizedText, language: string): string {
  return parseTextTemplate(getLocalizedText(survey, texts, language))
    .map((part) => (part.kind === "reference" ? "…" : part.text))
    .join("");
}

export function getGenericLabel(survey: CompiledSurvey, questionName: string, language: string): string {
  return getGenericText(survey, getQuestion(survey, questionName).labels, language);
}

/** The survey's `responseTitle`, or else the first text or choice answer outside every repeat. */
export function getResponseTitle(
  survey: CompiledSurvey,
  state: FormState,
  language: string,
): string | undefined {
  const site: EvaluationSite = { survey, state, scopeId: ROOT_SCOPE_ID, language };
  const title = survey.responseTitle ? formatTitleNode(site, survey.responseTitle.root).trim() : "";
  if (title !== "") return title;

  const rootScope = getScope(state, ROOT_SCOPE_ID);
  const titleQuestion = survey.rootQuestions.find((question) => {
    const { type } = question.definition;
    if (!question.isDisplayed) return false;
    return (type === "text" || isSelectType(type)) && getInstance(rootScope, question).answer !== undefined;
  });
  return titleQuestion && formatAnswer(site, titleQuestion.name).trim();
}

/** A reference that is the whole title, or an argument of its concat(), shows a choice's label. */
function formatTitleNode(site: EvaluationSite, node: ExpressionNode): string {
  if (node.kind === "reference") return formatAnswer(site, node.name);
  if (node.kind === "call" && node.name === "concat") {
    return node.args.map((argument) => formatTitleNode(site, argument)).join("");
  }
  return toText(evaluateNode(node, new FormEnvironment(site)));
}

/** A choice that a choice's label refers to is inserted unresolved, since the two may refer to each other. */
function resolveChoiceLabel(site: EvaluationSite, label: string): string {
  return parseTextTemplate(label)
    .map((part) => (part.kind === "reference" ? formatAnswer(site, part.text, false) : part.text))
    .join("");
}

/** A choice shows its label, a repeat its row count, and several values are separated by commas. */
function formatAnswer(site: EvaluationSite, questionName: string, resolvesChoiceLabels = true): string {
  // The designer previews labels that validateDefinition has yet to accept.
  if (!site.survey.questionsByName.has(questionName)) return "";
  const { type } = getQuestion(site.survey, questionName);
  const environment = new FormEnvironment(site);
  const texts = toList(environment.readAnswer(questionName))
    .map(toText)
    .filter((text) => text !== "");
  if (type === "repeat") return String(texts.length);
  if (!isSelectType(type)) return texts.join(", ");
  const choiceValues = type === "select_multiple" ? texts.flatMap(splitWords) : texts;
  return choiceValues
    .map((value) => {
      const label = environment.readChoiceLabel(questionName, value);
      return (resolvesChoiceLabels ? resolveChoiceLabel(site, label) : label).trim() || value;
    })
    .join(", ");
}
