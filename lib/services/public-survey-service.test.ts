import { setAnswer } from "@cairnfield/form-engine";
import { PORTAL } from "@/test/fake-api";
import { flushPromises } from "@/test/fake-clock";
import { createServiceFixture, SURVEY_ID } from "@/test/service-fixture";

const PHOTO_BYTES = 10 * 1024 * 1024;
const ELEVEN_PHOTO_SURVEY = {
  questions: Array.from({ length: 11 }, (_, index) => ({
    name: `photo_${index}`,
    type: "photo",
    labels: { en: `Photo ${index}` },
  })),
};

async function createPublicFixture() {
  const fixture = await createServiceFixture(ELEVEN_PHOTO_SURVEY);
  const { publicCode, key } = await fixture.openPublicSurvey();
  return { ...fixture, publicCode, publicKey: key };
}

/** Each photo is recorded as PHOTO_BYTES long. */
async function submitPhotos({ responseLoader, responseService, attachmentService, media }, key, photoCount) {
  const { survey, response } = await responseLoader.startResponse(key);
  for (const { name } of ELEVEN_PHOTO_SURVEY.questions.slice(0, photoCount)) {
    const photo = await attachmentService.importAttachment(
      "photo",
      media.createTemporaryFile(name, "image/png"),
    );
    response.attachments[photo.id] = { ...photo, sizeBytes: PHOTO_BYTES };
    response.formState = setAnswer(survey, response.formState, { name }, photo.id);
  }
  return responseService.submitResponse(response);
}

test.each([
  [10, "queued"],
  [11, "invalid"],
])("a public response with %i photos of 10 MB is %s", async (photoCount, expectedStatus) => {
  const fixture = await createPublicFixture();
  fixture.network.setStatus("offline");

  const { status } = await submitPhotos(fixture, fixture.publicKey, photoCount);

  expect(status).toBe(expectedStatus);
});

test("a member's response to a public survey may have more than 100 MB of files", async () => {
  const fixture = await createPublicFixture();
  await fixture.surveyService.refreshSurveyList(fixture.account.id);
  await flushPromises();
  fixture.network.setStatus("offline");

  const { status } = await submitPhotos(fixture, fixture.surveyKey, 11);

  expect(status).toBe("queued");
});

test("a 401 fails a public response, which no sign-in would send", async () => {
  const fixture = await createPublicFixture();
  jest
    .spyOn(fixture.api.server, "handleRequest")
    .mockResolvedValueOnce({ status: 401, body: "Proxy sign-in required" });

  const { responseId } = await submitPhotos(fixture, fixture.publicKey, 0);
  await flushPromises();

  expect(await fixture.getResponse(responseId)).toMatchObject({ status: "failed", attemptCount: 1 });
});

test("a downloaded survey that has closed no longer opens offline", async () => {
  const { api, network, publicCode, publicSurveyService } = await createPublicFixture();
  api.updateSurvey(SURVEY_ID, { isClosed: true });
  await expect(publicSurveyService.openSurvey(PORTAL.baseUrl, publicCode)).rejects.toThrow("survey_closed");

  network.setStatus("offline");

  await expect(publicSurveyService.openSurvey(PORTAL.baseUrl, publicCode)).rejects.toThrow("network");
});
