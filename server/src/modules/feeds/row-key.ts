import { z } from "zod";
import { idSchema } from "../../http/schemas.ts";

/** Identifies a table's row, and holds every value that a page is sorted by. */
export interface RowKey {
  responseId: string;
  /** One-based, among the response's rows in the table. */
  rowNumber: number;
  receivedAt: Date;
  latitude: number | null;
  longitude: number | null;
}

const SEPARATOR = "_";

export function encodeRowCursor({ responseId, rowNumber, receivedAt, latitude, longitude }: RowKey): string {
  const fields = [responseId, rowNumber, receivedAt.getTime(), latitude, longitude];
  return Buffer.from(fields.join(SEPARATOR)).toString("base64url");
}

const integerFieldSchema = z
  .string()
  .regex(/^\d{1,13}$/)
  .transform(Number);

const coordinateFieldSchema = z
  .string()
  .transform((text) => (text === "" ? null : Number(text)))
  .pipe(z.number().nullable());

export const rowCursorSchema = z
  .string()
  .transform((cursor) => Buffer.from(cursor, "base64url").toString().split(SEPARATOR))
  .pipe(
    z.tuple(
      [idSchema, integerFieldSchema, integerFieldSchema, coordinateFieldSchema, coordinateFieldSchema],
      "expected the cursor of a next link",
    ),
  )
  .transform(([responseId, rowNumber, receivedAtMs, latitude, longitude]): RowKey => ({
    responseId,
    rowNumber,
    receivedAt: new Date(receivedAtMs),
    latitude,
    longitude,
  }));
