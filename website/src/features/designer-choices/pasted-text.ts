const HEADER_LINE_PATTERN = /(?:^|[,;])\s*(?:value|name|code|label(?::[^,;]*)?)\s*(?:$|[,;])/i;
const CODED_LINE_PATTERN = /^[\p{Ll}\d_.-]+(?:;|,(?![\s\d]))/u;

function splitLines(text: string): string[] {
  return text.split(/\r?\n/);
}

/** Tells `oak,Oak` from a label that has a comma, such as "Yes, always". A spreadsheet pastes tabs. */
export function guessHasColumns(text: string): boolean {
  const lines = splitLines(text).filter((line) => line.trim() !== "");
  return (
    text.includes("\t") ||
    HEADER_LINE_PATTERN.test(lines[0] ?? "") ||
    (lines.length > 0 && lines.every((line) => CODED_LINE_PATTERN.test(line)))
  );
}

/** Without columns each line is quoted, so that the server's reader leaves it whole. */
export function createPastedFile(text: string, hasColumns: boolean): File {
  const quotedLines = splitLines(text).map((line) => `"${line.replaceAll('"', '""')}"`);
  // The final line break tells the server that a short last line was not cut off.
  return new File([hasColumns ? text : quotedLines.join("\n"), "\n"], "pasted.csv", { type: "text/csv" });
}
