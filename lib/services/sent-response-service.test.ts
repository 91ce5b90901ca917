import { ADMIN_LOGIN, CAPTIVE_PORTAL_PAGE, COLLEAGUE_LOGIN, PORTAL, WORKER_LOGIN } from "@/test/fake-api";
import { createServiceFixture, downloadSentOnSecondDevice, SURVEY_ID } from "@/test/service-fixture";
import { MEDIA_SURVEY, TWO_PAGE_SURVEY } from "@/test/surveys";

async function createRemotePhotoFixture() {
  const fixture = await createServiceFixture(MEDIA_SURVEY);
  const remoteId = await fixture.submitMediaResponse();
  const secondDevice = await downloadSentOnSecondDevice(fixture);
  const [{ id, accountId }] = await secondDevice.listResponses();
  const attachment = (await secondDevice.attachmentRepository.listAttachments(id)).find(
    ({ kind }) => kind === "photo",
  );
  return { ...secondDevice, remoteFile: { accountId, remoteId, attachment } };
}

test.each([
  ["its author", WORKER_LOGIN, [{ status: "sent", title: "Mill pond", author: null }]],
  ["an admin", ADMIN_LOGIN, [{ title: "Mill pond", author: { displayName: "Field Worker" } }]],
  ["another member", COLLEAGUE_LOGIN, []],
])("a second device of %s gets what that user may read", async (_description, login, expectedResponses) => {
  const fixture = await createServiceFixture();
  await fixture.submitResponse();

  const { listResponses } = await downloadSentOnSecondDevice(fixture, login);

  expect(await listResponses()).toMatchObject(expectedResponses);
});

test("downloads a page at a time", async () => {
  const fixture = await createServiceFixture();
  for (let count = 0; count < 51; count++) await fixture.submitResponse();
  const { sentResponseService, account, nextCursor, listResponses } =
    await downloadSentOnSecondDevice(fixture);
  expect(await listResponses()).toHaveLength(50);

  await sentResponseService.downloadPage(account, SURVEY_ID, nextCursor);

  expect(await listResponses()).toHaveLength(51);
});

test("a response on an old version does not make new responses start on it", async () => {
  const fixture = await createServiceFixture();
  await fixture.submitResponse();
  fixture.api.publishSurvey(SURVEY_ID, TWO_PAGE_SURVEY);

  const { responseLoader, surveyKey } = await downloadSentOnSecondDevice(fixture);

  expect((await responseLoader.startResponse(surveyKey)).response.identity.surveyVersion).toBe(2);
});

test("updates the local copy with another user's edit, without a duplicate", async () => {
  const { api, submitResponse, sentResponseService, account, listResponses } = await createServiceFixture();
  const id = await submitResponse();
  api.editResponseAsAdmin(id, { site_name: "Mill race" });

  await sentResponseService.downloadPage(account, SURVEY_ID);

  expect(await listResponses()).toMatchObject([{ id, title: "Mill race" }]);
});

test("does not overwrite a response whose files have not all been sent", async () => {
  const { api, submitMediaResponse, sentResponseService, account, listResponses } =
    await createServiceFixture(MEDIA_SURVEY);
  api.interceptUpload = () => Promise.reject(new Error("connection reset"));
  await submitMediaResponse();

  await sentResponseService.downloadPage(account, SURVEY_ID);

  expect(await listResponses()).toMatchObject([{ status: "failed", attachmentCount: 3 }]);
});

test("an admin's download leaves the author's copy on a shared device", async () => {
  const { submitResponse, authService, surveyService, sentResponseService, listResponses } =
    await createServiceFixture();
  const id = await submitResponse();
  const admin = await authService.signIn(PORTAL, ADMIN_LOGIN);
  await surveyService.refreshSurveyList(admin.id);

  await sentResponseService.downloadPage(admin, SURVEY_ID);

  expect(await listResponses()).toMatchObject([{ id, author: null }]);
});

test("downloads a file of a downloaded response", async () => {
  const { attachmentService, media, remoteFile } = await createRemotePhotoFixture();

  expect(media.readFile(await attachmentService.downloadAttachment(remoteFile))).toBe("photo");
});

test("downloads a file once when it is requested twice", async () => {
  const { api, attachmentService, remoteFile } = await createRemotePhotoFixture();

  await Promise.all([remoteFile, remoteFile].map((file) => attachmentService.downloadAttachment(file)));

  expect(api.requests.filter(({ url }) => url.includes("/attachments/"))).toHaveLength(1);
});

test("does not keep a captive portal's page as a downloaded file", async () => {
  const { api, attachmentService, media, remoteFile } = await createRemotePhotoFixture();
  api.fault = CAPTIVE_PORTAL_PAGE;

  await expect(attachmentService.downloadAttachment(remoteFile)).rejects.toThrow("unexpected_reply");

  expect(media.listStoredContents()).toEqual([]);
});
