import {
  type ChoiceList,
  type LocalizedText,
  type Question,
  type QuestionType,
} from "@cairnfield/form-engine";
import { formatReference, quoteText } from "@cairnfield/form-engine/authoring";
import { OTHER_VALUE, type ChoiceLists } from "../choices/choice-lists.ts";
import type { ExpressionContext } from "../expressions/convert-expression.ts";
import { quoteExcerpt, type IssueLog } from "../issue-log.ts";
import type { Table } from "../sheets/table.ts";
import type { FormLanguages } from "../text/languages.ts";
import { createTextReader, type TextReader } from "../text/text-reader.ts";
import { replaceTextReferences } from "../text/text-references.ts";
import { applyAppearance, isInvisible, VISIBLE_APPEARANCE } from "./appearances.ts";
import { applyEsriColumns } from "./esri-columns.ts";
import { applyFlags } from "./flags.ts";
import type { QuestionNames } from "./names.ts";
import type { OutlineEntry } from "./outline.ts";
import { applyRange, readParameters } from "./parameters.ts";
import { QuestionDraft } from "./question-draft.ts";
import { applyRules } from "./rules.ts";

export interface QuestionContext extends ExpressionContext {
  survey: Table;
  form: FormLanguages;
  names: QuestionNames;
  choiceLists: ChoiceLists;
  log: IssueLog;
}

export const TEXT_COLUMNS = [
  ["labels", "label"],
  ["hints", "hint"],
  ["requiredMsg", "required_message"],
  ["constraintMsg", "constraint_message"],
] as const;

type TextReaders = { field: (typeof TEXT_COLUMNS)[number][0]; column: string; readText: TextReader }[];

/** An unsupported row is converted as text, so that its other cells are checked too. */
function getQuestionType({ rowType }: OutlineEntry): QuestionType {
  if (rowType.kind === "plain" || rowType.kind === "select") return rowType.type;
  if (rowType.kind === "begin") return rowType.blockName === "repeat" ? "repeat" : "group";
  return rowType.kind === "acknowledge" ? "select_one" : "text";
}

function applyType(draft: QuestionDraft, { defaultLang }: FormLanguages): void {
  const { question } = draft;
  const { rowType } = draft.entry;
  if (rowType.kind === "unsupported") draft.reject("type", rowType.cause);
  if (rowType.kind === "begin" && rowType.blockName !== "group" && rowType.blockName !== "repeat") {
    draft.reject(
      "type",
      `The type ${quoteExcerpt(draft.getCell("type"))} is not supported. Use a group or a repeat.`,
    );
  }
  if (rowType.kind !== "plain") return;
  Object.assign(question, rowType.preset);
  if (rowType.label) question.labels = { [defaultLang]: rowType.label };
  if (rowType.warning) draft.addWarning("type", rowType.warning);
  // A note shows the result of its calculation.
  if (question.type === "note" && draft.getCell("calculation") !== "") {
    Object.assign(question, { type: "calculate", appearance: VISIBLE_APPEARANCE });
  }
}

function applyTexts(draft: QuestionDraft, textReaders: TextReaders, { resolver }: QuestionContext): void {
  for (const { field, column, readText } of textReaders) {
    const texts = readText(draft.entry.row);
    replaceTextReferences(texts, (sourceName) => {
      const { name = sourceName, cause, isAmbiguous } = resolver.resolveName(sourceName, draft.entry);
      if (isAmbiguous) draft.addWarning(column, `The text ${cause}`);
      return name === sourceName ? undefined : formatReference(name);
    });
    if (Object.keys(texts).length > 0) draft.question[field] = texts;
  }
}

function findChoiceList(
  draft: QuestionDraft,
  parameters: Map<string, string>,
  { choiceLists }: QuestionContext,
): ChoiceList | undefined {
  const { rowType } = draft.entry;
  if (rowType.kind === "acknowledge") return choiceLists.getAcknowledgeList();
  if (rowType.kind !== "select") return undefined;
  const { list, cause } = choiceLists.findList(rowType, Object.fromEntries(parameters));
  if (!list) draft.reject("type", `${draft.getQuotedName()} ${cause}`);
  return list && rowType.hasOtherChoice ? choiceLists.getListWithOther(list) : list;
}

function checkLabel(draft: QuestionDraft, { defaultLang }: FormLanguages): void {
  const { question } = draft;
  const hasText = (texts: LocalizedText = {}): boolean => Object.hasOwn(texts, defaultLang);
  const needsText = !["calculate", "group", "repeat"].includes(question.type) && !isInvisible(question);
  if (needsText && !draft.isRejected && !hasText(question.labels) && !hasText(question.hints)) {
    draft.addWarning("label", `The question has no label in ${quoteExcerpt(defaultLang)}.`);
  }
}

function checkHiddenRules(draft: QuestionDraft): void {
  const { question } = draft;
  if (!isInvisible(question)) return;
  if (question.required)
    draft.addWarning("required", "A hidden field cannot be answered, so it is not required.");
  if (question.constraint) {
    draft.addWarning("constraint", "A hidden field cannot be corrected, so its constraint is not checked.");
  }
}

function fillQuestion(draft: QuestionDraft, textReaders: TextReaders, context: QuestionContext): void {
  const { question, entry } = draft;
  applyType(draft, context.form);
  applyTexts(draft, textReaders, context);
  const parameters = readParameters(draft);
  applyRange(draft, parameters);
  const list = findChoiceList(draft, parameters, context);
  question.choiceListId = list?.id;
  applyFlags(draft);
  applyRules(draft, list, context);
  if (entry.rowType.kind === "select" && entry.rowType.hasOtherChoice && question.choiceFilter) {
    question.choiceFilter = `(${question.choiceFilter}) or name = ${quoteText(OTHER_VALUE)}`;
  }
  applyEsriColumns(draft, context.form.defaultLang, context);
  applyAppearance(draft);
  checkLabel(draft, context.form);
  checkHiddenRules(draft);
}

function fillOtherText(draft: QuestionDraft, selectDraft: QuestionDraft, { form }: QuestionContext): void {
  draft.question.labels = { [form.defaultLang]: "Specify other" };
  draft.question.relevant = `selected(${formatReference(selectDraft.question.name)}, ${quoteText(OTHER_VALUE)})`;
  draft.isRejected = selectDraft.isRejected;
  if (form.languages.length > 1) {
    draft.addWarning(
      "type",
      "or_other adds “Other” and “Specify other” in English. Translate them in the designer.",
    );
  }
}

export function buildQuestionDrafts(entries: OutlineEntry[], context: QuestionContext): QuestionDraft[] {
  const { survey, form, names, log } = context;
  const textReaders: TextReaders = TEXT_COLUMNS.map(([field, column]) => {
    const languageColumns = survey.columns.filter((candidate) => candidate.field === column);
    return { field, column, readText: createTextReader(survey, languageColumns, form, log) };
  });
  const draftsByEntry = new Map<OutlineEntry | undefined, QuestionDraft>();
  for (const entry of entries) {
    const name = names.getName(entry);
    const question: Question = { id: `q-${name}`, name, type: getQuestionType(entry), order: 0, labels: {} };
    const draft = new QuestionDraft(entry, question, draftsByEntry.get(entry.parent), survey, log);
    const selectDraft = entry.rowType.kind === "other_text" && draftsByEntry.get(entry.rowType.selectEntry);
    if (selectDraft) fillOtherText(draft, selectDraft, context);
    else fillQuestion(draft, textReaders, context);
    draftsByEntry.set(entry, draft);
  }
  return [...draftsByEntry.values()];
}
