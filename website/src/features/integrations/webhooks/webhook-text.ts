import { format } from "date-fns";
import type { Webhook, WebhookAttempt } from "~/api/webhooks";

const TEXTS_BY_ERROR: Partial<Record<string, string>> = {
  timeout: "No reply within 15 seconds",
  "server stopped": "Interrupted by a restart of the Cairnfield server",
  "private address not in OUTBOUND_ALLOWED_HOSTS":
    "The address is on a private network, which your server’s operator must allow first",
  "reply is incomplete or too large": "The reply was incomplete",
  ENOTFOUND: "No server has that name",
  EAI_AGAIN: "The server’s name could not be looked up",
  ECONNREFUSED: "The connection was refused",
  ECONNRESET: "The connection closed before a reply",
};

/** Leaves out a password or a query string, which often holds a token. */
export function formatEndpoint(url: string): string {
  const { host, pathname } = new URL(url);
  return pathname === "/" ? host : host + pathname;
}

export function describeEvents({ events }: Pick<Webhook, "events">): string {
  if (!events.includes("edit")) return "New responses";
  return events.includes("add") ? "New and edited responses" : "Edited responses";
}

export function describeAttempt({ statusCode, error }: Pick<WebhookAttempt, "statusCode" | "error">): string {
  if (error !== null) {
    if (/CERT|SIGNATURE/.test(error)) return `The endpoint’s certificate is not valid (${error})`;
    return TEXTS_BY_ERROR[error] ?? `The request failed (${error})`;
  }
  const statusText = `Status ${String(statusCode)}`;
  if (statusCode === 410) return `${statusText}: the endpoint asked for no more events`;
  const isRedirect = statusCode !== null && statusCode >= 300 && statusCode < 400;
  return isRedirect ? `${statusText}: redirects are not followed` : statusText;
}

export function formatLogTime(timestamp: string): string {
  return format(timestamp, "d MMM, HH:mm:ss");
}
