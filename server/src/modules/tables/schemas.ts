import { z } from "zod";

export const parsedTableSchema = z
  .object({
    rows: z
      .array(z.array(z.string()))
      .describe(
        "Trimmed cells, in rows of equal length. A header, if any, is first. Empty rows are left out.",
      ),
    rowNumbers: z.array(z.int()).describe("The position of each of `rows` in the file, from 1."),
  })
  .meta({ id: "ParsedTable" });

export type ParsedTable = z.output<typeof parsedTableSchema>;
