import { describeFileError, type DetailRule } from "~/api/refusal-text";

const SAVE_AS_TEXT = "In your spreadsheet, choose Save As, then CSV UTF-8.";

const CHOICE_FILE_RULES: DetailRule[] = [
  [
    /^file is binary/,
    `This is not a CSV file in UTF-8. ${SAVE_AS_TEXT} Or copy the cells and paste them here.`,
  ],
  [/^file is not UTF-8/, `The file is not UTF-8 text. ${SAVE_AS_TEXT}`],
  [/^file is not CSV: it starts with (.+)/, `This is not a CSV file: it starts with $1. ${SAVE_AS_TEXT}`],
  [
    /^row (\d+): .*close the cell's quotes/,
    "Row $1 has a cell whose quotes are not closed. Close them, and write a quote inside a cell twice.",
  ],
  [
    /^row (\d+): file ends after (\d+) of (\d+) columns/,
    "The file looks cut off: row $1 has $2 of $3 columns. If it is complete, add a line break at its end.",
  ],
  [/^file exceeds (\d+ \w+)/, "The file has more than $1. Shorten the list."],
  [/^upload exceeds/, "The file is larger than the limit of 25 MB."],
];

export function describeChoiceFileError(error: unknown): string {
  return describeFileError(error, CHOICE_FILE_RULES);
}
