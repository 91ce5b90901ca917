import * as engine from "../src/index.ts";
import type {
  Answers,
  AnswerValue,
  CompiledSurvey,
  FormContext,
  FormState,
  Question,
  QuestionState,
  SurveyDefinition,
  ValidationError,
} from "../src/index.ts";
import { buildDefinition, buildUuid, TEST_CONTEXT } from "./builders.ts";

const deeplyFrozenObjects = new WeakSet<object>();

/** Makes any mutation of an earlier state throw. */
function freezeDeeply<Value>(value: Value): Value {
  if (typeof value === "object" && value !== null && !deeplyFrozenObjects.has(value)) {
    deeplyFrozenObjects.add(value);
    Object.values(Object.freeze(value)).forEach(freezeDeeply);
  }
  return value;
}

export function copyThroughJson(answers: Answers): Answers {
  return engine.answersSchema.parse(JSON.parse(JSON.stringify(answers)));
}

/** Fills in one response through the public API, as the app does. */
export class FormScenario {
  readonly survey: CompiledSurvey;
  state: FormState;
  private context: FormContext;
  private addedRowCount = 0;

  constructor(questions: Question[], overrides: Partial<SurveyDefinition> = {}, context = TEST_CONTEXT) {
    this.survey = engine.compileSurvey(buildDefinition(questions, overrides));
    this.context = context;
    this.state = freezeDeeply(engine.createFormState(this.survey, undefined, context));
  }

  setAnswer(name: string, value: AnswerValue | undefined, rowId?: string): void {
    this.state = freezeDeeply(engine.setAnswer(this.survey, this.state, { name, rowId }, value));
  }

  setAnswers(answers: Answers, rowId?: string): void {
    for (const [name, value] of Object.entries(answers)) this.setAnswer(name, value, rowId);
  }

  /** Returns the new row's id. */
  addRow(name: string, answers: Answers = {}, parentRowId?: string): string {
    this.addedRowCount += 1;
    const rowId = buildUuid(this.addedRowCount);
    this.state = freezeDeeply(
      engine.addRepeatRow(this.survey, this.state, { name, rowId: parentRowId }, rowId),
    );
    this.setAnswers(answers, rowId);
    return rowId;
  }

  removeRow(rowId: string): void {
    this.state = freezeDeeply(engine.removeRepeatRow(this.survey, this.state, rowId));
  }

  setTime(now: string): void {
    this.context = { ...this.context, now };
    this.state = freezeDeeply(engine.setFormContext(this.survey, this.state, this.context));
  }

  /** Saves the draft as JSON and opens it again. */
  restoreDraft(now = this.context.now): void {
    this.context = { ...this.context, now };
    this.state = freezeDeeply(
      engine.createFormState(this.survey, copyThroughJson(this.getDraft()), this.context),
    );
  }

  getQuestionState(name: string, rowId?: string): QuestionState {
    return engine.getQuestionState(this.state, { name, rowId });
  }

  getValue(name: string, rowId?: string): AnswerValue | undefined {
    return this.getQuestionState(name, rowId).value;
  }

  listRowIds(name: string, rowId?: string): readonly string[] {
    return engine.listRepeatRowIds(this.state, { name, rowId });
  }

  listChoiceValues(name: string, rowId?: string): string[] {
    return engine.listChoices(this.survey, this.state, { name, rowId }).map((choice) => choice.value);
  }

  listPageNames(): string[] {
    return engine.listPages(this.survey, this.state).map((page) => page.name);
  }

  listErrors(): ValidationError[] {
    return engine.listValidationErrors(this.survey, this.state);
  }

  getDraft(): Answers {
    return engine.getDraftAnswers(this.survey, this.state);
  }

  getSubmission(): Answers {
    return engine.getSubmissionAnswers(this.survey, this.state);
  }
}
