import { findFunction, type Token } from "@cairnfield/form-engine/authoring";
import { quoteExcerpt } from "../issue-log.ts";

function describeCall(name: string, firstArgument: Token | undefined): string | undefined {
  const argumentText = firstArgument?.kind === "string" ? firstArgument.text : "";
  if (name === "instance") {
    return `looks up instance(${argumentText}), which is not supported. For a CSV file, use pulldata().`;
  }
  if (name === "pulldata" && argumentText.charAt(1) === "@") {
    return `uses Survey123’s pulldata(${argumentText}), which is not supported.`;
  }
  return findFunction(name) ? undefined : `uses the function ${name}(), which is not supported.`;
}

/** Each cause completes a sentence whose subject is the expression. Works on tokens, as these do not parse. */
export function listUnsupportedSyntax(tokens: Token[]): string[] {
  const causes = new Set<string>();
  tokens.forEach(({ kind, text }, index) => {
    const isCall = kind === "name" && tokens[index + 1]?.text === "(";
    const callCause = isCall ? describeCall(text, tokens[index + 2]) : undefined;
    if (callCause) causes.add(callCause);
    if (kind === "reference" && text.includes("last-saved#")) {
      causes.add(`reads the previous response with ${quoteExcerpt(text)}, which is not supported.`);
    }
  });
  const hasLookup = tokens.some(({ text }) => text === "instance");
  if (!hasLookup && tokens.some(({ text }) => text === "[")) {
    causes.add(
      "has an XPath predicate in [ ], which is not supported. Use indexed-repeat(), or a calculate inside the repeat.",
    );
  }
  return [...causes];
}
