import { parseExpression, type ExpressionNode } from "@cairnfield/form-engine/authoring";

export type Connective = "and" | "or";

export function parseTree(source: string): ExpressionNode | undefined {
  const result = parseExpression(source);
  return result.status === "parsed" ? result.root : undefined;
}

function serializeTree(node: ExpressionNode | undefined): string {
  return JSON.stringify(node, (key, value: unknown) => (key === "position" ? undefined : value));
}

/** Whether `source` differs from `node` at most in spacing, quotes and redundant brackets. */
export function isSourceOfTree(source: string | undefined, node: ExpressionNode): boolean {
  return source !== undefined && serializeTree(parseTree(source)) === serializeTree(node);
}

/** The operands that `connective` joins. Any other expression is its own single operand. */
export function splitOperands(node: ExpressionNode, connective: Connective): ExpressionNode[] {
  if (node.kind !== "chain" || node.steps.at(-1)?.operator !== connective) return [node];
  // Precedence never rises along a chain, so the connective's steps are the last ones.
  const index = node.steps.findIndex(({ operator }) => operator === connective);
  const head = index === 0 ? node.first : { ...node, steps: node.steps.slice(0, index) };
  const operands = [head, ...node.steps.slice(index).map(({ operand }) => operand)];
  return operands.flatMap((operand) => splitOperands(operand, connective));
}
