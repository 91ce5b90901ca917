import { setAnswer } from "@cairnfield/form-engine";
import { startOfDay } from "date-fns";
import { flushPromises } from "@/test/fake-clock";
import { createServiceFixture, downloadSentOnSecondDevice, SURVEY_ID } from "@/test/service-fixture";
import { buildLocatedCaptureSurvey, QUICK_CAPTURE_SURVEY } from "@/test/surveys";
import { CAPTURE_HOLD_MS } from "./quick-capture-service";

const FIX = { lat: 52.73, lon: -4.08, accuracyM: 4, source: "gps" } as const;

async function createCaptureFixture(outline = QUICK_CAPTURE_SURVEY) {
  const fixture = await createServiceFixture(outline);
  const { quickCaptureService, quickCaptureRepository, responseLocationRepository, surveyKey, clock } =
    fixture;

  async function captureChoice(choiceValue = "pothole") {
    const result = await quickCaptureService.captureResponse(surveyKey, choiceValue, FIX);
    await flushPromises();
    return result;
  }
  async function captureAndSend() {
    const { responseId } = await captureChoice();
    await clock.advanceTime(CAPTURE_HOLD_MS);
    return responseId;
  }
  return {
    ...fixture,
    captureChoice,
    captureAndSend,
    countToday: () =>
      quickCaptureRepository.countByChoice(surveyKey, "defect", startOfDay(clock.getCurrentTime())),
    listLocations: () => responseLocationRepository.listLocations(surveyKey),
  };
}

test("ten overlapping taps store ten responses", async () => {
  const { captureChoice, listResponses } = await createCaptureFixture();

  await Promise.all(Array.from({ length: 10 }, () => captureChoice()));

  expect((await listResponses()).map(({ status }) => status)).toEqual(Array(10).fill("outbox"));
});

test("holds a capture for 30 s", async () => {
  const { captureChoice, clock, api } = await createCaptureFixture();
  await captureChoice();

  await clock.advanceTime(CAPTURE_HOLD_MS - 1);

  expect(api.submissions).toEqual([]);
});

test("sends the choice with the fix and the time of the tap", async () => {
  const { captureAndSend, clock, api } = await createCaptureFixture();
  const tappedAt = clock.getCurrentTime().toISOString();

  await captureAndSend();

  expect(api.submissions).toMatchObject([
    { answers: { defect: "pothole" }, geometry: FIX, createdAt: tappedAt },
  ]);
});

test("answers the survey's geopoint question with the fix", async () => {
  const { captureAndSend, api } = await createCaptureFixture(buildLocatedCaptureSurvey());

  await captureAndSend();

  expect(api.submissions).toMatchObject([{ answers: { site_location: FIX }, geometry: FIX }]);
});

test("keeps a capture that a constraint refuses as a draft", async () => {
  const survey = buildLocatedCaptureSurvey({ constraint: "selected-at(., 0) < 0" });
  const { captureChoice, getResponse } = await createCaptureFixture(survey);

  const { responseId } = await captureChoice();

  expect(await getResponse(responseId)).toMatchObject({
    status: "draft",
    draftAnswers: { defect: "pothole", site_location: FIX },
  });
});

test("Undo deletes only that capture", async () => {
  const { captureChoice, quickCaptureService, listResponses } = await createCaptureFixture();
  const first = await captureChoice();
  const second = await captureChoice();

  await quickCaptureService.undoCapture(second);

  expect(await listResponses()).toMatchObject([{ id: first.responseId }]);
});

test("Undo is refused after an attempt that may have arrived", async () => {
  const { captureChoice, quickCaptureService, syncService, surveyKey, network, api } =
    await createCaptureFixture();
  const capture = await captureChoice();
  network.setStatus("no_internet");
  api.fault = "unreachable";
  await syncService.requeueResponses(surveyKey);
  await flushPromises();

  expect(await quickCaptureService.undoCapture(capture)).toBe(false);
});

test("counts today's responses by choice", async () => {
  const { captureChoice, countToday, clock } = await createCaptureFixture();
  await captureChoice("crack");
  await clock.advanceTime(24 * 3_600_000);
  await Promise.all([captureChoice("pothole"), captureChoice("pothole")]);

  expect(await countToday()).toEqual([{ choiceValue: "pothole", responseCount: 2 }]);
});

test("an edit keeps a geometry that no answer holds", async () => {
  const { captureAndSend, updateSurvey, submitEdit, api } = await createCaptureFixture();
  await updateSurvey({ allowEdit: true });

  await submitEdit(await captureAndSend(), "Mill Road");

  expect(api.submissions.at(-1)).toMatchObject({ answers: { site_name: "Mill Road" }, geometry: FIX });
});

test("an edit on another device keeps a geometry that no answer holds", async () => {
  const fixture = await createCaptureFixture();
  await fixture.updateSurvey({ allowEdit: true });
  await fixture.captureAndSend();
  const secondDevice = await downloadSentOnSecondDevice(fixture);
  const [downloadedResponse] = await secondDevice.listResponses();

  await secondDevice.submitEdit(downloadedResponse.id, "Mill Road");

  expect(secondDevice.api.submissions).toMatchObject([{ geometry: FIX }]);
});

test("an edit that clears the geopoint clears the geometry", async () => {
  const fixture = await createCaptureFixture(buildLocatedCaptureSurvey({ required: false }));
  await fixture.updateSurvey({ allowEdit: true });
  const responseId = await fixture.captureAndSend();
  const { survey, response } = await fixture.responseLoader.openForEditing(fixture.account.id, responseId);
  const formState = setAnswer(survey, response.formState, { name: "site_location" }, undefined);

  await fixture.responseService.submitResponse({ ...response, formState });
  await flushPromises();

  expect(fixture.api.submissions.at(-1).geometry).toBeNull();
});

test("a capture copied from a retired version keeps its location", async () => {
  const { captureAndSend, api, refusalService, getResponse } = await createCaptureFixture();
  api.publishSurvey(SURVEY_ID, QUICK_CAPTURE_SURVEY);
  api.retireVersion(SURVEY_ID, 1);

  const { draftId } = await refusalService.copyToLatestVersion(await captureAndSend());

  expect(await getResponse(draftId)).toMatchObject({ capturedGeometry: FIX, lat: FIX.lat });
});

test("the map lists a sent response with an unsent edit once", async () => {
  const { captureAndSend, updateSurvey, editResponse, responseService, listLocations } =
    await createCaptureFixture();
  await updateSurvey({ allowEdit: true });

  await responseService.saveDraft(await editResponse(await captureAndSend(), "Mill Road"));

  expect(await listLocations()).toMatchObject([{ status: "draft", lat: FIX.lat, lon: FIX.lon }]);
});
