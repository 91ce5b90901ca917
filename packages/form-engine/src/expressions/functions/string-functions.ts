import { MAX_TEXT_ANSWER_LENGTH } from "../../limits.ts";
import { createRandomText, createUuid } from "../../utils/uuid.ts";
import { splitWords, toText, type Scalar } from "../values.ts";
import type { FunctionDefinition, FunctionTable } from "./function-definition.ts";

/** Nested joins over repeat rows would otherwise grow a text exponentially. */
const MAX_JOINED_TEXT_LENGTH = 10 * MAX_TEXT_ANSWER_LENGTH;
const RANDOM_TEXT_ALPHABET = "abcdefghijklmnopqrstuvwxyz0123456789";

function defineBinaryFunction(computeResult: (text: string, search: string) => Scalar): FunctionDefinition {
  return { arity: [2, 2], evaluate: (args) => computeResult(args.getText(0), args.getText(1)) };
}

function joinScalars(scalars: readonly Scalar[], separator: string): string {
  let text = "";
  for (const [index, scalar] of scalars.entries()) {
    text += (index === 0 ? "" : separator) + toText(scalar);
    if (text.length > MAX_JOINED_TEXT_LENGTH) return text.slice(0, MAX_JOINED_TEXT_LENGTH);
  }
  return text;
}

/** Counts code points, so that a surrogate pair is never split. */
function sliceText(text: string, startIndex: number, endIndex: number): string {
  return Number.isNaN(startIndex) ? "" : Array.from(text).slice(startIndex, endIndex).join("");
}

function translateText(text: string, sourceText: string, targetText: string): string {
  const targetCharacters = Array.from(targetText);
  const replacements = new Map<string, string>();
  Array.from(sourceText).forEach((character, index) => {
    if (!replacements.has(character)) replacements.set(character, targetCharacters[index] ?? "");
  });
  return Array.from(text, (character) => replacements.get(character) ?? character).join("");
}

export const STRING_FUNCTIONS: FunctionTable = {
  string: { arity: [1, 1], evaluate: (args) => args.getText(0) },
  "string-length": { arity: [1, 1], evaluate: (args) => Array.from(args.getText(0)).length },
  "normalize-space": { arity: [1, 1], evaluate: (args) => splitWords(args.getText(0)).join(" ") },
  concat: { arity: [1, Infinity], evaluate: (args) => joinScalars(args.listScalars(), "") },
  join: { arity: [2, Infinity], evaluate: (args) => joinScalars(args.listScalars(1), args.getText(0)) },
  contains: defineBinaryFunction((text, search) => text.includes(search)),
  "starts-with": defineBinaryFunction((text, search) => text.startsWith(search)),
  "ends-with": defineBinaryFunction((text, search) => text.endsWith(search)),
  "substring-before": defineBinaryFunction((text, search) =>
    text.includes(search) ? text.slice(0, text.indexOf(search)) : "",
  ),
  "substring-after": defineBinaryFunction((text, search) =>
    text.includes(search) ? text.slice(text.indexOf(search) + search.length) : "",
  ),
  substr: {
    arity: [2, 3],
    evaluate: (args) =>
      sliceText(args.getText(0), args.getNumber(1), args.count === 3 ? args.getNumber(2) : Infinity),
  },
  substring: {
    arity: [2, 3],
    evaluate: (args) => {
      const startIndex = Math.round(args.getNumber(1)) - 1;
      const endIndex = args.count === 3 ? startIndex + Math.round(args.getNumber(2)) : Infinity;
      return sliceText(args.getText(0), Math.max(startIndex, 0), Math.max(endIndex, 0));
    },
  },
  translate: {
    arity: [3, 3],
    evaluate: (args) => translateText(args.getText(0), args.getText(1), args.getText(2)),
  },
  uuid: {
    arity: [0, 1],
    isRandom: () => true,
    evaluate: (args) =>
      args.count === 0
        ? createUuid()
        : createRandomText(Math.min(args.getNumber(0), MAX_TEXT_ANSWER_LENGTH), RANDOM_TEXT_ALPHABET),
  },
};
