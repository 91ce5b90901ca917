import { expect } from "@playwright/test";
import { ROAD_DEFECTS } from "@/dev/demo/road-defects";
import { MARKUP_TEXT } from "../support/website-driver";
import { test as baseTest } from "./fixtures";
import { addWebhook, provideReceiver, submitDefect, type Receiver } from "./webhook-fixtures";

const MENU_NAME = /^Actions for 127/;

const test = baseTest.extend<{ receiver: Receiver; surveyId: string }>({
  receiver: provideReceiver,
  surveyId: async ({ admin }, provide) => provide(await admin.publishSurvey(ROAD_DEFECTS, {})),
});

test.beforeEach(async ({ site, surveyId, receiver }) => {
  await site.openPage(`/surveys/${surveyId}/integrations`);
  await addWebhook(site, receiver.url);
});

test("a test event's result shows the endpoint's reply as text", async ({ site, receiver }) => {
  receiver.reply = { status: 500, body: MARKUP_TEXT };
  await site.pressDialogButton("Done");

  await site.pressButton("Send test");

  await expect(site.getText("Test event not delivered")).toBeVisible();
  await expect(site.getText(MARKUP_TEXT)).toBeVisible();
  await expect(site.getText("Failing")).toBeVisible();
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("the log shows a response's payload and redelivers it", async ({
  site,
  page,
  admin,
  surveyId,
  receiver,
}) => {
  await site.pressDialogButton("Done");
  await submitDefect(admin, surveyId);
  await site.pressButton("Deliveries");
  await site.pressDialogButton(/^Response added.*Delivered/);

  await site.pressDialogButton("Redeliver");

  await expect(site.getButton(/^Response added.*2 attempts/)).toBeVisible();
  await expect(page.getByRole("region", { name: "Payload" })).toContainText('"defect_type": "crack"');
  expect(receiver.requests[1].webhookId).toBe(receiver.requests[0].webhookId);
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("replacing the secret shows the new one", async ({ site, page }) => {
  const secretField = page.getByLabel("Secret", { exact: true });
  const previousSecret = await secretField.inputValue();

  await site.pressDialogButton("Replace secret");
  await site.getText("Replace the secret?").waitFor();
  await site.pressDialogButton("Replace secret");

  await expect(secretField).not.toHaveValue(previousSecret);
  await expect(secretField).toHaveValue(/^whsec_/);
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("a paused webhook sends its waiting event when it is resumed", async ({
  site,
  admin,
  surveyId,
  receiver,
}) => {
  await site.pressDialogButton("Done");
  await site.chooseMenuItem(MENU_NAME, "Pause");
  await site.getText("Paused").waitFor();
  await submitDefect(admin, surveyId);
  await site.getText(/1 waiting$/).waitFor();

  await site.chooseMenuItem(MENU_NAME, "Resume");

  await expect(site.getText("Working")).toBeVisible();
  expect(receiver.requests).toHaveLength(1);
});

test("an edit changes the events, and a deletion removes the webhook", async ({ site, page }) => {
  await site.pressDialogButton("Done");
  await site.chooseMenuItem(MENU_NAME, "Edit");
  await page.getByRole("checkbox", { name: "A response is added" }).uncheck();
  await site.pressDialogButton("Save");
  await expect(site.getText(/^Edited responses/)).toBeVisible();

  await site.chooseMenuItem(MENU_NAME, "Delete");
  await site.pressDialogButton("Delete webhook");

  await expect(site.getText("No webhooks yet")).toBeVisible();
});
