import type { Environment } from "../environment.ts";
import { getReferencedName, type ExpressionNode } from "../syntax-tree.ts";
import { toBoolean, toList, toNumber, toText, type Scalar, type Value } from "../values.ts";

type NodeEvaluator = (node: ExpressionNode, environment: Environment) => Value;

/** Evaluates an argument when it is read, so `if` skips its other branch. Read each argument once. */
export class CallArguments {
  readonly count: number;
  private readonly nodes: readonly ExpressionNode[];
  private readonly environment: Environment;
  private readonly evaluateNode: NodeEvaluator;

  constructor(nodes: readonly ExpressionNode[], environment: Environment, evaluateNode: NodeEvaluator) {
    this.count = nodes.length;
    this.nodes = nodes;
    this.environment = environment;
    this.evaluateNode = evaluateNode;
  }

  getValue(index: number): Value {
    const node = this.nodes[index];
    if (!node) throw new Error(`argument index ${index} is out of range for ${this.count} arguments`);
    return this.evaluateNode(node, this.environment);
  }

  getBoolean(index: number): boolean {
    return toBoolean(this.getValue(index));
  }

  getNumber(index: number): number {
    return toNumber(this.getValue(index), this.environment.utcOffsetMinutes);
  }

  getText(index: number): string {
    return toText(this.getValue(index));
  }

  getQuestionName(index: number): string {
    const name = getReferencedName(this.nodes[index]);
    if (name === undefined) throw new Error(`argument index ${index} is not a question reference`);
    return name;
  }

  /** Flattens the arguments from `startIndex` on, a repeat's rows included, into one list. */
  listScalars(startIndex = 0): readonly Scalar[] {
    const lists = this.nodes
      .slice(startIndex)
      .map((node) => toList(this.evaluateNode(node, this.environment)));
    const [firstList = [], ...otherLists] = lists;
    return firstList.concat(...otherLists);
  }
}
