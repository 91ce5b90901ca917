import { formatReference, parseTextTemplate } from "@cairnfield/form-engine/authoring";

/** A label without its Markdown emphasis delimiters. A `${name}` reference is kept. */
export function removeEmphasis(label: string): string {
  return parseTextTemplate(label)
    .map(({ kind, text }) => (kind === "reference" ? formatReference(text) : text))
    .join("");
}
