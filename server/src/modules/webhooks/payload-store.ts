import type { Database } from "../../db/database.ts";
import { storePayload, type DeliveryRow } from "./log-queries.ts";
import { findEventResponse } from "./payload-queries.ts";
import { buildPayload } from "./payload.ts";

/**
 * Builds the payload on first use and stores it, so that a later change of a name or title cannot alter it.
 * Returns undefined if the delivery has been deleted with its webhook or response.
 */
export async function loadPayload(
  database: Database,
  delivery: DeliveryRow,
  publicUrl: string,
): Promise<string | undefined> {
  if (delivery.payload !== null) return delivery.payload;
  const response = await findEventResponse(database, delivery.id);
  return response && storePayload(database, delivery.id, buildPayload(delivery, response, publicUrl));
}
