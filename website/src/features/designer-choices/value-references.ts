import type { Question, SurveyDefinition } from "@cairnfield/form-engine";
import {
  getChoiceCell,
  getReferenceName,
  listTokens,
  quoteText,
  replaceTokens,
  type Token,
} from "@cairnfield/form-engine/authoring";
import { listExpressions, mapExpressions } from "~/features/designer-logic/expression-fields";
import type { ExpressionSite } from "~/features/designer-logic/expression-fields";
import { getChoices, getQuestionLabel } from "~/features/designer-logic/question-lookup";
import { mapItems } from "~/features/designer-logic/structural-sharing";
import { parseCascade, setChoiceCell } from "./cascades";
import { listQuestionsWithSameList, setChoices } from "./choice-lists";

const EQUALITY_SYMBOLS = ["=", "==", "!="];
const OPERAND_BOUNDARIES = [undefined, "(", ")", ",", "and", "or", "not"];
const MAX_LISTED_NAME_COUNT = 3;

/** The names of the questions that show one list. */
type OwnerNames = ReadonlySet<string>;

function collectOwnerNames(definition: SurveyDefinition, question: Question): OwnerNames {
  return new Set(listQuestionsWithSameList(definition, question).map(({ name }) => name));
}

function isOwnedSite({ question }: ExpressionSite, ownerNames: OwnerNames): boolean {
  return question !== undefined && ownerNames.has(question.name);
}

/** Whether `token` reads a stored value of the list. */
function isListOperand(token: Token | undefined, site: ExpressionSite, ownerNames: OwnerNames): boolean {
  const name = getReferenceName(token);
  const isOwnValue = name === "." || (site.field === "choiceFilter" && token?.text === "name");
  return isOwnValue ? isOwnedSite(site, ownerNames) : name !== undefined && ownerNames.has(name);
}

function isAnswerSite(site: ExpressionSite, ownerNames: OwnerNames): boolean {
  return isOwnedSite(site, ownerNames) && (site.field === "defaultValue" || site.field === "calculation");
}

function readTokenText({ kind, text }: Token): string | undefined {
  if (kind === "number") return text;
  return kind === "string" ? text.slice(1, -1) : undefined;
}

/** The questions whose cascade follows the list, each with the column that holds the list's values. */
function listChildColumns(
  definition: SurveyDefinition,
  ownerNames: OwnerNames,
): { child: Question; column: string }[] {
  return definition.questions.flatMap((child) => {
    const isCandidate = listTokens(child.choiceFilter ?? "").some((token) =>
      ownerNames.has(getReferenceName(token) ?? ""),
    );
    const links = isCandidate ? (parseCascade(definition, child) ?? []) : [];
    return links.filter(({ parent }) => ownerNames.has(parent.name)).map(({ column }) => ({ child, column }));
  });
}

/** The labels of the questions whose rules, defaults or cascades may name one of the list's `values`. */
export function listValueReaders(
  definition: SurveyDefinition,
  question: Question,
  values: ReadonlySet<string>,
): string[] {
  const ownerNames = collectOwnerNames(definition, question);
  // Each keystroke in a label asks about one value, so most expressions need not be tokenized.
  const [requiredText = ""] = values.size === 1 ? values : [];
  const sites = listExpressions(definition).filter((site) => {
    if (!site.source.includes(requiredText)) return false;
    const tokens = listTokens(site.source);
    const texts = tokens.flatMap((token) => readTokenText(token) ?? []);
    if (isAnswerSite(site, ownerNames)) {
      return texts.some((text) => values.has(text) || text.split(" ").some((word) => values.has(word)));
    }
    return (
      tokens.some((token) => isListOperand(token, site, ownerNames)) && texts.some((text) => values.has(text))
    );
  });
  const children = listChildColumns(definition, ownerNames).filter(({ child, column }) =>
    getChoices(definition, child).some((choice) => values.has(getChoiceCell(choice, column))),
  );
  const readers = new Set([...sites.map((site) => site.question), ...children.map(({ child }) => child)]);
  return Array.from(readers, (reader) => (reader ? getQuestionLabel(definition, reader) : "Response title"));
}

/** Such as "“Task”, “Photo”, “Notes” and 2 more". */
export function formatNames(names: readonly string[]): string {
  const quotedNames = names.slice(0, MAX_LISTED_NAME_COUNT).map((name) => `“${name}”`);
  const otherCount = names.length - quotedNames.length;
  return new Intl.ListFormat("en-GB").format(
    otherCount > 0 ? [...quotedNames, `${otherCount} more`] : quotedNames,
  );
}

/** Recognises `answer = 'x'`, `'x' = answer` and `selected(answer, 'x')` around the literal at `index`. */
function isComparedWithList(
  tokens: Token[],
  index: number,
  site: ExpressionSite,
  ownerNames: OwnerNames,
): boolean {
  const getText = (offset: number): string | undefined => tokens[index + offset]?.text;
  if (getText(-4) === "selected" && getText(-1) === "," && getText(1) === ")") {
    return isListOperand(tokens[index - 2], site, ownerNames);
  }
  return [-1, 1].some(
    (direction) =>
      EQUALITY_SYMBOLS.includes(getText(direction) ?? "") &&
      isListOperand(tokens[index + 2 * direction], site, ownerNames) &&
      OPERAND_BOUNDARIES.includes(getText(-direction)) &&
      OPERAND_BOUNDARIES.includes(getText(3 * direction)),
  );
}

/** Rewrites the comparisons, plain defaults and cascades that name `oldValue`. Other uses are left. */
export function renameValueReferences(
  definition: SurveyDefinition,
  question: Question,
  oldValue: string,
  newValue: string,
): SurveyDefinition {
  const ownerNames = collectOwnerNames(definition, question);
  const renamed = mapExpressions(definition, (site) => {
    if (!site.source.includes(oldValue)) return site.source;
    return replaceTokens(site.source, (token, index, tokens) => {
      const text = readTokenText(token);
      if (text !== undefined && tokens.length === 1 && isAnswerSite(site, ownerNames)) {
        const values = site.question?.type === "select_multiple" ? text.split(" ") : [text];
        const nextValues = values.map((value) => (value === oldValue ? newValue : value));
        return values.includes(oldValue) ? quoteText(nextValues.join(" ")) : undefined;
      }
      return text === oldValue && isComparedWithList(tokens, index, site, ownerNames)
        ? quoteText(newValue)
        : undefined;
    });
  });
  return listChildColumns(definition, ownerNames).reduce((result, { child, column }) => {
    const items = mapItems(getChoices(result, child), (choice) =>
      getChoiceCell(choice, column) === oldValue ? setChoiceCell(choice, column, newValue) : choice,
    );
    return setChoices(result, child, items);
  }, renamed);
}
