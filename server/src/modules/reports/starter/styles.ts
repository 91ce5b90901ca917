import {
  AlignmentType,
  BorderStyle,
  LineRuleType,
  TabStopType,
  type IBorderOptions,
  type IStylesOptions,
} from "docx";

/** Word measures lengths in twips, of which a point has 20, and fonts in half-points. */
export const PAGE = { widthTwips: 11_906, heightTwips: 16_838, marginTwips: 1_134, topMarginTwips: 1_418 };
export const CONTENT_WIDTH_TWIPS = PAGE.widthTwips - 2 * PAGE.marginTwips;

export const COLORS = {
  brand: "B8147C",
  text: "22141D",
  secondaryText: "65525E",
  line: "E6DCE2",
  tint: "FAF3F7",
};

export const THIN_BORDER: IBorderOptions = { style: BorderStyle.SINGLE, size: 4, color: COLORS.line };
export const BRAND_BORDER: IBorderOptions = { style: BorderStyle.SINGLE, size: 8, color: COLORS.brand };

const RIGHT_TAB_STOP = { type: TabStopType.RIGHT, position: CONTENT_WIDTH_TWIPS };
const SMALL_RUN = { size: 16, color: COLORS.secondaryText };
const LABEL_RUN = { size: 19, color: COLORS.secondaryText };

export const RIGHT_TAB_STOPS = [RIGHT_TAB_STOP];

/** Named styles, so that whoever edits the template can restyle it in one place. */
export const STYLES: IStylesOptions = {
  default: {
    document: {
      run: { font: "Arial", size: 20, color: COLORS.text },
      paragraph: { spacing: { line: 264, lineRule: LineRuleType.AUTO } },
    },
    title: { run: { size: 46, bold: true }, paragraph: { spacing: { after: 40 } } },
    heading1: {
      run: { size: 27, bold: true, color: COLORS.brand },
      paragraph: { spacing: { before: 360, after: 120 }, keepNext: true, outlineLevel: 0 },
    },
    heading2: {
      run: { size: 21, bold: true, color: COLORS.text },
      paragraph: { spacing: { before: 260, after: 90 }, keepNext: true, outlineLevel: 1 },
    },
  },
  characterStyles: [{ id: "Aside", name: "Aside", run: { ...SMALL_RUN, bold: false } }],
  paragraphStyles: [
    { id: "Normal", name: "Normal", quickFormat: true },
    {
      id: "Subtitle",
      name: "Subtitle",
      run: { size: 26, color: COLORS.secondaryText },
      paragraph: { spacing: { after: 240 } },
    },
    { id: "Picture", name: "Picture", paragraph: { spacing: { before: 160 } } },
    { id: "Note", name: "Note", run: SMALL_RUN, paragraph: { spacing: { before: 100 } } },
    { id: "Marker", name: "Loop Marker", run: { ...SMALL_RUN, color: COLORS.brand } },
    { id: "Margin", name: "Header and Footer", run: SMALL_RUN },
    { id: "Label", name: "Label", run: LABEL_RUN },
    { id: "Answer", name: "Answer" },
    { id: "FigureLabel", name: "Figure Label", run: SMALL_RUN, paragraph: { keepNext: true } },
    { id: "Figure", name: "Figure", run: { size: 21, bold: true } },
    {
      id: "ColumnLabel",
      name: "Column Label",
      run: { ...SMALL_RUN, bold: true },
      paragraph: { keepNext: true },
    },
    { id: "Cell", name: "Cell", run: { size: 18 } },
  ],
};

export function getAlignment(isNumeric = false): (typeof AlignmentType)["LEFT" | "RIGHT"] {
  return isNumeric ? AlignmentType.RIGHT : AlignmentType.LEFT;
}
