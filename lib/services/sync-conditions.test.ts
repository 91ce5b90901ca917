import { flushPromises } from "@/test/fake-clock";
import { createServiceFixture } from "@/test/service-fixture";
import { MEDIA_SURVEY, SITE_MEDIA_SURVEY } from "@/test/surveys";
import { runBackgroundSync } from "./background-sync";

async function submitOffline() {
  const fixture = await createServiceFixture();
  fixture.network.setStatus("offline");
  return { ...fixture, responseId: await fixture.submitResponse() };
}

describe("mobile data", () => {
  test.each([
    [false, "sent"],
    [true, "outbox"],
  ])("with isWifiOnly %s the response is in %s, with no attempt counted", async (isWifiOnly, status) => {
    const { preferenceService, network, submitResponse, getResponse } = await createServiceFixture();
    await preferenceService.updatePreferences({ isWifiOnly });
    network.setCellular(true);

    const responseId = await submitResponse();

    expect(await getResponse(responseId)).toMatchObject({ status, attemptCount: 0 });
  });

  test("Wi-Fi only stops after the file in flight when Wi-Fi is lost", async () => {
    const fixture = await createServiceFixture(MEDIA_SURVEY);
    await fixture.preferenceService.updatePreferences({ isWifiOnly: true });
    fixture.syncService.startAutomaticSync();
    fixture.api.interceptUpload = async () => void fixture.network.setCellular(true);

    await fixture.submitMediaResponse();

    expect(await fixture.listResponses()).toMatchObject([{ status: "outbox", uploadedCount: 1 }]);
  });
});

describe("background sending", () => {
  test("is scheduled when the app is left with a response to send", async () => {
    const { syncService, setForeground, system } = await submitOffline();
    syncService.startAutomaticSync();

    setForeground(false);
    await flushPromises();

    expect(system.isBackgroundSyncScheduled).toBe(true);
  });

  test("is scheduled when the app is left during a request", async () => {
    const { api, syncService, submitResponse, setForeground, system } = await createServiceFixture();
    syncService.startAutomaticSync();
    api.fault = "no_reply";
    await submitResponse();

    setForeground(false);
    await flushPromises();

    expect(system.isBackgroundSyncScheduled).toBe(true);
  });

  test("sends in a process that has no screen, then ends its schedule", async () => {
    const { device, network, system, responseId, getResponse } = await submitOffline();
    system.isBackgroundSyncScheduled = true;
    network.setStatus("online");

    await runBackgroundSync(device);

    expect((await getResponse(responseId)).status).toBe("sent");
    expect(system.isBackgroundSyncScheduled).toBe(false);
  });
});

test.each([
  ["while a request is in flight", "no_reply", true],
  ["no longer once the queue is empty", undefined, false],
])("Send all keeps the screen awake %s", async (_description, fault, isScreenKeptAwake) => {
  const { account, api, network, syncService, system } = await submitOffline();
  network.setStatus("online");
  api.fault = fault;

  await syncService.requeueResponses({ accountId: account.id });
  await flushPromises();

  expect(system.isScreenKeptAwake).toBe(isScreenKeptAwake);
});

test("a change is accepted while files are missing, although the survey forbids edits", async () => {
  const { api, submitMediaResponse, submitEdit } = await createServiceFixture(SITE_MEDIA_SURVEY);
  api.interceptUpload = () => Promise.reject(new Error("connection reset"));
  const responseId = await submitMediaResponse();
  api.interceptUpload = async () => undefined;

  await submitEdit(responseId, "Mill race");

  expect(api.listStoredResponses()).toMatchObject([{ answers: { site_name: "Mill race" } }]);
  expect(api.uploads).toHaveLength(3);
});

test("a draft that was started before the survey closed is still accepted", async () => {
  const { clock, saveDraft, updateSurvey, submitEdit, getResponse } = await createServiceFixture();
  const draftId = await saveDraft();
  await clock.advanceTime(1000);
  await updateSurvey({ isClosed: true });

  await submitEdit(draftId, "Mill race");

  expect((await getResponse(draftId)).status).toBe("sent");
});
