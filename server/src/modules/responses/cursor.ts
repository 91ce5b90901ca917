import { z } from "zod";
import { idSchema } from "../../http/schemas.ts";

/** The sort key of a page's last response. */
export interface ResponseCursor {
  receivedAt: Date;
  id: string;
}

const SEPARATOR = "_";
const cursorPartsSchema = z.tuple([z.string().regex(/^\d{1,13}$/), idSchema]);

export function encodeCursor({ receivedAt, id }: ResponseCursor): string {
  return Buffer.from([receivedAt.getTime(), id].join(SEPARATOR)).toString("base64url");
}

export const cursorSchema = z.string().transform((cursor, context): ResponseCursor => {
  const parts = cursorPartsSchema.safeParse(Buffer.from(cursor, "base64url").toString().split(SEPARATOR));
  if (!parts.success) {
    context.addIssue("expected the nextCursor of a previous page");
    return z.NEVER;
  }
  const [receivedAtMs, id] = parts.data;
  return { receivedAt: new Date(Number(receivedAtMs)), id };
});
