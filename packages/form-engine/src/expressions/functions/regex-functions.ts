import { RE2JS, RE2JSException } from "re2js";

import { getOrCreateValue } from "../../utils/collections.ts";
import type { FunctionTable } from "./function-definition.ts";

// Matching costs the input's length times the program's size, and a pattern may come from an answer.
const MAX_PATTERN_LENGTH = 2_000;
const MAX_PROGRAM_SIZE = 5_000;
const MAX_CACHED_PATTERN_COUNT = 200;

type CompiledPattern = { status: "compiled"; program: RE2JS } | { status: "invalid"; message: string };

const patternCache = new Map<string, CompiledPattern>();

function compilePattern(pattern: string): CompiledPattern {
  if (pattern.length > MAX_PATTERN_LENGTH) {
    const message = `pattern length ${pattern.length} exceeds MAX_PATTERN_LENGTH ${MAX_PATTERN_LENGTH}`;
    return { status: "invalid", message };
  }
  try {
    const program = RE2JS.compile(pattern);
    if (program.programSize() <= MAX_PROGRAM_SIZE) return { status: "compiled", program };
    const message = `program size ${program.programSize()} exceeds MAX_PROGRAM_SIZE ${MAX_PROGRAM_SIZE}`;
    return { status: "invalid", message };
  } catch (error) {
    if (error instanceof RE2JSException) return { status: "invalid", message: error.message };
    throw error;
  }
}

function getCompiledPattern(pattern: string): CompiledPattern {
  if (patternCache.size > MAX_CACHED_PATTERN_COUNT) patternCache.clear();
  return getOrCreateValue(patternCache, pattern, () => compilePattern(pattern));
}

export const REGEX_FUNCTIONS: FunctionTable = {
  regex: {
    arity: [2, 2],
    findArgumentError: ([, patternNode]) => {
      if (patternNode?.kind !== "literal") return undefined;
      const pattern = getCompiledPattern(String(patternNode.value));
      return pattern.status === "invalid" ? pattern.message : undefined;
    },
    evaluate: (args) => {
      const pattern = getCompiledPattern(args.getText(1));
      return pattern.status === "compiled" && pattern.program.testExact(args.getText(0));
    },
  },
};
