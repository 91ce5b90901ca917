import { z } from "zod";
import { idSchema } from "../../http/schemas.ts";

/** The sort key of a page's last response. */
export interface ResponseCursor {
  receivedAt: Date;
  id: string;
}

const SEPARATOR = "_";

export function encodeCursor({ receivedAt, id }: ResponseCursor): string {
  return Buffer.from([receivedAt.getTime(), id].join(SEPARATOR)).toString("base64url");
}

export const cursorSchema = z
  .string()
  .transform((cursor) => Buffer.from(cursor, "base64url").toString().split(SEPARATOR))
  .pipe(z.tuple([z.string().regex(/^\d{1,13}$/), idSchema], "expected the nextCursor of a previous page"))
  .transform(([receivedAtMs, id]): ResponseCursor => ({ receivedAt: new Date(Number(receivedAtMs)), id }));
