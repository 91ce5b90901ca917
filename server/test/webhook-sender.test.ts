import { expect, onTestFinished, test, vi } from "vitest";
import { OutboundClient } from "../src/http/outbound-client.ts";
import { REQUEST_TIMEOUT_MS, WebhookSender } from "../src/modules/webhooks/sender.ts";
import { generateWebhookSecret } from "../src/modules/webhooks/signature.ts";
import { FakeClock } from "./support/fake-clock.ts";
import { LOOPBACK_POLICY } from "./support/loopback-server.ts";
import { Receiver } from "./support/webhooks.ts";

test("a request with no reply fails after REQUEST_TIMEOUT_MS", async () => {
  const receiver = await Receiver.start();
  receiver.disableReplies();
  const sender = new WebhookSender(new OutboundClient(LOOPBACK_POLICY), new FakeClock());
  const secrets = { secret: generateWebhookSecret(), previousSecret: null, previousSecretExpiresAt: null };
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());

  const result = sender.sendPayload({ url: receiver.url, ...secrets }, { id: "id", payload: "{}" });
  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect((await result).attempt).toMatchObject({ isSuccessful: false, statusCode: null, error: "timeout" });
});
