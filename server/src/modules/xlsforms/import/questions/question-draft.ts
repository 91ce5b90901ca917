import type { Question } from "@cairnfield/form-engine";
import { quoteExcerpt, type CellLocation, type IssueLog } from "../issue-log.ts";
import type { Table } from "../sheets/table.ts";
import type { OutlineEntry } from "./outline.ts";

/** Each expression's column, and what a question does without it. */
export const RULES = {
  relevant: { column: "relevant", effect: "It is never skipped." },
  constraint: { column: "constraint", effect: "It accepts any answer." },
  defaultValue: { column: "default", effect: "It has no default." },
  calculation: { column: "calculation", effect: "Its answer is not calculated." },
  trigger: { column: "trigger", effect: "Its answer is not calculated." },
  choiceFilter: { column: "choice_filter", effect: "It offers every choice." },
  repeatCount: { column: "repeat_count", effect: "Its rows are added by hand." },
} as const;

export type RuleField = keyof typeof RULES;

export function isRuleField(field: string): field is RuleField {
  return Object.hasOwn(RULES, field);
}

/** A question under conversion, with the row that it comes from. An error removes a rule or the question. */
export class QuestionDraft {
  /** Set for the question that has the error. Its descendants are left out with it. */
  isRejected = false;
  /** The column of a rule that does not come from its usual one. */
  readonly columnsByRule = new Map<RuleField, string>();
  private readonly errors: { column: string; message: string; effect?: string }[] = [];

  constructor(
    readonly entry: OutlineEntry,
    /** Has no `order` or parent ids yet. */
    readonly question: Question,
    public parent: QuestionDraft | undefined,
    private readonly survey: Table,
    private readonly log: IssueLog,
  ) {}

  isOmitted(): boolean {
    return this.isRejected || (this.parent?.isOmitted() ?? false);
  }

  getCell(column: string): string {
    return this.survey.getCell(this.entry.row, column);
  }

  /** The `relevant` cell of this row, or else of the nearest group or repeat that has one. */
  getNearestRelevant(): string {
    return this.getCell("relevant") || (this.parent?.getNearestRelevant() ?? "");
  }

  getLocation(column: string): CellLocation {
    return this.survey.getLocation(this.entry.row, column);
  }

  /** The name as a message spells it. */
  getQuotedName(): string {
    return quoteExcerpt(this.entry.sourceName || this.question.name);
  }

  addWarning(column: string, message: string): void {
    this.log.addWarning(this.getLocation(column), message);
  }

  /** `effect` is what the question does without the cell. */
  addError(column: string, message: string, effect: string): void {
    this.errors.push({ column, message, effect });
  }

  reject(column: string, message: string): void {
    this.isRejected = true;
    this.errors.push({ column, message });
  }

  /** Call last, since a later error can omit the question, and so changes the effect of the earlier ones. */
  reportErrors(): void {
    const contents = this.entry.rowType.kind === "begin" ? ", with everything in it" : "";
    const omission = `${this.getQuotedName()} is left out${contents}.`;
    for (const { column, message, effect = omission } of this.errors) {
      this.log.addError(this.getLocation(column), message, this.isOmitted() ? omission : effect);
    }
  }

  /** Each of `causes` completes a sentence whose subject is the rule. */
  rejectRule(field: RuleField, causes: string[]): void {
    const { question } = this;
    const column = this.columnsByRule.get(field) ?? RULES[field].column;
    const isCalculation = field === "calculation" || field === "trigger";
    for (const removedField of isCalculation ? (["calculation", "trigger"] as const) : [field]) {
      question[removedField] = undefined;
    }
    const isEssential =
      (question.type === "calculate" &&
        (isCalculation || (field === "defaultValue" && !question.calculation))) ||
      (field === "relevant" && (question.blocking === true || this.entry.rowType.kind === "other_text"));
    for (const cause of causes) {
      const message = `The ${column} of ${this.getQuotedName()} ${cause}`;
      if (isEssential) this.reject(column, message);
      else this.addError(column, message, RULES[field].effect);
    }
  }
}
