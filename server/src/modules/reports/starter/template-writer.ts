import {
  Document,
  Footer,
  Header,
  Packer,
  PageNumber,
  Paragraph,
  Tab,
  Table,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  TextRun,
  WidthType,
  type ITableBordersOptions,
  type ITableCellOptions,
} from "docx";
import type { GridColumn, LabelledText, OutlineBlock } from "./outline.ts";
import {
  BRAND_BORDER,
  COLORS,
  CONTENT_WIDTH_TWIPS,
  getAlignment,
  PAGE,
  RIGHT_TAB_STOPS,
  STYLES,
  THIN_BORDER,
} from "./styles.ts";

const ANSWER_COLUMN_WEIGHTS = [2, 3];
const CELL_MARGINS_TWIPS = { top: 70, bottom: 70, left: 110, right: 110 };
const FIGURE_MARGINS_TWIPS = { top: 120, bottom: 120, left: 160, right: 100 };

/** What follows a tab in `text` is set small at the right margin. */
function writeParagraph(style: string, text: string): Paragraph {
  const [mainText, asideText] = text.split("\t");
  if (asideText === undefined) return new Paragraph({ style, text });
  const aside = new TextRun({ style: "Aside", children: [new Tab(), asideText] });
  return new Paragraph({ style, tabStops: RIGHT_TAB_STOPS, children: [new TextRun(mainText ?? ""), aside] });
}

function writeCell(children: Paragraph[], options?: Partial<ITableCellOptions>): TableCell {
  return new TableCell({ children, margins: CELL_MARGINS_TWIPS, ...options });
}

function writeTable(widthWeights: number[], rows: TableRow[], borders: ITableBordersOptions): Table {
  const totalWeight = widthWeights.reduce((sum, weight) => sum + weight, 0);
  return new Table({
    rows,
    layout: TableLayoutType.FIXED,
    width: { type: WidthType.DXA, size: CONTENT_WIDTH_TWIPS },
    columnWidths: widthWeights.map((weight) => Math.floor((weight / totalWeight) * CONTENT_WIDTH_TWIPS)),
    borders: { ...TableBorders.NONE, ...borders },
  });
}

function writeFigures(items: LabelledText[]): Table {
  const options = { shading: { fill: COLORS.tint }, margins: FIGURE_MARGINS_TWIPS };
  const children = items.map(({ label, text }) =>
    writeCell([writeParagraph("FigureLabel", label), writeParagraph("Figure", text)], options),
  );
  const widthWeights = items.map(() => 1);
  return writeTable(widthWeights, [new TableRow({ children, cantSplit: true })], {});
}

function writeAnswers(items: LabelledText[]): Table {
  const rows = items.map(({ label, text }) => {
    const children = [
      writeCell([writeParagraph("Label", label)]),
      writeCell([writeParagraph("Answer", text)]),
    ];
    return new TableRow({ children });
  });
  return writeTable(ANSWER_COLUMN_WEIGHTS, rows, {
    top: THIN_BORDER,
    insideHorizontal: THIN_BORDER,
    bottom: THIN_BORDER,
  });
}

function writeGrid(columns: GridColumn[]): Table {
  const headerCells = columns.map(({ label, isNumeric }) =>
    writeCell([new Paragraph({ style: "ColumnLabel", text: label, alignment: getAlignment(isNumeric) })], {
      borders: { bottom: BRAND_BORDER },
      verticalAlign: "bottom",
    }),
  );
  const cells = columns.map(({ text, isNumeric }) =>
    writeCell([new Paragraph({ style: "Cell", text, alignment: getAlignment(isNumeric) })]),
  );
  return writeTable(
    columns.map(({ widthWeight }) => widthWeight),
    [new TableRow({ children: headerCells, tableHeader: true }), new TableRow({ children: cells })],
    { insideHorizontal: THIN_BORDER, bottom: THIN_BORDER },
  );
}

function writeBlock(block: OutlineBlock): Paragraph | Table {
  switch (block.type) {
    case "paragraph":
      return writeParagraph(block.style, block.text);
    case "figures":
      return writeFigures(block.items);
    case "answers":
      return writeAnswers(block.items);
    case "grid":
      return writeGrid(block.columns);
  }
}

function writeFooter(): Footer {
  const pageNumber = [new Tab(), "Page ", PageNumber.CURRENT, " of ", PageNumber.TOTAL_PAGES];
  const children = [
    new TextRun("Created {@generated_at}"),
    ...pageNumber.map((part) => new TextRun({ children: [part] })),
  ];
  return new Footer({ children: [new Paragraph({ style: "Margin", tabStops: RIGHT_TAB_STOPS, children })] });
}

/** Call it in a worker process. */
export function writeStarterTemplate(outline: OutlineBlock[]): Promise<Buffer> {
  const { widthTwips, heightTwips, marginTwips, topMarginTwips } = PAGE;
  const page = {
    size: { width: widthTwips, height: heightTwips },
    margin: { top: topMarginTwips, bottom: marginTwips, left: marginTwips, right: marginTwips },
  };
  const section = {
    properties: { page },
    headers: { default: new Header({ children: [writeParagraph("Margin", "{@organization}\t{@survey}")] }) },
    footers: { default: writeFooter() },
    // A document cannot end with a table.
    children: [...outline.map(writeBlock), writeParagraph("Margin", "")],
  };
  const author = "Cairnfield";
  return Packer.toBuffer(
    new Document({ creator: author, lastModifiedBy: author, styles: STYLES, sections: [section] }),
  );
}
