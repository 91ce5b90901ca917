import { randomBytes } from "node:crypto";
import { Webhook as Signer } from "standardwebhooks";
import type { WebhookRow } from "./queries.ts";

const SECRET_BYTES = 32;

export type SigningSecrets = Pick<WebhookRow, "secret" | "previousSecret" | "previousSecretExpiresAt">;

export function generateWebhookSecret(): string {
  return `whsec_${randomBytes(SECRET_BYTES).toString("base64")}`;
}

function listActiveSecrets(secrets: SigningSecrets, now: Date): string[] {
  const { secret, previousSecret, previousSecretExpiresAt } = secrets;
  if (previousSecret === null || previousSecretExpiresAt === null) return [secret];
  return previousSecretExpiresAt > now ? [secret, previousSecret] : [secret];
}

/** The Standard Webhooks headers. After a rotation there are two signatures, of which a receiver needs one. */
export function buildSignatureHeaders(
  secrets: SigningSecrets,
  { id, payload }: { id: string; payload: string },
  now: Date,
): Record<string, string> {
  const signatures = listActiveSecrets(secrets, now).map((secret) =>
    new Signer(secret).sign(id, now, payload),
  );
  return {
    "webhook-id": id,
    "webhook-timestamp": String(Math.floor(now.getTime() / 1000)),
    "webhook-signature": signatures.join(" "),
  };
}
