export function formatReference(name: string): string {
  return `\${${name}}`;
}

/** The language has no escapes, so text with both kinds of quote is built with `concat`. */
export function quoteText(text: string): string {
  if (!text.includes("'")) return `'${text}'`;
  if (!text.includes('"')) return `"${text}"`;
  return `concat('${text.split("'").join(`', "'", '`)}')`;
}
