import type { Environment } from "../environment.ts";
import type { ExpressionNode } from "../syntax-tree.ts";
import type { Value } from "../values.ts";
import type { CallArguments } from "./call-arguments.ts";

export interface FunctionDefinition {
  arity: readonly [min: number, max: number];
  /** The result depends on the form context. */
  readsContext?: boolean;
  /** The server keeps a calculation that calls this function as it was sent. */
  isVolatile?: boolean;
  /** Whether the result differs on every call, which also makes the call volatile. */
  isRandom?: (argumentCount: number) => boolean;
  /** Runs before publishing. Returns a message when the arguments can never be valid. */
  findArgumentError?: (nodes: readonly ExpressionNode[]) => string | undefined;
  evaluate: (args: CallArguments, environment: Environment) => Value;
}

export type FunctionTable = Readonly<Record<string, FunctionDefinition>>;
