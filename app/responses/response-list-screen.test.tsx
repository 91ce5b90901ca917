import { screen } from "@testing-library/react-native";
import { SERVER_ERROR } from "@/test/fake-api";
import { fillField, pressButton, pressControl, renderApp, runAndSettle } from "@/test/render-app";
import { createServiceFixture } from "@/test/service-fixture";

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
  ["Sent", "Nothing sent yet"],
  ["Failed", "No failed responses"],
])("shows the empty state of %s", async (tabName, expectedTitle) => {
  await renderApp((await createServiceFixture()).device);
  await pressButton("Drafts, 0");

  await pressControl("tab", `${tabName}, 0`);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

describe("Outbox", () => {
  test("says that a response is waiting for a connection", async () => {
    await renderOfflineOutbox();

    expect(await screen.findByText("Waiting for a connection")).toBeOnTheScreen();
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

  test("sends a conflicting response under a new id with Send as new", async () => {
    const { api, responseIds } = await renderFailedList({
      status: 409,
      data: { code: "response_already_received" },
    });

    await pressButton("Send as new");

    expect(api.submissions).toMatchObject([{ id: expect.not.stringMatching(responseIds[0]) }]);
  });
});
