import type { components } from "@cairnfield/api-types";
import { z } from "zod";
import type { ApiClient } from "./client";

type PortalReply = components["schemas"]["Portal"];

const PORTAL_TIMEOUT_MS = 15_000;

const portalSchema = z.object({ product: z.literal("cairnfield"), name: z.string() });

export function fetchPortal(client: ApiClient, baseUrl: string): Promise<PortalReply> {
  return client.sendRequest(
    { baseUrl },
    { method: "GET", path: "/portal", replySchema: portalSchema, timeoutMs: PORTAL_TIMEOUT_MS },
  );
}
