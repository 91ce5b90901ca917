/** A starter template's content. Its texts hold placeholders, and `escapeText` has escaped every label. */
export type OutlineBlock =
  | { type: "paragraph"; style: ParagraphStyle; text: string }
  /** Large figures side by side. */
  | { type: "figures"; items: LabelledText[] }
  /** A label and its value on each row. */
  | { type: "answers"; items: LabelledText[] }
  /** A header row, and one row of placeholders. */
  | { type: "grid"; columns: GridColumn[] };

type ParagraphStyle = "Title" | "Subtitle" | "Heading1" | "Heading2" | "Picture" | "Note" | "Marker";

export interface LabelledText {
  label: string;
  text: string;
}

export interface GridColumn extends LabelledText {
  /** Relative to the other columns'. */
  widthWeight: number;
  isNumeric?: boolean;
}

export function escapeText(text: string): string {
  return text
    .replace(/[\s\p{Cc}\uFFFE\uFFFF]+/gu, " ")
    .replace(/[{}]/g, (brace) => (brace === "{" ? "{@left_brace}" : "{@right_brace}"));
}

export function createParagraph(style: ParagraphStyle, text: string): OutlineBlock {
  return { type: "paragraph", style, text };
}

/** Puts the start and end in paragraphs of their own, which filling removes. */
export function wrapBlocks(start: string, blocks: OutlineBlock[], end: string): OutlineBlock[] {
  return [createParagraph("Marker", start), ...blocks, createParagraph("Marker", end)];
}

/** A grid whose row is repeated by the loop. It has at least two columns. */
export function createLoopGrid(loopName: string, columns: GridColumn[]): OutlineBlock {
  return {
    type: "grid",
    columns: columns.map((column, index) => {
      const start = index === 0 ? `{#${loopName}}` : "";
      const end = index === columns.length - 1 ? `{/${loopName}}` : "";
      return { ...column, text: start + column.text + end };
    }),
  };
}
