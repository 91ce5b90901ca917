import { getLocalizedText } from "../definition/localized-text.ts";
import type { Choice } from "../definition/schema.ts";
import type { Environment } from "../expressions/environment.ts";
import { evaluateNode } from "../expressions/evaluator.ts";
import { toBoolean, type Value } from "../expressions/values.ts";
import {
  getCompiledQuestion,
  type CompiledExpression,
  type CompiledQuestion,
  type CompiledSurvey,
} from "../survey/compiled-survey.ts";
import {
  findChoice,
  findChoiceList,
  findChoicesByValue,
  findDataTable,
  getChoiceCell,
} from "../survey/lookup-tables.ts";
import { listChoiceCandidates } from "./choice-candidates.ts";
import { findSharedScope, readIndexedReference, readReference } from "./references.ts";
import { getAncestorScope, type StateView } from "./scopes.ts";
import type { FormContext } from "./types.ts";

/** The question and row from which an expression sees the form. */
export interface EvaluationSite {
  survey: CompiledSurvey;
  state: StateView;
  scopeId: string;
  /** Absent for `responseTitle`. */
  question?: CompiledQuestion;
  /** What `.` reads, when that is not the question's stored answer. */
  currentValue?: Value;
  /** The candidate that a choice filter tests. */
  choice?: Choice;
  /** Set only for display. Stored results use the default language, so the server computes the same. */
  language?: string;
}

export type QuestionSite = EvaluationSite & { question: CompiledQuestion };

export class FormEnvironment implements Environment {
  readonly context: FormContext;
  readonly utcOffsetMinutes: number;
  private readonly site: EvaluationSite;

  constructor(site: EvaluationSite) {
    this.site = site;
    this.context = site.state.context;
    this.utcOffsetMinutes = site.state.utcOffsetMinutes;
  }

  readAnswer(questionName: string): Value {
    const { survey, state, scopeId } = this.site;
    return readReference(state, scopeId, getCompiledQuestion(survey, questionName));
  }

  readCurrentAnswer(): Value {
    const { currentValue, question } = this.site;
    return currentValue ?? (question ? this.readAnswer(question.name) : "");
  }

  readIndexedAnswer(questionName: string, positionsByRepeatName: ReadonlyMap<string, number>): Value {
    const { survey, state, scopeId } = this.site;
    return readIndexedReference(
      state,
      scopeId,
      getCompiledQuestion(survey, questionName),
      positionsByRepeatName,
    );
  }

  readRowPosition(levelCount: number): number {
    const { state, scopeId, question } = this.site;
    let exitedRepeatCount = 0;
    let ancestor = question?.parent;
    for (let level = 1; level < levelCount && ancestor; level += 1) {
      if (ancestor.definition.type === "repeat") exitedRepeatCount += 1;
      ancestor = ancestor.parent;
    }
    return (getAncestorScope(state, scopeId, exitedRepeatCount).row?.index ?? 0) + 1;
  }

  readChoiceColumn(column: string): string {
    return this.site.choice ? getChoiceCell(this.site.choice, column) : "";
  }

  readChoiceLabel(questionName: string, choiceValue: string): string {
    const { survey, state, language = survey.definition.defaultLang } = this.site;
    const question = getCompiledQuestion(survey, questionName);
    const scopeId = findSharedScope(state, this.site.scopeId, question).scope.id;
    // When a cascade repeats the value, the filter tells which of those choices is meant.
    const choice =
      findAvailableChoice({ survey, state, scopeId, question }, choiceValue) ??
      findChoice(survey, questionName, choiceValue);
    return getLocalizedText(survey, choice?.labels, language);
  }

  readTableCell(tableId: string, column: string, keyColumn: string, key: string): string {
    const table = findDataTable(this.site.survey, tableId);
    if (!table?.hasColumn(keyColumn)) return "";
    const [row] = table.findRows(keyColumn, key);
    return row ? table.getCell(row, column) : "";
  }

  recordSignatureCheck(): void {
    this.site.state.readBudget?.recordSignatureCheck();
  }
}

/** An absent condition is satisfied. */
export function evaluateCondition(expression: CompiledExpression | undefined, site: QuestionSite): boolean {
  return !expression || toBoolean(evaluateNode(expression.root, new FormEnvironment(site)));
}

export function isChoiceAvailable(
  { survey, state, scopeId, question }: QuestionSite,
  choice: Choice,
): boolean {
  return evaluateCondition(question.expressions.choiceFilter, { survey, state, scopeId, question, choice });
}

/** The first choice that has `choiceValue` and passes the question's filter. */
export function findAvailableChoice(site: QuestionSite, choiceValue: string): Choice | undefined {
  const { survey, question } = site;
  const { choiceFilter } = question.expressions;
  const choiceList = findChoiceList(survey, question);
  let candidates = findChoicesByValue(survey, question, choiceValue);
  // A cascade can repeat a value thousands of times, such as household 1 of every village.
  if (candidates.length > 1 && choiceList && choiceFilter) {
    const filterCandidates = listChoiceCandidates(new FormEnvironment(site), choiceList, choiceFilter.root);
    if (filterCandidates.length < candidates.length) candidates = filterCandidates;
  }
  return candidates.find((choice) => choice.value === choiceValue && isChoiceAvailable(site, choice));
}
