import { sha256 } from "@noble/hashes/sha2.js";

import { encodeUtf8 } from "../../utils/encoding.ts";
import { isEmptyValue, toList, toNumber, toText, type Scalar, type Value } from "../values.ts";
import type { FunctionTable } from "./function-definition.ts";

// The ODK XForms specification fixes the generator (Park-Miller) and the shuffle (inside-out Fisher-Yates),
// so that a seed gives the same order in every client.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 7 ** 5;
const PERIOD = MODULUS - 1;

/** Text that is not a number gives the first 64 bits of its SHA-256, as in ODK. */
function convertToSeed(value: Value, utcOffsetMinutes: number): number {
  if (isEmptyValue(value)) return 0;
  const numericSeed = toNumber(value, utcOffsetMinutes);
  if (Number.isFinite(numericSeed)) return Math.trunc(numericSeed) % MODULUS;
  const hash = sha256(encodeUtf8(toText(value)));
  return Number(new DataView(hash.buffer, hash.byteOffset).getBigInt64(0) % BigInt(MODULUS));
}

/** Returns a function that draws from [0, 1), like Math.random. */
function createGenerator(seed: number): () => number {
  let state = seed > 0 ? seed : seed + PERIOD;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return Math.max(state - 1, 0) / PERIOD;
  };
}

function shuffleScalars(scalars: readonly Scalar[], drawFraction: () => number): Scalar[] {
  const shuffledScalars: Scalar[] = [];
  for (const scalar of scalars) {
    const index = Math.floor(drawFraction() * (shuffledScalars.length + 1));
    shuffledScalars.push(shuffledScalars[index] ?? scalar);
    shuffledScalars[index] = scalar;
  }
  return shuffledScalars;
}

export const SHUFFLE_FUNCTIONS: FunctionTable = {
  randomize: {
    arity: [1, 2],
    isRandom: (argumentCount) => argumentCount === 1,
    evaluate: (args, { utcOffsetMinutes }) => {
      const drawFraction =
        args.count === 1 ? Math.random : createGenerator(convertToSeed(args.getValue(1), utcOffsetMinutes));
      return shuffleScalars(toList(args.getValue(0)), drawFraction);
    },
  },
};
