import { validateDefinition, type Question, type SurveyDefinition } from "@cairnfield/form-engine";
import { indexItems } from "@cairnfield/form-engine/authoring";
import { createInvalidFileError } from "../../../imports/errors.ts";
import { rejectIssue, reportResponseTitle } from "./engine-issues.ts";
import { convertExpression } from "./expressions/convert-expression.ts";
import { quoteExcerpt, type CellLocation } from "./issue-log.ts";
import { rejectDependentRules } from "./questions/dependencies.ts";
import { TEXT_COLUMNS, type QuestionContext } from "./questions/question-builder.ts";
import type { QuestionDraft } from "./questions/question-draft.ts";
import type { Settings } from "./settings.ts";
import { replaceTextReferences } from "./text/text-references.ts";

/** Each round validates the whole form, and reports only one of several overlapping cycles. */
const MAX_ROUND_COUNT = 50;

/** Gives the questions that remain their order and parent ids. */
function linkQuestions(drafts: QuestionDraft[]): Question[] {
  const childCounts = new Map<QuestionDraft | undefined, number>();
  return drafts.map(({ question, parent }) => {
    question.order = (childCounts.get(parent) ?? 0) + 1;
    childCounts.set(parent, question.order);
    const { id, type, parentGroupId, parentRepeatId } = parent?.question ?? {};
    question.parentGroupId = type === "group" ? id : parentGroupId;
    question.parentRepeatId = type === "repeat" ? id : parentRepeatId;
    return question;
  });
}

function removeDanglingTextReferences(drafts: QuestionDraft[], { choiceLists, log }: QuestionContext): void {
  const names = new Set(drafts.map(({ question }) => question.name));
  const createReplacer = (location: CellLocation) => (name: string) => {
    if (names.has(name)) return undefined;
    log.addWarning(
      location,
      `The text shows “…” for ${quoteExcerpt(name)}, which is not an imported question.`,
    );
    return "…";
  };
  for (const draft of drafts) {
    for (const [field, column] of TEXT_COLUMNS) {
      replaceTextReferences(draft.question[field], createReplacer(draft.getLocation(column)));
    }
  }
  for (const [{ labels }, location] of choiceLists.locationsByChoice) {
    replaceTextReferences(labels, createReplacer(location));
  }
}

function applySettings(
  definition: SurveyDefinition,
  drafts: QuestionDraft[],
  settings: Settings,
  context: QuestionContext,
): void {
  const { responseTitle, quickCaptureName } = settings;
  if (responseTitle) {
    const { source, causes } = convertExpression(responseTitle.value, undefined, context);
    if (causes.length === 0) definition.responseTitle = source;
    for (const cause of causes) reportResponseTitle(responseTitle.location, cause, context.log);
  }
  if (quickCaptureName) {
    const draft = drafts.find(({ entry }) => entry.sourceName === quickCaptureName.value);
    definition.quickCaptureFieldId = draft?.question.id ?? quickCaptureName.value;
  }
}

/**
 * Joins the drafts into a definition that has no publishing issue, unless no question remains. Throws
 * `invalid_file` past `MAX_ROUND_COUNT`.
 */
export function buildDefinition(
  title: string,
  drafts: QuestionDraft[],
  settings: Settings,
  context: QuestionContext,
): SurveyDefinition {
  const { form, choiceLists, dataTables, log } = context;
  const definition: SurveyDefinition = {
    title,
    ...form,
    questions: [],
    choiceLists: choiceLists.lists,
  };
  applySettings(definition, drafts, settings, context);
  const tables = dataTables.buildTables(log);
  if (tables.length > 0) definition.dataTables = tables;

  const draftsByName = indexItems(drafts, ({ question }) => question.name);
  // Each round removes at least one rule or question, and a removal can uncover further issues.
  for (let roundCount = 1; ; roundCount++) {
    rejectDependentRules(drafts);
    const remainingDrafts = drafts.filter((draft) => !draft.isOmitted());
    removeDanglingTextReferences(remainingDrafts, context);
    definition.questions = linkQuestions(remainingDrafts);
    const issues = validateDefinition(definition).filter(({ field }) => field !== "questions");
    const [firstIssue] = issues;
    if (!firstIssue) return definition;
    if (roundCount === MAX_ROUND_COUNT) {
      throw createInvalidFileError(
        `form has too many rules that depend on each other, such as those of ${quoteExcerpt(firstIssue.questionName ?? "")}`,
      );
    }
    for (const issue of issues)
      rejectIssue(issue, definition, draftsByName.get(issue.questionName ?? ""), settings, log);
  }
}
