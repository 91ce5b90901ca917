import { flushPromises } from "@/test/fake-clock";
import { createServiceFixture } from "@/test/service-fixture";
import { MEDIA_SURVEY } from "@/test/surveys";

const IDLE_TIMEOUT_MS = 120_000;

function failUploadOnce({ api, media }, content: string) {
  api.interceptUpload = async ({ fileUri }) => {
    if (media.readFile(fileUri) !== content) return undefined;
    api.interceptUpload = async () => undefined;
    throw new Error("connection reset");
  };
}

/** The next upload stays in flight until it is aborted. Resolves to that upload. */
function holdNextUpload(api) {
  return new Promise((resolve) => {
    api.interceptUpload = (upload) => {
      resolve(upload);
      return new Promise((_resolve, reject) =>
        upload.signal.addEventListener("abort", () => reject(new Error("aborted"))),
      );
    };
  });
}

test("marks a response as sent once every file is uploaded", async () => {
  const { api, submitMediaResponse, getResponse } = await createServiceFixture(MEDIA_SURVEY);

  const responseId = await submitMediaResponse();

  expect(api.uploads.map(({ content }) => content)).toEqual(["photo", "audio", "signature"]);
  expect((await getResponse(responseId)).status).toBe("sent");
});

test("sends the answers of every queued response before any file", async () => {
  const { api, network, syncService, submitMediaResponse } = await createServiceFixture(MEDIA_SURVEY);
  network.setStatus("offline");
  for (let count = 0; count < 10; count++) await submitMediaResponse();
  void holdNextUpload(api);

  network.setStatus("online");
  void syncService.sendQueuedResponses();
  await flushPromises();

  expect(api.submissions).toHaveLength(10);
});

test("keeps the success of the files before a failed upload", async () => {
  const fixture = await createServiceFixture(MEDIA_SURVEY);
  failUploadOnce(fixture, "signature");

  await fixture.submitMediaResponse();

  expect(await fixture.listResponses()).toMatchObject([
    { status: "failed", attachmentCount: 3, uploadedCount: 2, attachmentBytes: 19, uploadedBytes: 10 },
  ]);
});

test("an automatic retry uploads only the files that are missing", async () => {
  const fixture = await createServiceFixture(MEDIA_SURVEY);
  failUploadOnce(fixture, "signature");
  await fixture.submitMediaResponse();

  await fixture.clock.advanceTime(30_000);

  expect(fixture.api.uploads.map(({ content }) => content)).toEqual(["photo", "audio", "signature"]);
  expect(fixture.api.submissions).toHaveLength(1);
});

test("a file's success resets the attempt count", async () => {
  const fixture = await createServiceFixture(MEDIA_SURVEY);
  failUploadOnce(fixture, "photo");
  const responseId = await fixture.submitMediaResponse();
  failUploadOnce(fixture, "audio");

  await fixture.clock.advanceTime(30_000);

  expect(await fixture.getResponse(responseId)).toMatchObject({ status: "failed", attemptCount: 1 });
});

test("Retry uploads again the files that the server has lost", async () => {
  const fixture = await createServiceFixture(MEDIA_SURVEY);
  failUploadOnce(fixture, "signature");
  await fixture.submitMediaResponse();
  fixture.api.deleteStoredFiles();

  await fixture.syncService.requeueResponses({ accountId: fixture.account.id });
  await flushPromises();

  expect(fixture.api.uploads).toHaveLength(3);
});

test("sending as a new response uploads every file under the new id", async () => {
  const fixture = await createServiceFixture(MEDIA_SURVEY);
  failUploadOnce(fixture, "signature");
  const originalId = await fixture.submitMediaResponse();

  await fixture.refusalService.resubmitAsNewResponse(originalId);
  await flushPromises();

  expect(fixture.api.uploads.filter(({ responseId }) => responseId !== originalId)).toHaveLength(3);
});

test("continues after a restart in the middle of an upload", async () => {
  const { api, submitMediaResponse, restartApp, getResponse } = await createServiceFixture(MEDIA_SURVEY);
  void holdNextUpload(api);
  const responseId = await submitMediaResponse();
  api.interceptUpload = async () => undefined;

  await restartApp();

  expect((await getResponse(responseId)).status).toBe("sent");
});

test.each([
  ["a captive portal's page", { status: 200, body: "<html>" }, "failed", { kind: "unexpected_reply" }],
  [
    "a refusal",
    { status: 422, body: '{"code":"attachment_mismatch"}' },
    "failed",
    { code: "attachment_mismatch" },
  ],
  ["an expired token", { status: 401, body: '{"code":"unauthenticated"}' }, "outbox", { status: 401 }],
  [
    "a rate limit",
    { status: 429, body: "", headers: { "retry-after": "7" } },
    "outbox",
    { retryAfterSeconds: 7 },
  ],
])("treats %s in reply to an upload as for any request", async (_description, reply, status, failure) => {
  const { api, submitMediaResponse, getResponse } = await createServiceFixture(MEDIA_SURVEY);
  api.interceptUpload = async () => ({ headers: {}, ...reply });

  const responseId = await submitMediaResponse();

  expect(await getResponse(responseId)).toMatchObject({ status, failure });
});

test("times out an upload that makes no progress", async () => {
  const { api, clock, submitMediaResponse, getResponse } = await createServiceFixture(MEDIA_SURVEY);
  void holdNextUpload(api);
  const responseId = await submitMediaResponse();

  await clock.advanceTime(IDLE_TIMEOUT_MS);

  expect((await getResponse(responseId)).failure).toEqual({ kind: "timeout" });
});

test("does not time out a slow upload that makes progress", async () => {
  const { api, clock, submitMediaResponse, getResponse } = await createServiceFixture(MEDIA_SURVEY);
  const upload = holdNextUpload(api);
  const responseId = await submitMediaResponse();

  await clock.advanceTime(IDLE_TIMEOUT_MS - 1);
  (await upload).onProgress(1);
  await clock.advanceTime(IDLE_TIMEOUT_MS - 1);

  expect((await getResponse(responseId)).status).toBe("sending");
});

test("fails at once and names the question when a file is no longer on the device", async () => {
  const fixture = await createServiceFixture(MEDIA_SURVEY);
  fixture.network.setStatus("offline");
  const responseId = await fixture.submitMediaResponse();
  await fixture.device.files.deleteFile(fixture.device.files.listFileNames()[0]);

  fixture.network.setStatus("online");
  await fixture.syncService.sendQueuedResponses();

  expect(await fixture.getResponse(responseId)).toMatchObject({
    status: "failed",
    nextAttemptAt: null,
    failure: { kind: "missing_file", questionNames: ["site_photo"] },
  });
});
