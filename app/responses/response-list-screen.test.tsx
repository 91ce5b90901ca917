import { screen } from "@testing-library/react-native";
import { silenceLogs } from "@/test/console-logs";
import { EXPIRED_TOKEN, SERVER_ERROR } from "@/test/fake-api";
import { fillField, pressButton, pressControl, renderApp, runAndSettle } from "@/test/render-app";
import { createServiceFixture, SURVEY_ID } from "@/test/service-fixture";
import { MEDIA_SURVEY, TWO_PAGE_SURVEY } from "@/test/surveys";

async function renderFailedList(fault, responseCount = 1) {
  const fixture = await createServiceFixture();
  fixture.api.fault = fault;
  const responseIds = await Promise.all(
    Array.from({ length: responseCount }, () => fixture.submitResponse()),
  );
  fixture.api.fault = undefined;
  await renderApp(fixture.device);
  await pressButton(/^\d+ responses? waiting to send/);
  return { ...fixture, responseIds };
}

async function renderOfflineOutbox() {
  const fixture = await createServiceFixture();
  fixture.network.setStatus("offline");
  await fixture.submitResponse();
  await renderApp(fixture.device);
  await pressButton("Outbox, 1");
  return fixture;
}

test.each([
  ["Drafts", "No drafts"],
  ["Outbox", "Nothing waiting to send"],
  ["Sent", "No sent responses on this device"],
  ["Failed", "No failed responses"],
])("shows the empty state of %s", async (tabName, expectedTitle) => {
  await renderApp((await createServiceFixture()).device);
  await pressButton("Drafts, 0");

  await pressControl("tab", `${tabName}, 0`);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test("deletes a draft from its list after a confirmation", async () => {
  const { device, saveDraft } = await createServiceFixture();
  await saveDraft();
  await renderApp(device);

  for (const name of ["Drafts, 1", "Delete: Mill pond", "Delete"]) await pressButton(name);

  expect(await screen.findByText("No drafts")).toBeOnTheScreen();
});

describe("Outbox", () => {
  test("says that a response is waiting for Wi-Fi", async () => {
    const { device, network, preferenceService, submitResponse } = await createServiceFixture();
    await preferenceService.updatePreferences({ isWifiOnly: true });
    network.setCellular(true);
    await submitResponse();
    await renderApp(device);

    await pressButton("Outbox, 1");

    expect(await screen.findByText("Waiting for Wi-Fi")).toBeOnTheScreen();
  });

  test("says that a response is waiting for a connection", async () => {
    await renderOfflineOutbox();

    expect(await screen.findByText("Waiting for a connection")).toBeOnTheScreen();
  });

  test.each([
    [EXPIRED_TOKEN, "Waiting for sign-in"],
    [{ status: 429, headers: { "retry-after": "90" } }, "Server busy, will retry"],
  ])("after the reply %j says %j", async (fault, expectedText) => {
    silenceLogs();
    const { api, device, submitResponse } = await createServiceFixture();
    api.fault = fault;
    await submitResponse();
    await renderApp(device);

    await pressButton("Outbox, 1");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("shows how many bytes of the files have been uploaded", async () => {
    const { api, device, submitMediaResponse } = await createServiceFixture(MEDIA_SURVEY);
    api.interceptUpload = ({ onProgress }) => new Promise(() => onProgress(3));
    await submitMediaResponse();
    await renderApp(device);

    await pressButton("Outbox, 1");

    expect(await screen.findByRole("progressbar")).toHaveAccessibilityValue({ now: 3, max: 19 });
  });

  test("says that an upload is paused when the connection drops between files", async () => {
    const { api, device, network, submitMediaResponse } = await createServiceFixture(MEDIA_SURVEY);
    api.interceptUpload = async () => void network.setStatus(api.uploads.length < 2 ? "online" : "offline");
    await submitMediaResponse();
    await renderApp(device);

    await pressButton("Outbox, 1");

    expect(await screen.findByText("Upload paused")).toBeOnTheScreen();
    expect(screen.getByText("2 of 3 attachments sent")).toBeOnTheScreen();
  });

  test("disables Send all while offline", async () => {
    await renderOfflineOutbox();

    expect(screen.getByRole("button", { name: "Send all" })).toBeDisabled();
  });

  test("moves a response to Sent on reconnection", async () => {
    const { network } = await renderOfflineOutbox();

    await runAndSettle(() => network.setStatus("online"));

    expect(await screen.findByRole("tab", { name: "Sent, 1" })).toBeOnTheScreen();
  });
});

describe("Failed", () => {
  test.each([
    [SERVER_ERROR, "The server had a problem (error 500)."],
    ["timeout", "The server took too long to answer."],
    [
      { status: 422, data: { code: "invalid_answers", errors: [{ path: { name: "site_name" } }] } },
      "Check: Site name",
    ],
  ])("explains the fault %j", async (fault, expectedText) => {
    await renderFailedList(fault);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("counts down to the next retry", async () => {
    const { clock } = await renderFailedList(SERVER_ERROR);
    await screen.findByText("Retrying in 30 s");

    await runAndSettle(() => clock.advanceTime(10_000));

    expect(screen.getByText("Retrying in 20 s")).toBeOnTheScreen();
  });

  test.each([
    ["Retry", 1],
    ["Send all", 3],
  ])("%s sends %i failed responses once the server has recovered", async (buttonName, responseCount) => {
    await renderFailedList(SERVER_ERROR, responseCount);

    await pressButton(buttonName);

    expect(await screen.findByRole("tab", { name: `Sent, ${responseCount}` })).toBeOnTheScreen();
  });

  test("sends an edited response under its own id", async () => {
    const { api, responseIds } = await renderFailedList(SERVER_ERROR);
    await pressButton("Edit");
    await fillField("Site name", "Mill race");

    await pressButton("Submit");

    expect(api.submissions).toMatchObject([{ id: responseIds[0], answers: { site_name: "Mill race" } }]);
  });

  test("leaves an edited response as a draft only after a confirmation", async () => {
    await renderFailedList(SERVER_ERROR);
    await pressButton("Edit");
    await fillField("Site name", "Mill race");
    await pressButton("Close form");

    await pressButton("Leave as a draft");

    expect(await screen.findByRole("tab", { name: "Drafts, 1" })).toBeOnTheScreen();
  });

  test("starts a new response with the answers of one on a retired version", async () => {
    const { api, device, submitResponse } = await createServiceFixture();
    api.publishSurvey(SURVEY_ID, TWO_PAGE_SURVEY);
    api.retireVersion(SURVEY_ID, 1);
    await submitResponse();
    await renderApp(device);
    await pressButton("1 response waiting to send");
    await screen.findByText("Version 1 is no longer accepted.");

    await pressButton("Start a new response");

    expect(await screen.findByLabelText("Site name")).toHaveDisplayValue("Mill pond");
  });

  test.each([
    ["Overwrite", "Send my answers", "Mine"],
    ["Keep the sent one", "Discard my changes", "Theirs"],
  ])("resolves an edit conflict with %j", async (actionName, confirmationName, expectedSiteName) => {
    const { api, device, updateSurvey, submitResponse, submitEdit, listResponses } =
      await createServiceFixture();
    await updateSurvey({ allowEdit: true });
    const sentId = await submitResponse();
    api.editResponseAsAdmin(sentId, { site_name: "Theirs" });
    await submitEdit(sentId, "Mine");
    await renderApp(device);

    for (const name of ["1 response waiting to send", actionName, confirmationName]) await pressButton(name);

    expect(await listResponses()).toMatchObject([{ status: "sent", title: expectedSiteName }]);
  });

  test("sends a conflicting response under a new id with Send as new", async () => {
    const { api, responseIds } = await renderFailedList({
      status: 409,
      data: { code: "response_already_received" },
    });

    await pressButton("Send as new");

    expect(api.submissions).toMatchObject([{ id: expect.not.stringMatching(responseIds[0]) }]);
  });
});

test("says that Sent lists only this device's responses while offline", async () => {
  await renderOfflineOutbox();

  await pressControl("tab", "Sent, 0");

  expect(screen.getByText("Only the responses on this device are listed.")).toBeOnTheScreen();
});
