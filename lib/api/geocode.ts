import type { components } from "@cairnfield/api-types";
import { z } from "zod";
import type { ApiClient, PortalConnection } from "./client";

const GEOCODE_TIMEOUT_MS = 15_000;

const addressMatchSchema = z.object({ lat: z.number(), lon: z.number(), label: z.string() });

export type AddressMatch = components["schemas"]["GeocodeResult"];

export function fetchAddressMatches(
  client: ApiClient,
  connection: PortalConnection,
  query: string,
  publicCode: string | null,
): Promise<AddressMatch[]> {
  return client.sendRequest(connection, {
    method: "GET",
    path: "/geocode",
    queryParameters: { q: query, publicCode },
    replySchema: z.array(addressMatchSchema),
    timeoutMs: GEOCODE_TIMEOUT_MS,
  });
}
