import { COLLEAGUE_LOGIN, PORTAL, WORKER_LOGIN } from "@/test/fake-api";
import { flushPromises } from "@/test/fake-clock";
import { openFormInStore } from "@/test/form-fixture";
import { createServiceFixture } from "@/test/service-fixture";
import { addRow, deleteRow } from "./answer-thunks";
import { signIn } from "./auth-thunks";
import { captureAudio, capturePhoto, takeInterruptedForm } from "./capture-thunks";
import { discardForm, saveDraft, submitForm } from "./form-thunks";

const PHOTO_SURVEY = {
  questions: [
    { name: "site_name", type: "text", labels: { en: "Site name" } },
    { name: "site_photo", type: "photo", relevant: "${site_name} != 'closed'", labels: { en: "Site photo" } },
    { name: "voice_note", type: "audio", labels: { en: "Voice note" } },
    { name: "defects", type: "repeat", labels: { en: "Defects" } },
    { name: "defect_photo", type: "photo", parentRepeatId: "defects", labels: { en: "Defect photo" } },
  ],
};

function takePhoto({ store, survey, media }, content: string, path = { name: "site_photo" }) {
  media.nextPhoto = content;
  return store.dispatch(capturePhoto(survey, path, "camera"));
}

async function openFormWithPhoto() {
  const form = await openFormInStore(await createServiceFixture(PHOTO_SURVEY));
  await takePhoto(form, "first");
  return form;
}

test("saves the draft as soon as its photo is stored", async () => {
  const { listResponses } = await openFormWithPhoto();

  expect(await listResponses()).toMatchObject([
    { status: "draft", attachmentCount: 1, thumbnailFileName: expect.stringMatching(/\.jpg$/) },
  ]);
});

test("sends the photo of a draft that was closed and reopened after a restart", async () => {
  const form = await openFormWithPhoto();
  form.closeForm();
  await form.restartApp();
  const { store, closeForm } = await openFormInStore(form, (await form.readResponse()).id);

  await store.dispatch(submitForm());
  closeForm();
  await flushPromises();

  expect(form.api.uploads).toMatchObject([{ content: "first" }]);
});

test("Submit waits for a photo that is still being stored", async () => {
  const form = await openFormWithPhoto();

  void takePhoto(form, "second");
  await form.store.dispatch(submitForm());
  await flushPromises();

  expect(form.api.uploads).toMatchObject([{ content: "second" }]);
});

test("does not start a recording that was stopped while it waited for a photo", async () => {
  const form = await openFormWithPhoto();
  const stopController = new AbortController();
  void takePhoto(form, "second");
  const recording = form.store.dispatch(
    captureAudio(form.survey, { name: "voice_note" }, stopController.signal, jest.fn()),
  );

  stopController.abort();
  await recording;

  expect(form.media.listStoredContents()).toEqual(["second"]);
});

test("deletes the file of a replaced photo", async () => {
  const form = await openFormWithPhoto();

  await takePhoto(form, "second");

  expect(form.media.listStoredContents()).toEqual(["second"]);
});

test("keeps the file of a hidden photo in a draft", async () => {
  const { store, media, typeSiteName } = await openFormWithPhoto();
  typeSiteName("closed");

  await store.dispatch(saveDraft());

  expect(media.listStoredContents()).toEqual(["first"]);
});

test("deletes the file of a hidden photo on Submit", async () => {
  const { store, media, typeSiteName, readResponse } = await openFormWithPhoto();
  typeSiteName("closed");

  await store.dispatch(submitForm());

  expect(media.listStoredContents()).toEqual([]);
  expect((await readResponse()).submission.attachments).toEqual([]);
});

test("deletes the files of a discarded response", async () => {
  const { store, media } = await openFormWithPhoto();

  await store.dispatch(discardForm());

  expect(media.listStoredContents()).toEqual([]);
});

test("deletes the files of a deleted row", async () => {
  const form = await openFormWithPhoto();
  form.store.dispatch(addRow(form.survey, { name: "defects" }));
  const { rowId } = form.store.getState().form.response;
  await takePhoto(form, "defect", { name: "defect_photo", rowId });

  form.store.dispatch(deleteRow(form.survey, rowId));
  await form.store.dispatch(saveDraft());

  expect(form.media.listStoredContents()).toEqual(["first"]);
});

test("deletes at launch a file whose answer was never saved", async () => {
  const { attachmentService, media, restartApp } = await openFormWithPhoto();
  await attachmentService.importAttachment("photo", media.createTemporaryFile("orphan", "image/jpeg"));

  await restartApp();

  expect(media.listStoredContents()).toEqual(["first"]);
});

test.each([
  ["its author", WORKER_LOGIN, expect.objectContaining({ pendingPhotoPath: { name: "site_photo" } })],
  ["no other user", COLLEAGUE_LOGIN, undefined],
])("a form with an unanswered photo request reopens for %s", async (_description, login, expectedTarget) => {
  const form = await openFormInStore(await createServiceFixture(PHOTO_SURVEY));
  form.media.isCameraLeftOpen = true;
  void takePhoto(form, "first");
  await flushPromises();

  await form.store.dispatch(signIn(PORTAL, login));

  expect(await form.store.dispatch(takeInterruptedForm())).toEqual(expectedTarget);
});
