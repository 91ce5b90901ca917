import type { Choice, Question, SurveyDefinition } from "@cairnfield/form-engine";
import {
  formatReference,
  getChoiceCell,
  isSelectType,
  listNamedNodes,
  type ExpressionNode,
} from "@cairnfield/form-engine/authoring";
import { findQuestionByName, getChoices, listChoiceColumns } from "~/features/designer-logic/question-lookup";
import { mapItems } from "~/features/designer-logic/structural-sharing";
import { isSourceOfTree, parseTree, splitOperands } from "~/features/designer-logic/syntax-trees";
import { setChoices, setQuestionField } from "./choice-lists";
import { deriveColumnName } from "./choice-values";

/** A choice is offered when its `column` holds the answer to `parent`. */
export interface CascadeLink {
  parent: Question;
  column: string;
}

function formatLink({ parent, column }: CascadeLink): string {
  const reference = formatReference(parent.name);
  return parent.type === "select_multiple" ? `selected(${reference}, ${column})` : `${column} = ${reference}`;
}

function parseLink(node: ExpressionNode, definition: SurveyDefinition): CascadeLink | undefined {
  const namedNodes = listNamedNodes(node);
  const column = namedNodes.find((namedNode) => namedNode.kind === "column");
  const reference = namedNodes.find((namedNode) => namedNode.kind === "reference");
  const parent = reference && findQuestionByName(definition, reference.name);
  if (!column || column.name === "name" || !parent || !isSelectType(parent.type)) return undefined;
  const link = { parent, column: column.name };
  const mirroredSource =
    parent.type === "select_one" ? `${formatReference(parent.name)} = ${column.name}` : undefined;
  return isSourceOfTree(formatLink(link), node) || isSourceOfTree(mirroredSource, node) ? link : undefined;
}

/** Undefined when the question's filter is more than links joined by `and`. */
export function parseCascade(
  definition: SurveyDefinition,
  { choiceFilter }: Question,
): CascadeLink[] | undefined {
  if (choiceFilter === undefined || choiceFilter.trim() === "") return [];
  const root = parseTree(choiceFilter);
  const links = root && splitOperands(root, "and").map((operand) => parseLink(operand, definition));
  return links?.every((link) => link !== undefined) ? links : undefined;
}

export function setChoiceCell(choice: Choice, column: string, value: string): Choice {
  return { ...choice, properties: { ...choice.properties, [column]: value } };
}

/** Maps each stored value to itself, and each lower-case value or label to its stored value. */
function indexParentValues(parentChoices: readonly Choice[]): Map<string, string> {
  return new Map([
    ...parentChoices.flatMap(({ value, labels }) =>
      [...Object.values(labels), value].map((text) => [text.toLowerCase(), value] as const),
    ),
    ...parentChoices.map(({ value }) => [value, value] as const),
  ]);
}

function findParentValue(parentValues: Map<string, string>, cell: string): string | undefined {
  return cell === "" ? undefined : (parentValues.get(cell) ?? parentValues.get(cell.toLowerCase()));
}

/** People write a parent's label in the column, whereas the filter compares its stored value. */
export function resolveParentLabels(
  definition: SurveyDefinition,
  choices: Choice[],
  links: CascadeLink[],
): Choice[] {
  return links.reduce((items, { parent, column }) => {
    const parentValues = indexParentValues(getChoices(definition, parent));
    return mapItems(items, (choice) => {
      const cell = getChoiceCell(choice, column);
      const value = findParentValue(parentValues, cell) ?? cell;
      return value === cell ? choice : setChoiceCell(choice, column, value);
    });
  }, choices);
}

/** Uses the column that names the parent's choices most often, and otherwise a new one. */
export function createLink(definition: SurveyDefinition, choices: Choice[], parent: Question): CascadeLink {
  const parentValues = indexParentValues(getChoices(definition, parent));
  const candidates = listChoiceColumns(choices).map((column) => ({
    column,
    matchCount: choices.filter((choice) => findParentValue(parentValues, getChoiceCell(choice, column)))
      .length,
  }));
  const [bestCandidate] = candidates.sort((left, right) => right.matchCount - left.matchCount);
  return { parent, column: bestCandidate?.matchCount ? bestCandidate.column : deriveColumnName(parent.name) };
}

export function setCascade(
  definition: SurveyDefinition,
  question: Question,
  links: CascadeLink[],
): SurveyDefinition {
  const choices = resolveParentLabels(definition, getChoices(definition, question), links);
  const filter = links.map(formatLink).join(" and ") || undefined;
  return setQuestionField(setChoices(definition, question, choices), question.id, "choiceFilter", filter);
}

/** The choices that no answer to the parent would offer. */
export function countOrphanedChoices(
  choices: readonly Choice[],
  column: string,
  parentChoices: readonly Choice[],
): number {
  const parentValues = new Set(parentChoices.map(({ value }) => value));
  return choices.filter((choice) => !parentValues.has(getChoiceCell(choice, column))).length;
}
