import { z } from "zod";

export const parsedTableSchema = z
  .object({
    rows: z
      .array(z.array(z.string()))
      .describe(
        "Trimmed cells, in rows of equal length. A header, if any, is first. Empty rows are left out.",
      ),
    firstRowNumber: z.int().describe("The position of `rows[0]` in the file, from 1."),
  })
  .meta({ id: "ParsedTable" });

export type ParsedTable = z.output<typeof parsedTableSchema>;
