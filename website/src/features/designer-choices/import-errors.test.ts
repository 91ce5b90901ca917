import { expect, test } from "vitest";
import type { Refusal } from "~/api/refusal-text";
import { buildApiError } from "~/test/api-error";
import { describeChoiceFileError } from "./import-errors";

test.each<[Refusal, RegExp]>([
  [{ reason: "not_csv" }, /not a CSV file.*Save As/],
  [{ reason: "unclosed_quote", rowNumber: 7 }, /^Row 7 has a cell whose quotes are not closed/],
  [{ reason: "last_row_truncated", rowNumber: 9 }, /cut off: row 9/],
  [{ reason: "row_limit", maxCount: 200_000 }, /more than 200,000 rows/],
  [{ reason: "cell_limit", maxCount: 2_500_000 }, /more than 2,500,000 cells/],
])("explains %o", (refusal, expectedPattern) => {
  expect(describeChoiceFileError(buildApiError("invalid_file", refusal))).toMatch(expectedPattern);
});

test("names the size limit for a file that is too large", () => {
  expect(describeChoiceFileError(buildApiError("payload_too_large"))).toMatch(/25 MB/);
});
