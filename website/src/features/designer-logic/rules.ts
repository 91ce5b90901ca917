import type { Question, SurveyDefinition } from "@cairnfield/form-engine";
import {
  formatReference,
  listNamedNodes,
  readLiteral,
  walkTree,
  type ExpressionNode,
} from "@cairnfield/form-engine/authoring";
import { formatLiteral } from "./literals";
import { findQuestionByName } from "./question-lookup";
import { listOperators, type RuleOperator } from "./rule-operators";
import { isSourceOfTree, parseTree, splitOperands, type Connective } from "./syntax-trees";

/** The `subjectName` of a rule about the answer of the question that holds the rule. */
export const CURRENT_ANSWER = ".";

/** `text` is what was typed, or for a reference the question's name. It is "" until it is given. */
export interface RuleValue {
  kind: "literal" | "reference";
  text: string;
}

export interface Rule {
  /** "" until a question is chosen. */
  subjectName: string;
  operatorLabel: string;
  value: RuleValue;
}

export interface RuleSet {
  connective: Connective;
  rules: Rule[];
}

export interface RuleScope {
  definition: SurveyDefinition;
  question: Question;
}

const EMPTY_VALUE: RuleValue = { kind: "literal", text: "" };

export function findSubject(subjectName: string, { definition, question }: RuleScope): Question | undefined {
  return subjectName === CURRENT_ANSWER ? question : findQuestionByName(definition, subjectName);
}

function listSubjectOperators(subjectName: string, scope: RuleScope): RuleOperator[] {
  const subject = findSubject(subjectName, scope);
  return subject ? listOperators(subject.type) : [];
}

export function findOperator(
  { subjectName, operatorLabel }: Rule,
  scope: RuleScope,
): RuleOperator | undefined {
  return listSubjectOperators(subjectName, scope).find(({ label }) => label === operatorLabel);
}

export function createRule(subjectName: string, scope: RuleScope): Rule {
  const [operator] = listSubjectOperators(subjectName, scope);
  return { subjectName, operatorLabel: operator?.label ?? "", value: EMPTY_VALUE };
}

/** Keeps the value when the new operator takes the same kind of value. */
export function setRuleOperator(rule: Rule, operatorLabel: string, scope: RuleScope): Rule {
  const nextRule = { ...rule, operatorLabel };
  const operator = findOperator(nextRule, scope);
  const isValueCompatible =
    rule.value.kind === "reference"
      ? operator?.acceptsReference
      : operator?.valueKind === findOperator(rule, scope)?.valueKind;
  return isValueCompatible ? nextRule : { ...nextRule, value: EMPTY_VALUE };
}

function formatValue(
  { kind, text }: RuleValue,
  { valueKind, acceptsReference }: RuleOperator,
): string | undefined {
  if (valueKind === undefined) return "";
  if (kind === "literal") return formatLiteral(text, valueKind);
  return acceptsReference && text !== "" ? formatReference(text) : undefined;
}

function applyOperator(operator: RuleOperator, subjectName: string, value: RuleValue): string | undefined {
  const valueSource = formatValue(value, operator);
  if (valueSource === undefined) return undefined;
  return operator.format(subjectName === CURRENT_ANSWER ? "." : formatReference(subjectName), valueSource);
}

/** Undefined while the rule is unfinished. */
export function formatRule(rule: Rule, scope: RuleScope): string | undefined {
  const operator = findOperator(rule, scope);
  return operator && applyOperator(operator, rule.subjectName, rule.value);
}

/** Leaves out unfinished rules. Undefined when no rule is finished. */
export function formatRuleSet({ connective, rules }: RuleSet, scope: RuleScope): string | undefined {
  return rules.flatMap((rule) => formatRule(rule, scope) ?? []).join(` ${connective} `) || undefined;
}

/** Undefined unless the rules would give the same syntax tree as `source`. */
export function parseRuleSet(source: string | undefined, scope: RuleScope): RuleSet | undefined {
  if (source === undefined || source.trim() === "") return { connective: "and", rules: [] };
  const root = parseTree(source);
  if (!root) return undefined;
  const connective = splitOperands(root, "or").length > 1 ? "or" : "and";
  const rules = splitOperands(root, connective).map((operand) => parseRule(operand, scope));
  return rules.every((rule) => rule !== undefined) ? { connective, rules } : undefined;
}

/** Takes the first answer as the subject and the last value, then looks for the operator that writes `node`. */
function parseRule(node: ExpressionNode, scope: RuleScope): Rule | undefined {
  const subjectNode = listNamedNodes(node).find(({ kind }) => kind === "reference" || kind === "current");
  if (!subjectNode) return undefined;
  const subjectName = subjectNode.kind === "reference" ? subjectNode.name : CURRENT_ANSWER;
  const value = findLastValue(node);
  const operator = listSubjectOperators(subjectName, scope).find((candidate) =>
    isSourceOfTree(applyOperator(candidate, subjectName, value), node),
  );
  return (
    operator && {
      subjectName,
      operatorLabel: operator.label,
      value: operator.valueKind ? value : EMPTY_VALUE,
    }
  );
}

function findLastValue(root: ExpressionNode): RuleValue {
  let value = EMPTY_VALUE;
  walkTree(root, (node) => {
    const text = readLiteral(node);
    if (text !== undefined) value = { kind: "literal", text };
    if (node.kind === "reference") value = { kind: "reference", text: node.name };
    return text === undefined;
  });
  return value;
}
