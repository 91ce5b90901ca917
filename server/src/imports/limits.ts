import { BYTES_PER_MEGABYTE } from "../units.ts";

export const MAX_IMPORT_BYTES = 25 * BYTES_PER_MEGABYTE;
/** For a workbook and the files that it refers to. */
export const MAX_IMPORT_TOTAL_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_FILE_COUNT = 100;
