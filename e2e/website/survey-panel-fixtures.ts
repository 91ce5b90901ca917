import { expect, type Page } from "@playwright/test";
import type { Receiver } from "./webhook-fixtures";

/** Adds a webhook to `receiver` and sends it a test event, which fails. `page` must be signed in. */
export async function createFailingWebhook(page: Page, surveyId: string, receiver: Receiver) {
  const serverUrl = process.env.SERVER_URL;
  const headers = { Origin: serverUrl };
  receiver.reply = { status: 503, body: "Down for maintenance" };
  const data = { url: receiver.url, events: ["add"] };
  const creation = await page.request.post(`${serverUrl}/surveys/${surveyId}/webhooks`, { headers, data });
  const { id } = await creation.json();
  await expect(await page.request.post(`${serverUrl}/webhooks/${id}/test`, { headers })).toBeOK();
}

export function getPanel(page: Page, name: "Latest responses" | "Needs attention") {
  return page.getByRole("region", { name });
}
