import type { Choice } from "../definition/schema.ts";
import type { Environment } from "../expressions/environment.ts";
import type { ExpressionNode } from "../expressions/syntax-tree.ts";
import { toList } from "../expressions/values.ts";
import type { ColumnIndex } from "../utils/column-index.ts";

/** A filter that requires `column = ${name}` is tested only on the choices that the index finds for it. */
export function listChoiceCandidates(
  environment: Environment,
  choiceList: ColumnIndex<Choice>,
  filter: ExpressionNode,
): readonly Choice[] {
  let candidates = choiceList.rows;
  for (const conjunct of listConjuncts(filter)) {
    const equality = matchColumnEquality(conjunct);
    if (!equality) continue;
    const [key = "", ...otherKeys] = toList(environment.readAnswer(equality.questionName));
    // The index is by exact text, whereas the number 1 also equals "01".
    if (typeof key !== "string" || otherKeys.length > 0) continue;
    const matches = choiceList.findRows(equality.column, key);
    if (matches.length < candidates.length) candidates = matches;
  }
  return candidates;
}

/** Splits `a and b and c` into its operands. Any other expression is its own single conjunct. */
function listConjuncts(node: ExpressionNode): ExpressionNode[] {
  if (node.kind !== "chain" || node.steps.at(-1)?.operator !== "and") return [node];
  // Precedence never rises along a chain, so its "and" steps are the last ones.
  const andIndex = node.steps.findIndex((step) => step.operator === "and");
  const head = andIndex === 0 ? node.first : { ...node, steps: node.steps.slice(0, andIndex) };
  return [head, ...node.steps.slice(andIndex).map((step) => step.operand)].flatMap(listConjuncts);
}

function matchColumnEquality(node: ExpressionNode): { column: string; questionName: string } | undefined {
  if (node.kind !== "chain" || node.steps.length !== 1 || node.steps[0]?.operator !== "=") return undefined;
  const operands = [node.first, node.steps[0].operand];
  const column = operands.find((operand) => operand.kind === "column");
  const reference = operands.find((operand) => operand.kind === "reference");
  return column && reference && { column: column.name, questionName: reference.name };
}
