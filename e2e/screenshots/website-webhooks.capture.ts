import { ROAD_DEFECTS } from "@/dev/demo/road-defects";
import { queryDatabase } from "@/dev/query-database";
import { addWebhook, provideReceiver, submitDefect, type Receiver } from "../website/webhook-fixtures";
import { test as baseTest } from "./website-fixtures";

const EXHAUST_RETRIES_SQL = `
  update webhook_deliveries set status = 'failed', next_attempt_at = null
  where status = 'pending' and webhook_id in (select id from webhooks where survey_id = $1)`;

const test = baseTest.extend<{ receiver: Receiver }>({ receiver: provideReceiver });

test("Webhooks", async ({ site, admin, receiver, captureScreen }) => {
  const surveyId = await admin.publishSurvey(ROAD_DEFECTS, {});
  await site.openPage(`/surveys/${surveyId}/integrations`);
  await captureScreen("integrations-empty");
  await site.pressButton("New webhook");
  await site.pressDialogButton("Add webhook");
  await captureScreen("webhook-new");
  await site.pressDialogButton("Cancel");
  await addWebhook(site, receiver.url);
  await captureScreen("webhook-secret");
  await site.pressDialogButton("Done");

  receiver.reply = { status: 201, body: '{"workOrder":"WO-20418"}' };
  await site.pressButton("Send test");
  await site.getText("Test event delivered").waitFor();
  await captureScreen("webhook-test");
  await site.pressButton("Dismiss the test’s result");

  receiver.reply = { status: 503, body: "Down for maintenance" };
  await submitDefect(admin, surveyId);
  await site.getText("Failing").waitFor();
  await queryDatabase(process.env.DATABASE_URL, EXHAUST_RETRIES_SQL, [surveyId]);
  await submitDefect(admin, surveyId);
  await site.getButton("Retry failed").waitFor();
  await captureScreen("webhook-failing");

  await site.pressButton("Deliveries");
  await site.getButton(/^Response added.*2 attempts.*Retrying/).waitFor();
  await captureScreen("webhook-deliveries");
  await site.pressDialogButton(/^Response added.*Retrying/);
  await site.getButton("Copy: Payload").waitFor();
  await captureScreen("webhook-delivery");
});
