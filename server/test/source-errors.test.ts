import type { RequestListener } from "node:http";
import { expect, test } from "vitest";
import { OutboundClient } from "../src/http/outbound-client.ts";
import { createFailedRequestError } from "../src/modules/layers/source-errors.ts";
import { getBaseUrl, LOOPBACK_POLICY, startLoopbackServer } from "./support/loopback-server.ts";

test.each<[string, RequestListener]>([
  ["sends no headers", () => undefined],
  ["stalls in the body", (_request, response) => response.write("partial")],
])("a source that %s is refused as a timeout", async (_behavior, requestListener) => {
  const url = getBaseUrl(await startLoopbackServer(requestListener));

  const error = await new OutboundClient(LOOPBACK_POLICY)
    .sendRequest(url, { timeoutMs: 500 })
    .catch((cause: unknown) => cause);

  expect(createFailedRequestError(error).toProblem().refusal).toEqual({ reason: "source_timeout" });
});
