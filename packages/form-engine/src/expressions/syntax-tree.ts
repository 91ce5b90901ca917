export type ComparisonOperator = "=" | "!=" | "<" | "<=" | ">" | ">=";
export type BinaryOperator = ComparisonOperator | "or" | "and" | "+" | "-" | "*" | "div" | "mod";

export interface CallNode {
  kind: "call";
  name: string;
  args: ExpressionNode[];
  position: number;
}

/** Operators applied left to right. A list instead of nested pairs keeps a long sum off the call stack. */
export interface ChainNode {
  kind: "chain";
  first: ExpressionNode;
  steps: { operator: BinaryOperator; operand: ExpressionNode }[];
}

export type ExpressionNode =
  | { kind: "literal"; value: string | number }
  /** `${name}`, or a path that ends in a name. */
  | { kind: "reference"; name: string; position: number }
  /** `.` */
  | { kind: "current"; position: number }
  /** `..` or `../..` */
  | { kind: "ancestor"; levelCount: number; position: number }
  /** A bare name, which a choice filter reads from the candidate choice. */
  | { kind: "column"; name: string; position: number }
  | { kind: "negation"; operand: ExpressionNode }
  | ChainNode
  | CallNode;

/** Visits a tree in source order. `visitNode` returns whether to descend into that node's children. */
export function walkTree(node: ExpressionNode, visitNode: (node: ExpressionNode) => boolean): void {
  if (!visitNode(node)) return;
  if (node.kind === "chain") {
    walkTree(node.first, visitNode);
    node.steps.forEach((step) => walkTree(step.operand, visitNode));
  } else if (node.kind === "call") {
    node.args.forEach((argument) => walkTree(argument, visitNode));
  } else if (node.kind === "negation") {
    walkTree(node.operand, visitNode);
  }
}

/** A node that names a question, a choice property or a function. */
export type NamedNode = Extract<ExpressionNode, { position: number }>;

/** In source order. */
export function listNamedNodes(root: ExpressionNode): NamedNode[] {
  const namedNodes: NamedNode[] = [];
  walkTree(root, (node) => {
    if ("position" in node) namedNodes.push(node);
    // The ".." in position(..) is part of the call, and is valid nowhere else.
    return node.kind !== "call" || node.name !== "position";
  });
  return namedNodes;
}

const QUOTED_REFERENCE_PATTERN = /^\s*\$\{([^{}]+)\}\s*$/;

/** Reads an argument that names a question. XLSForm authors quote it in jr:choice-name. */
export function getReferencedName(node: ExpressionNode | undefined): string | undefined {
  if (node?.kind === "reference") return node.name;
  if (node?.kind === "literal") return QUOTED_REFERENCE_PATTERN.exec(String(node.value))?.[1];
  return undefined;
}
