import type { Value } from "./values.ts";

/** Everything that an expression can read. Positions are one-based, as in XPath. */
export interface Environment {
  readonly context: { readonly now: string; readonly username?: string; readonly deviceId?: string };
  readonly utcOffsetMinutes: number;
  readAnswer(questionName: string): Value;
  readCurrentAnswer(): Value;
  /** Reads from the given row of each named repeat. */
  readIndexedAnswer(questionName: string, positionsByRepeatName: ReadonlyMap<string, number>): Value;
  /** The position of the repeat row that is, or encloses, the ancestor `levelCount` levels up. */
  readRowPosition(levelCount: number): number;
  readChoiceColumn(column: string): string;
  readChoiceLabel(questionName: string, choiceValue: string): string;
  readTableCell(tableId: string, column: string, keyColumn: string, key: string): string;
  /** Counts towards the limit on the work that a submission may cause. */
  recordSignatureCheck(): void;
}
