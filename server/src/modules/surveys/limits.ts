import { BYTES_PER_MEGABYTE } from "../../units.ts";

export const MAX_DEFINITION_BYTES = 50 * BYTES_PER_MEGABYTE;
