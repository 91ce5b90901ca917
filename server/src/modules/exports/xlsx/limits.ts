// Excel's limits, in UTF-16 code units.
export const MAX_SHEET_NAME_LENGTH = 31;
export const MAX_CELL_LENGTH = 32_767;
