import {
  validateDefinition,
  type DefinitionIssue,
  type Question,
  type SurveyDefinition,
} from "@cairnfield/form-engine";
import { indexItems } from "@cairnfield/form-engine/authoring";
import { createInvalidFileError } from "../../../imports/text-file.ts";
import { convertExpression } from "./expressions/convert-expression.ts";
import { quote, type CellLocation } from "./issue-log.ts";
import { rejectDependentRules } from "./questions/dependencies.ts";
import { TEXT_COLUMNS, type QuestionContext } from "./questions/question-builder.ts";
import { isRuleField, type QuestionDraft } from "./questions/question-draft.ts";
import type { Settings } from "./settings.ts";
import { replaceTextReferences } from "./text/text-references.ts";

const RESPONSE_TITLE_EFFECT = "A response is named by its first answer.";
const QUICK_CAPTURE_EFFECT = "The survey has no quick capture.";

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
    log.addWarning(location, `The text shows “…” for ${quote(name)}, which is not an imported question.`);
    return "…";
  };
  for (const draft of drafts) {
    for (const [field, column] of TEXT_COLUMNS) {
      replaceTextReferences(draft.question[field], createReplacer(draft.getLocation(column)));
    }
  }
  for (const [{ items }, location] of choiceLists.locationsByList) {
    const replaceReference = createReplacer(location);
    for (const { labels } of items) replaceTextReferences(labels, replaceReference);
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
    for (const cause of causes)
      context.log.addError(responseTitle.location, `The instance_name ${cause}`, RESPONSE_TITLE_EFFECT);
  }
  if (quickCaptureName) {
    const draft = drafts.find(({ entry }) => entry.sourceName === quickCaptureName.value);
    definition.quickCaptureFieldId = draft?.question.id ?? quickCaptureName.value;
  }
}

function describeRuleIssue({ code, message }: DefinitionIssue): string {
  return code === "cycle"
    ? `depends on itself: ${message.replace(/^.*?: /, "")}.`
    : `is not valid: ${message}.`;
}

/** Removes what the engine refuses, and reports it at its cell. */
function rejectIssue(
  issue: DefinitionIssue,
  definition: SurveyDefinition,
  draft: QuestionDraft | undefined,
  settings: Settings,
  { log }: QuestionContext,
): void {
  const { field, message } = issue;
  if (field === "responseTitle" && settings.responseTitle) {
    definition.responseTitle = undefined;
    log.addError(
      settings.responseTitle.location,
      `The instance_name ${describeRuleIssue(issue)}`,
      RESPONSE_TITLE_EFFECT,
    );
  } else if (
    (field === "quickCaptureFieldId" || issue.code === "quick_capture_unfillable") &&
    settings.quickCaptureName
  ) {
    definition.quickCaptureFieldId = undefined;
    log.addError(
      settings.quickCaptureName.location,
      `Quick capture cannot work: ${message}.`,
      QUICK_CAPTURE_EFFECT,
    );
  } else if (draft && isRuleField(field)) {
    draft.rejectRule(field, [describeRuleIssue(issue)]);
  } else if (draft) {
    draft.reject(
      field === "range" ? "parameters" : "type",
      `${draft.getQuotedName()} cannot be imported: ${message}.`,
    );
  } else {
    throw createInvalidFileError(`form cannot be converted: ${message}`);
  }
}

/** Joins the drafts into a definition that has no publishing issue, unless no question remains. */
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
    choiceLists: [...choiceLists.locationsByList.keys()],
  };
  applySettings(definition, drafts, settings, context);
  const tables = dataTables.buildTables(log);
  if (tables.length > 0) definition.dataTables = tables;

  const draftsByName = indexItems(drafts, ({ question }) => question.name);
  // Each round removes at least one rule or question, and a removal can uncover further issues.
  for (;;) {
    rejectDependentRules(drafts);
    const remainingDrafts = drafts.filter((draft) => !draft.isOmitted());
    removeDanglingTextReferences(remainingDrafts, context);
    definition.questions = linkQuestions(remainingDrafts);
    const issues = validateDefinition(definition).filter(({ field }) => field !== "questions");
    if (issues.length === 0) return definition;
    for (const issue of issues)
      rejectIssue(issue, definition, draftsByName.get(issue.questionName ?? ""), settings, context);
  }
}
