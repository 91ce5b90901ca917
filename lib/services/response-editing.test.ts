import { setAnswer } from "@cairnfield/form-engine";
import { flushPromises } from "@/test/fake-clock";
import { downloadSentOnSecondDevice, sendEditableResponse, SURVEY_ID } from "@/test/service-fixture";

/** A second device, with the local id that the sent response has there. */
async function createSecondDeviceFixture(fixture) {
  const secondDevice = await downloadSentOnSecondDevice(fixture);
  const [{ id: sentId }] = await secondDevice.listResponses();
  return { ...secondDevice, sentId };
}

async function submitRetakenPhoto({
  account,
  sentId,
  media,
  responseLoader,
  attachmentService,
  responseService,
}) {
  const { survey, response } = await responseLoader.openForEditing(account.id, sentId);
  const photo = await attachmentService.importAttachment(
    "photo",
    media.createTemporaryFile("retake", "image/png"),
  );
  await responseService.submitResponse({
    ...response,
    formState: setAnswer(survey, response.formState, { name: "site_photo" }, photo.id),
    attachments: { ...response.attachments, [photo.id]: photo },
  });
  await flushPromises();
  return { editId: response.identity.id, photoId: photo.id };
}

test("sends an edit by PUT and keeps one copy in Sent", async () => {
  const { api, sentId, submitEdit, listResponses } = await sendEditableResponse();

  await submitEdit(sentId, "Mill race");

  expect(api.requests.at(-1)).toMatchObject({ method: "PUT", url: `/responses/${sentId}` });
  expect(await listResponses()).toMatchObject([{ status: "sent", remoteId: sentId, title: "Mill race" }]);
});

test("an edit keeps the files on the device and does not upload them again", async () => {
  const { api, media, sentId, submitEdit } = await sendEditableResponse();

  await submitEdit(sentId, "Mill race");

  expect(api.uploads).toHaveLength(3);
  expect(media.listStoredContents()).toHaveLength(3);
});

test("uploads a file that an edit replaces to the sent response", async () => {
  const fixture = await sendEditableResponse();

  const { photoId } = await submitRetakenPhoto(fixture);

  const [{ attachments }] = fixture.api.listStoredResponses();
  expect(attachments).toContainEqual(expect.objectContaining({ id: photoId, isReceived: true }));
});

test("a second edit is based on the first one's revision alone", async () => {
  const { api, sentId, submitEdit } = await sendEditableResponse();
  const firstEditId = await submitEdit(sentId, "Mill race");

  await submitEdit(firstEditId, "Weir");

  expect(api.submissions[2].baseRevisionIds).toEqual([api.submissions[1].revisionId]);
});

test("discarding a working copy leaves the sent response and its files as they were", async () => {
  const { media, sentId, editResponse, responseService, getResponse } = await sendEditableResponse();
  const sentResponse = await getResponse(sentId);
  const workingCopy = await editResponse(sentId, "Mill race");
  await responseService.saveDraft(workingCopy);

  await responseService.discardResponse(workingCopy.identity.id);

  expect(await getResponse(sentId)).toEqual(sentResponse);
  expect(media.listStoredContents()).toHaveLength(3);
});

test("does not open a second working copy", async () => {
  const { account, sentId, editResponse, responseService, responseLoader } = await sendEditableResponse();
  await responseService.saveDraft(await editResponse(sentId, "Mill race"));

  expect(await responseLoader.openForEditing(account.id, sentId)).toBeUndefined();
});

test("a working copy still conflicts with an edit that was downloaded after it was started", async () => {
  const fixture = await sendEditableResponse();
  const workingCopy = await fixture.editResponse(fixture.sentId, "Mill race");
  await fixture.responseService.saveDraft(workingCopy);
  fixture.api.editResponseAsAdmin(fixture.sentId, { site_name: "Weir" });
  await fixture.sentResponseService.downloadPage(fixture.account, SURVEY_ID);

  const editId = await fixture.submitEdit(workingCopy.identity.id, "Mill race");

  expect((await fixture.getResponse(editId)).failure.code).toBe("revision_conflict");
});

test("a replacement device edits a response without downloading its files", async () => {
  const fixture = await sendEditableResponse();
  const { submitEdit, sentId } = await createSecondDeviceFixture(fixture);

  await submitEdit(sentId, "Mill race");

  const [{ answers, attachments }] = fixture.api.listStoredResponses();
  expect(answers.site_name).toBe("Mill race");
  expect(attachments.filter(({ isReceived }) => isReceived)).toHaveLength(3);
});

test("discarding an edit that arrived without its new photo restores the sent response on the server", async () => {
  const fixture = await sendEditableResponse();
  const { api, account, responseService } = fixture;
  const [{ answers, attachments }] = api.listStoredResponses();
  api.interceptUpload = () => Promise.reject(new Error("connection reset"));
  const { editId } = await submitRetakenPhoto(fixture);
  await fixture.sentResponseService.downloadPage(account, SURVEY_ID);
  await fixture.storageService.clearDownloadedData(account.id);

  await responseService.discardResponse(editId);
  await flushPromises();

  expect(api.listStoredResponses()).toMatchObject([{ answers, attachments }]);
  expect(await fixture.listResponses()).toMatchObject([{ status: "sent" }]);
});

test("an edit is sent although its author has not uploaded the files yet", async () => {
  const fixture = await sendEditableResponse();
  fixture.api.deleteStoredFiles();
  const { submitEdit, listResponses, sentId } = await createSecondDeviceFixture(fixture);

  await submitEdit(sentId, "Mill race");

  expect(await listResponses()).toMatchObject([{ status: "sent", title: "Mill race" }]);
});

test("a refused edit is sent as new with the files that were only on the server", async () => {
  const fixture = await sendEditableResponse();
  const { api, submitEdit, refusalService, sentId } = await createSecondDeviceFixture(fixture);
  await fixture.updateSurvey({ allowEdit: false });

  await refusalService.resubmitAsNewResponse(await submitEdit(sentId, "Mill race"));
  await flushPromises();

  expect(api.uploads).toHaveLength(3);
});
