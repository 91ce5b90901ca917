import type { QuestionPath } from "../answers/question-path.ts";
import type { Choice, Question, SurveyDefinition } from "../definition/schema.ts";
import type { ExpressionNode } from "../expressions/syntax-tree.ts";
import type { ColumnIndex } from "../utils/column-index.ts";

export const EXPRESSION_FIELDS = [
  "choiceFilter",
  "relevant",
  "constraint",
  "defaultValue",
  "calculation",
  "trigger",
  "repeatCount",
] as const;

export type ExpressionField = (typeof EXPRESSION_FIELDS)[number];

/** A question that an expression reads. */
export interface Dependency {
  source: CompiledQuestion;
  /** The read stays inside the reader's own row at this repeat depth. 0 is the whole response. */
  scopeDepth: number;
  position: number;
}

export interface CompiledExpression {
  root: ExpressionNode;
  dependencies: Dependency[];
  readsContext: boolean;
  isVolatile: boolean;
  isRandom: boolean;
}

/** The reverse of a `Dependency`: an expression to evaluate again when its source changes. */
export interface Dependent {
  question: CompiledQuestion;
  field: ExpressionField;
  scopeDepth: number;
  /** Marks the relevance that a question inherits from its group or repeat. */
  isInherited?: boolean;
}

export interface FormPage {
  /** The name of the page's question, or of its `field-list` group. */
  name: string;
  groupPath?: QuestionPath;
  questionPaths: QuestionPath[];
}

/** A node of the question tree. Only the compiler writes to it. */
export interface CompiledQuestion {
  readonly name: string;
  readonly definition: Question;
  readonly parent: CompiledQuestion | undefined;
  /** The enclosing repeats, outermost first. */
  readonly repeats: readonly CompiledQuestion[];
  /** For a repeat, the questions of one row in form order, those inside groups included. */
  readonly rowQuestions: CompiledQuestion[];
  /** The index among all of the survey's questions, in form order. */
  readonly formIndex: number;
  /** The index among its repeat's `rowQuestions`, or among the survey's `rootQuestions`. */
  readonly instanceIndex: number;
  /** False for a group, a calculate with no label and a question that `isHidden`. */
  readonly isDisplayed: boolean;
  /** The question, or a group or repeat that encloses it, has the appearance `hidden`. */
  readonly isHidden: boolean;
  /** The outermost `field-list` group that encloses the question. */
  readonly pageGroup: CompiledQuestion | undefined;
  /** The question's page when it has no `pageGroup`. Built once, so that it keeps its identity. */
  readonly ownPage: FormPage;
  readonly expressions: Partial<Record<ExpressionField, CompiledExpression>>;
  readonly dependents: Dependent[];
}

export interface QuestionLocation {
  readonly repeatName?: string;
  readonly instanceIndex: number;
}

/** The names that an expression can refer to. */
export interface SurveySymbols {
  readonly questionsByName: ReadonlyMap<string, CompiledQuestion>;
  readonly choiceListsById: ReadonlyMap<string, ColumnIndex<Choice>>;
  readonly dataTablesById: ReadonlyMap<string, ColumnIndex<string[]>>;
}

/** Holds maps and circular references, so it belongs beside the Redux store and not in it. */
export interface CompiledSurvey extends SurveySymbols {
  readonly definition: SurveyDefinition;
  /** The questions outside every repeat, in form order. */
  readonly rootQuestions: readonly CompiledQuestion[];
  /** Every question, after those that its relevance and value depend on. */
  readonly evaluationOrder: readonly CompiledQuestion[];
  readonly questionLocations: Readonly<Record<string, QuestionLocation>>;
  /** The expressions that call `today()`, `now()` or `property()`. */
  readonly contextDependents: readonly Dependent[];
  readonly responseTitle: CompiledExpression | undefined;
}

export function getCompiledQuestion(survey: SurveySymbols, name: string): CompiledQuestion {
  const question = survey.questionsByName.get(name);
  if (!question) throw new Error(`question "${name}" is not in the survey`);
  return question;
}

/** Throws when the survey has no question with that name. */
export function getQuestion(survey: CompiledSurvey, name: string): Question {
  return getCompiledQuestion(survey, name).definition;
}
