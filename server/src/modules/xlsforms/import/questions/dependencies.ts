import {
  getOrCreateValue,
  getReferenceName,
  indexItems,
  listTokens,
} from "@cairnfield/form-engine/authoring";
import { isInvisible } from "./appearances.ts";
import { isRuleField, RULES, type QuestionDraft, type RuleField } from "./question-draft.ts";

const RULE_FIELDS = Object.keys(RULES).filter(isRuleField);

function listReferencedNames(source = ""): string[] {
  return listTokens(source).flatMap((token) => getReferenceName(token) ?? []);
}

function isInsideGroup(draft: QuestionDraft, group: QuestionDraft): boolean {
  const { parent } = draft;
  return parent?.question.type === "group" && (parent === group || isInsideGroup(parent, group));
}

/** A group whose condition reads a hidden field inside it would be a cycle. The field works as well above it. */
export function hoistConditionInputs(drafts: QuestionDraft[]): QuestionDraft[] {
  const draftsByName = indexItems(drafts, ({ question }) => question.name);
  const orderedDrafts = new Set<QuestionDraft>();
  for (const draft of drafts) {
    for (const name of draft.question.type === "group" ? listReferencedNames(draft.question.relevant) : []) {
      const input = draftsByName.get(name);
      if (!input || !isInsideGroup(input, draft) || !isInvisible(input.question)) continue;
      input.parent = draft.parent;
      orderedDrafts.add(input);
      input.addWarning(
        "name",
        `${input.getQuotedName()} is moved above the group ${draft.getQuotedName()}, whose relevant reads it.`,
      );
    }
    orderedDrafts.add(draft);
  }
  return [...orderedDrafts];
}

/** Removes each rule that reads an omitted question, which can omit a calculate, and so on. */
export function rejectDependentRules(drafts: QuestionDraft[]): void {
  const omittedDrafts = new Set(drafts.filter((draft) => draft.isOmitted()));
  if (omittedDrafts.size === 0) return;
  const readersByName = new Map<string, { reader: QuestionDraft; field: RuleField }[]>();
  for (const reader of drafts) {
    for (const field of RULE_FIELDS) {
      for (const name of listReferencedNames(reader.question[field])) {
        getOrCreateValue(readersByName, name, () => []).push({ reader, field });
      }
    }
  }
  // A Set's iterator also visits what is added meanwhile.
  for (const omittedDraft of omittedDrafts) {
    for (const { reader, field } of readersByName.get(omittedDraft.question.name) ?? []) {
      if (omittedDrafts.has(reader) || reader.question[field] === undefined) continue;
      const { rowNumber } = omittedDraft.entry.row;
      reader.rejectRule(field, [
        `refers to ${omittedDraft.getQuotedName()} of row ${rowNumber}, which cannot be imported.`,
      ]);
      if (reader.isRejected) omittedDrafts.add(reader);
    }
  }
}
