import type { Cell } from "../../datasets/dataset.ts";

/** What a format with fixed-width fields must know before it writes the first row. */
export class ColumnStatistics {
  maxTextBytes = 0;
  hasOuterWhitespace = false;
  minNumber = 0;
  maxNumber = 0;
  /** The decimal places with which every number is read back exactly. */
  maxFractionLength = 0;

  /** Also true of a numeric calculation for which a device sent text. */
  get hasText(): boolean {
    return this.maxTextBytes > 0;
  }

  addCell(cell: Cell): void {
    if (typeof cell === "string") {
      this.maxTextBytes = Math.max(this.maxTextBytes, Buffer.byteLength(cell));
      this.hasOuterWhitespace ||= hasOuterWhitespace(cell);
    } else if (cell !== null) {
      this.minNumber = Math.min(this.minNumber, cell);
      this.maxNumber = Math.max(this.maxNumber, cell);
      this.maxFractionLength = Math.max(this.maxFractionLength, getFractionLength(cell));
    }
  }
}

export function hasOuterWhitespace(text: string): boolean {
  return text.trim().length < text.length;
}

function getFractionLength(value: number): number {
  if (Number.isInteger(value)) return 0;
  const [mantissa = "", exponent = "0"] = String(value).split("e");
  const [, fraction = ""] = mantissa.split(".");
  return fraction.length - Number(exponent);
}
