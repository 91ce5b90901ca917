import {
  validateDefinition,
  type DefinitionIssue,
  type Question,
  type SurveyDefinition,
} from "@cairnfield/form-engine";
import { listPlainWords } from "~/text/words";
import { isContainerKind, type QuestionKind } from "./question-kinds";
import { collectReferencedNames } from "./references";

const MAX_DERIVED_NAME_LENGTH = 32;
const NUMERIC_SUFFIX_PATTERN = /_\d{1,3}$/;

/** "Crown dieback (%)" gives "crown_dieback". Words are kept whole while they fit. */
export function deriveName(label: string, kind: QuestionKind): string {
  const [firstWord, ...otherWords] = listPlainWords(label);
  if (firstWord === undefined) return isContainerKind(kind) ? "group" : "question";

  let name = Array.from(firstWord).slice(0, MAX_DERIVED_NAME_LENGTH).join("");
  for (const word of otherWords) {
    if (name.length + 1 + word.length > MAX_DERIVED_NAME_LENGTH) break;
    name += `_${word}`;
  }
  return /^\p{L}/u.test(name) ? name : `q_${name}`;
}

/** Whether the name is what its label gives, so was not chosen by hand. */
export function hasDerivedName({ name, labels, type }: Question, language: string): boolean {
  const derivedName = deriveName(labels[language] ?? "", type);
  return name === derivedName || removeNumericSuffix(name) === derivedName;
}

export function removeNumericSuffix(name: string): string {
  return name.replace(NUMERIC_SUFFIX_PATTERN, "");
}

export function createUniqueName(baseName: string, reservedNames: ReadonlySet<string>): string {
  let name = baseName;
  for (let suffix = 2; reservedNames.has(name); suffix++) name = `${baseName}_${suffix}`;
  return name;
}

/** Names that a generated name must avoid, or it would adopt a deleted question's references or answers. */
export function collectReservedNames(
  definition: SurveyDefinition,
  publishedNames: ReadonlySet<string> = new Set(),
): Set<string> {
  const names = collectReferencedNames(definition);
  for (const { name } of definition.questions) names.add(name);
  for (const name of publishedNames) names.add(name);
  return names;
}

/** What is wrong with `name` for the question `id`. The engine checks a survey of only that name's users. */
export function findNameIssue(
  definition: SurveyDefinition,
  id: string,
  name: string,
): DefinitionIssue | undefined {
  const otherIds = definition.questions
    .filter((other) => other.name === name && other.id !== id)
    .map((other) => other.id);
  const questions = [id, ...otherIds].map((questionId): Question => ({
    id: questionId,
    name,
    type: "text",
    order: 1,
    labels: {},
  }));
  const issues = validateDefinition({
    title: "",
    defaultLang: "",
    languages: [],
    questions,
    choiceLists: [],
  });
  return issues.find(({ field }) => field === "name");
}
