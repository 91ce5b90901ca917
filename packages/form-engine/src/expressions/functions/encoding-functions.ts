import * as ed25519 from "@noble/ed25519";
import { md5, sha1 } from "@noble/hashes/legacy.js";
import { sha256, sha384, sha512 } from "@noble/hashes/sha2.js";
import { base64, hex } from "@scure/base";

import { decodeBase64, decodeUtf8, encodeUtf8 } from "../../utils/encoding.ts";
import type { Environment } from "../environment.ts";
import type { ExpressionNode } from "../syntax-tree.ts";
import type { CallArguments } from "./call-arguments.ts";
import type { FunctionTable } from "./function-definition.ts";

const SIGNATURE_BYTES = 64;
const PUBLIC_KEY_BYTES = 32;

const HASHES_BY_ALGORITHM = new Map<string, (bytes: Uint8Array) => Uint8Array>([
  ["MD5", md5],
  ["SHA-1", sha1],
  ["SHA-256", sha256],
  ["SHA-384", sha384],
  ["SHA-512", sha512],
]);
const CODECS_BY_ENCODING = new Map([
  ["base64", base64],
  ["hex", hex],
]);

// Enables the library's synchronous functions, which need no Web Crypto.
ed25519.hashes.sha512 = sha512;

function findOptionError(
  node: ExpressionNode | undefined,
  options: ReadonlyMap<string, unknown>,
): string | undefined {
  if (node?.kind !== "literal" || options.has(String(node.value))) return undefined;
  return `"${node.value}" is not one of ${[...options.keys()].join(", ")}`;
}

function computeDigest(args: CallArguments): string {
  const computeHash = HASHES_BY_ALGORITHM.get(args.getText(1));
  const codec = CODECS_BY_ENCODING.get(args.count === 3 ? args.getText(2) : "base64");
  return computeHash && codec ? codec.encode(computeHash(encodeUtf8(args.getText(0)))) : "";
}

/** The first argument is an Ed25519 signature followed by its message. Both arguments are Base64. */
function extractSignedText(args: CallArguments, environment: Environment): string {
  const signedBytes = decodeBase64(args.getText(0));
  const publicKey = decodeBase64(args.getText(1));
  if (!signedBytes || signedBytes.length < SIGNATURE_BYTES || publicKey?.length !== PUBLIC_KEY_BYTES)
    return "";
  environment.recordSignatureCheck();
  const signature = signedBytes.subarray(0, SIGNATURE_BYTES);
  const message = signedBytes.subarray(SIGNATURE_BYTES);
  return ed25519.verify(signature, message, publicKey, { zip215: false }) ? (decodeUtf8(message) ?? "") : "";
}

export const ENCODING_FUNCTIONS: FunctionTable = {
  "base64-decode": {
    arity: [1, 1],
    evaluate: (args) => {
      const bytes = decodeBase64(args.getText(0));
      return (bytes && decodeUtf8(bytes)) ?? "";
    },
  },
  digest: {
    arity: [2, 3],
    findArgumentError: ([, algorithmNode, encodingNode]) =>
      findOptionError(algorithmNode, HASHES_BY_ALGORITHM) ??
      findOptionError(encodingNode, CODECS_BY_ENCODING),
    evaluate: computeDigest,
  },
  "extract-signed": { arity: [2, 2], evaluate: extractSignedText },
};
