import type { Question, SurveyDefinition } from "@cairnfield/form-engine";
import { findFunction, formatReference, listTokens } from "@cairnfield/form-engine/authoring";
import {
  snippetCompletion,
  type Completion,
  type CompletionContext,
  type CompletionResult,
} from "@codemirror/autocomplete";
import type { ExpressionFieldName } from "./expression-fields";
import { DESCRIPTIONS_BY_SIGNATURE } from "./function-help";
import { getChoices, isReadable, listChoiceColumns, listQuestionsInFormOrder } from "./question-lookup";
import { findQuestionOptions } from "./search-options";

export interface CompletionScope {
  definition: SurveyDefinition;
  question: Question | undefined;
  field: ExpressionFieldName;
}

const FUNCTION_COMPLETIONS = Object.entries(DESCRIPTIONS_BY_SIGNATURE).map(
  ([signature, detail]): Completion => {
    const name = signature.slice(0, signature.indexOf("("));
    const completion = { label: signature, detail };
    const isComplete = findFunction(name)?.arity[1] === 0 || signature.endsWith("(..)");
    return isComplete ? completion : snippetCompletion(`${name}(#{})`, completion);
  },
);

function listQuestionCompletions(definition: SurveyDefinition, search: string): Completion[] {
  const questions = listQuestionsInFormOrder(definition).filter(isReadable);
  return findQuestionOptions(definition, questions, search).map(({ value, label }) => ({
    label: formatReference(value),
    detail: label,
  }));
}

function listWordCompletions({ definition, question, field }: CompletionScope, search: string): Completion[] {
  const columns =
    field === "choiceFilter" ? ["name", ...listChoiceColumns(getChoices(definition, question))] : [];
  const columnCompletions = columns.map((label) => ({ label, detail: "Column of the choice list" }));
  const query = search.toLowerCase();
  return [
    ...columnCompletions.filter(({ label }) => label.toLowerCase().startsWith(query)),
    ...listQuestionCompletions(definition, search),
    ...FUNCTION_COMPLETIONS.filter(({ label }) => label.startsWith(query)),
  ];
}

/** Offers questions after `$`, and questions, functions and choice columns for a bare word. */
export function findCompletions(
  { state, pos, explicit }: CompletionContext,
  scope: CompletionScope,
): CompletionResult | null {
  const token = listTokens(state.doc.toString()).find(({ from, to }) => from < pos && pos <= to);
  if (token?.kind === "string") return null;
  const prefix = token ? state.sliceDoc(token.from, pos) : "";

  if (token && prefix.startsWith("$") && !prefix.endsWith("}")) {
    const options = listQuestionCompletions(scope.definition, prefix.slice("${".length));
    return { from: token.from, to: token.to, options, filter: false };
  }
  if (token?.kind === "name") {
    return { from: token.from, to: token.to, options: listWordCompletions(scope, prefix), filter: false };
  }
  return explicit ? { from: pos, options: listWordCompletions(scope, ""), filter: false } : null;
}
