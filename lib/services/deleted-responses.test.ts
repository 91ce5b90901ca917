import { flushPromises } from "@/test/fake-clock";
import { createServiceFixture, sendEditableResponse, SURVEY_ID } from "@/test/service-fixture";
import { SITE_MEDIA_SURVEY } from "@/test/surveys";
import { classifyFailure } from "./failure-category";

async function editDeletedResponse() {
  const fixture = await sendEditableResponse();
  fixture.api.deleteResponseAsAdmin(fixture.sentId);
  return { ...fixture, editId: await fixture.submitEdit(fixture.sentId, "Mill race") };
}

test("a deleted response stays in Sent after a refresh", async () => {
  const { api, account, sentId, sentResponseService, listResponses } = await sendEditableResponse();
  api.deleteResponseAsAdmin(sentId);

  await sentResponseService.downloadPage(account, SURVEY_ID);

  expect(await listResponses()).toMatchObject([{ id: sentId, status: "sent" }]);
});

test("a response that is deleted between two uploads still reaches Sent", async () => {
  const { api, submitMediaResponse, listResponses } = await createServiceFixture(SITE_MEDIA_SURVEY);
  api.interceptUpload = async () => void api.deleteResponseAsAdmin(api.submissions[0].id);

  await submitMediaResponse();

  expect(await listResponses()).toMatchObject([{ status: "sent", uploadedCount: 3 }]);
});

test("an edit of a deleted response fails with no retry", async () => {
  const { editId, responseRepository } = await editDeletedResponse();

  const edit = await responseRepository.findSummaryById(editId);

  expect(edit).toMatchObject({ status: "failed", nextAttemptAt: null });
  expect(classifyFailure(edit)).toBe("idUnusable");
});

test("an edit of a deleted response is sent as a new one with its files", async () => {
  const { api, editId, refusalService } = await editDeletedResponse();

  await refusalService.resubmitAsNewResponse(editId);
  await flushPromises();

  expect(api.listStoredResponses()).toMatchObject([
    { answers: { site_name: "Mill race" }, attachments: Array(3).fill({ isReceived: true }) },
  ]);
});

test("discarding an edit of a deleted response leaves only the sent copy", async () => {
  const { sentId, editId, responseService, listResponses } = await editDeletedResponse();

  await responseService.discardResponse(editId);
  await flushPromises();

  expect(await listResponses()).toMatchObject([{ id: sentId, status: "sent" }]);
});

test.each(["not_found", "survey_deleted"])(
  "discarding an edit that was refused with %s leaves only the sent copy",
  async (code) => {
    const { api, sentId, submitEdit, responseService, listResponses } = await sendEditableResponse();
    api.fault = { status: 404, data: { code } };
    const editId = await submitEdit(sentId, "Mill race");

    await responseService.discardResponse(editId);
    await flushPromises();

    expect(await listResponses()).toMatchObject([{ id: sentId, status: "sent" }]);
  },
);
