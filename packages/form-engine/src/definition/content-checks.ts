import { listDuplicates } from "../utils/collections.ts";
import { indexQuestionNamesByListId, listChoiceIssues } from "./choice-checks.ts";
import type { DefinitionIssue } from "./issue.ts";
import { findNameIssue, listFieldIssues } from "./question-checks.ts";
import type { LocalizedText, SurveyDefinition } from "./schema.ts";
import { parseTextTemplate } from "./text-template.ts";

const TEXT_FIELDS = ["labels", "hints", "requiredMsg", "constraintMsg"] as const;

/** The checks that block publishing but that compiling does not need, so opening a survey skips them. */
export function listContentIssues(definition: SurveyDefinition): DefinitionIssue[] {
  const { languages, questions, choiceLists, dataTables = [] } = definition;
  return [
    ...listSettingIssues(definition),
    ...listDuplicateIdIssues("languages", languages),
    ...listDuplicateIdIssues("choiceLists", choiceLists.map(getId)),
    ...listDuplicateIdIssues("dataTables", dataTables.map(getId)),
    ...questions.flatMap((question) => findNameIssue(question) ?? []),
    ...questions.flatMap(listFieldIssues),
    ...listChoiceIssues(definition),
    ...listTextIssues(definition),
  ];
}

function getId({ id }: { id: string }): string {
  return id;
}

function listSettingIssues(definition: SurveyDefinition): DefinitionIssue[] {
  const { title, defaultLang, languages, questions, quickCaptureFieldId } = definition;
  const issues: DefinitionIssue[] = [];
  if (title.trim() === "") issues.push({ code: "missing_value", field: "title", message: "title is empty" });
  if (questions.length === 0) {
    issues.push({ code: "missing_value", field: "questions", message: "questions is empty" });
  }
  if (!languages.includes(defaultLang)) {
    const message = `defaultLang "${defaultLang}" is not in languages`;
    issues.push({ code: "invalid_value", field: "defaultLang", message });
  }
  if (quickCaptureFieldId !== undefined) {
    const question = questions.find(({ id }) => id === quickCaptureFieldId);
    if (question?.type !== "select_one" || question.parentRepeatId !== undefined) {
      const message = `quickCaptureFieldId "${quickCaptureFieldId}" is not the id of a select_one outside every repeat`;
      issues.push({ code: "invalid_value", field: "quickCaptureFieldId", message });
    }
  }
  return issues;
}

function listDuplicateIdIssues(field: keyof SurveyDefinition, ids: readonly string[]): DefinitionIssue[] {
  return listDuplicates(ids, (id) => id).map((id) => ({
    code: "duplicate_value",
    field,
    message: `"${id}" is not unique in ${field}`,
  }));
}

/** Finds each `${name}` in a label, hint or message that names no question. */
function listTextIssues({ questions, choiceLists }: SurveyDefinition): DefinitionIssue[] {
  const questionNames = new Set(questions.map(({ name }) => name));
  const issues: DefinitionIssue[] = [];

  function checkTexts(texts: LocalizedText, location: Pick<DefinitionIssue, "questionName" | "field">): void {
    for (const [language, text] of Object.entries(texts)) {
      if (!text.includes("${")) continue;
      for (const part of parseTextTemplate(text)) {
        if (part.kind !== "reference" || questionNames.has(part.text)) continue;
        const message = `the "${language}" text refers to question "${part.text}", which is not in the survey`;
        issues.push({ code: "unknown_name", message, ...location, position: part.position });
      }
    }
  }

  for (const question of questions) {
    for (const field of TEXT_FIELDS)
      checkTexts(question[field] ?? {}, { questionName: question.name, field });
  }
  const questionNamesByListId = indexQuestionNamesByListId(questions);
  for (const { id, items } of choiceLists) {
    const questionName = questionNamesByListId.get(id);
    for (const choice of items) checkTexts(choice.labels, { questionName, field: "choiceLists" });
  }
  return issues;
}
