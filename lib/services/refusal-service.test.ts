import { flushPromises } from "@/test/fake-clock";
import { createServiceFixture, SURVEY_ID } from "@/test/service-fixture";
import { MEDIA_SURVEY, ONE_QUESTION_SURVEY } from "@/test/surveys";

async function submitOnRetiredVersion(nextOutline) {
  const fixture = await createServiceFixture(MEDIA_SURVEY);
  fixture.api.publishSurvey(SURVEY_ID, nextOutline);
  fixture.api.retireVersion(SURVEY_ID, 1);
  return { ...fixture, refusedId: await fixture.submitMediaResponse() };
}

async function submitConflictingEdit() {
  const fixture = await createServiceFixture();
  await fixture.updateSurvey({ allowEdit: true });
  const sentId = await fixture.submitResponse();
  fixture.api.editResponseAsAdmin(sentId, { site_name: "Theirs" });
  return { ...fixture, editId: await fixture.submitEdit(sentId, "Mine") };
}

describe("a retired version", () => {
  test("fails the response with no retry", async () => {
    const { refusedId, getResponse } = await submitOnRetiredVersion(MEDIA_SURVEY);

    expect(await getResponse(refusedId)).toMatchObject({
      status: "failed",
      nextAttemptAt: null,
      failure: { code: "survey_version_retired" },
    });
  });

  test("a new response replaces it when every answer and file fits", async () => {
    const { refusedId, refusalService, listResponses, media } = await submitOnRetiredVersion(MEDIA_SURVEY);

    await refusalService.copyToLatestVersion(refusedId);

    expect(await listResponses()).toMatchObject([{ status: "draft", surveyVersion: 2, attachmentCount: 3 }]);
    expect(media.listStoredContents()).toHaveLength(3);
  });

  test("it stays in Failed when an answer does not fit", async () => {
    const { refusedId, refusalService, getResponse } = await submitOnRetiredVersion(ONE_QUESTION_SURVEY);

    await refusalService.copyToLatestVersion(refusedId);

    expect((await getResponse(refusedId)).status).toBe("failed");
  });

  test("starting a new response twice opens the same draft", async () => {
    const { refusedId, refusalService } = await submitOnRetiredVersion(ONE_QUESTION_SURVEY);
    const { draftId } = await refusalService.copyToLatestVersion(refusedId);

    expect(await refusalService.copyToLatestVersion(refusedId)).toMatchObject({ draftId });
  });

  test("submitting a partial copy removes it", async () => {
    const { refusedId, refusalService, submitEdit, listResponses } =
      await submitOnRetiredVersion(ONE_QUESTION_SURVEY);
    const { draftId } = await refusalService.copyToLatestVersion(refusedId);

    await submitEdit(draftId, "Mill pond");

    expect(await listResponses()).toMatchObject([{ id: draftId, status: "sent" }]);
  });

  test("its copy is accepted although the survey has closed since", async () => {
    const fixture = await submitOnRetiredVersion(ONE_QUESTION_SURVEY);
    await fixture.updateSurvey({ isClosed: true });
    await fixture.clock.advanceTime(1000);
    const { draftId } = await fixture.refusalService.copyToLatestVersion(fixture.refusedId);

    await fixture.submitEdit(draftId, "Mill pond");

    expect(fixture.api.listStoredResponses()).toHaveLength(1);
  });

  test("a question that the new version adds takes its default", async () => {
    const crewSize = { name: "crew_size", type: "integer", defaultValue: "2", labels: { en: "Crew size" } };
    const { refusedId, refusalService, getResponse } = await submitOnRetiredVersion({
      questions: [...MEDIA_SURVEY.questions, crewSize],
    });

    const { draftId } = await refusalService.copyToLatestVersion(refusedId);

    expect((await getResponse(draftId)).draftAnswers.crew_size).toBe(2);
  });
});

describe("a revision conflict", () => {
  test("keeps the edit in Failed", async () => {
    const { editId, getResponse } = await submitConflictingEdit();

    expect(await getResponse(editId)).toMatchObject({ status: "failed", nextAttemptAt: null, title: "Mine" });
  });

  test.each([
    ["overwriteServerResponse", "Mine"],
    ["keepServerResponse", "Theirs"],
  ])("%s leaves %j on the device and the server", async (methodName, expectedSiteName) => {
    const { api, editId, refusalService, listResponses } = await submitConflictingEdit();

    await refusalService[methodName](editId);
    await flushPromises();

    expect(await listResponses()).toMatchObject([{ status: "sent", title: expectedSiteName }]);
    expect(api.listStoredResponses()).toMatchObject([{ answers: { site_name: expectedSiteName } }]);
  });
});
