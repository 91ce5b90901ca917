const LINE_HEIGHT_REM = 2.625;
const STACKED_ROW_GAP_REM = 0.625;
const MIN_PLAIN_WIDTH_REM = 13.75;
const MIN_LINK_WIDTH_REM = 9.5;
const STACKED_COLUMN_COUNT = 2;

export interface RowLayout {
  /** The label has a line of its own, above the cascade's cells and the stored value. */
  isStacked: boolean;
  heightRem: number;
}

/** `tableWidthRem` is 0 until the table is measured. */
export function getRowLayout(linkCount: number, tableWidthRem: number): RowLayout {
  const minWidthRem = MIN_PLAIN_WIDTH_REM + linkCount * MIN_LINK_WIDTH_REM;
  const isStacked = linkCount > 0 && tableWidthRem > 0 && tableWidthRem < minWidthRem;
  if (!isStacked) return { isStacked, heightRem: LINE_HEIGHT_REM };
  const lineCount = 1 + Math.ceil((linkCount + 1) / STACKED_COLUMN_COUNT);
  return { isStacked, heightRem: lineCount * LINE_HEIGHT_REM + STACKED_ROW_GAP_REM };
}
