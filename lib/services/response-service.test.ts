import { SERVER_ERROR } from "@/test/fake-api";
import { flushPromises } from "@/test/fake-clock";
import { createServiceFixture, SURVEY_ID } from "@/test/service-fixture";
import { BILINGUAL_SURVEY, TWO_PAGE_SURVEY } from "@/test/surveys";

test("opens a draft on its own version after an update is downloaded", async () => {
  const { saveDraft, responseService, surveyService, account, api } = await createServiceFixture();
  const responseId = await saveDraft();
  api.publishSurvey(SURVEY_ID, TWO_PAGE_SURVEY);
  await surveyService.downloadSurvey(account.id, SURVEY_ID);
  await responseService.startResponse(account, SURVEY_ID);

  const { survey } = await responseService.openResponse(account, responseId);

  expect(survey.definition.questions).toHaveLength(1);
});

test("starts a new response on the newest downloaded version", async () => {
  const { responseService, surveyService, account, api } = await createServiceFixture();
  api.publishSurvey(SURVEY_ID, TWO_PAGE_SURVEY);
  await surveyService.downloadSurvey(account.id, SURVEY_ID);

  const { response } = await responseService.startResponse(account, SURVEY_ID);

  expect(response.identity.surveyVersion).toBe(2);
});

test.each([
  [["es-MX", "en-US"], "es"],
  [["cy-GB"], "en"],
])("starts a response on a device with languages %j in %s", async (preferredLanguages, expectedLanguage) => {
  const { responseService, account } = await createServiceFixture(BILINGUAL_SURVEY, { preferredLanguages });

  const { response } = await responseService.startResponse(account, SURVEY_ID);

  expect(response.language).toBe(expectedLanguage);
});

test("does not open a sent response", async () => {
  const { submitResponse, responseService, account } = await createServiceFixture();
  const responseId = await submitResponse();

  expect(await responseService.openResponse(account, responseId)).toBeUndefined();
});

test("refuses to overwrite a submitted response with a draft", async () => {
  const { saveDraft, responseService, account } = await createServiceFixture();
  const { response } = await responseService.openResponse(account, await saveDraft());
  await responseService.submitResponse(account, response);

  await expect(responseService.saveDraft(response)).rejects.toThrow("not in an editable status");
});

test("names the unacknowledged revision when a failed response is submitted again", async () => {
  const { submitResponse, getResponse, responseService, account, api } = await createServiceFixture();
  api.fault = SERVER_ERROR;
  const responseId = await submitResponse();
  const firstRevisionId = (await getResponse(responseId)).submission.revisionId;
  api.fault = undefined;

  await responseService.submitResponse(
    account,
    (await responseService.openResponse(account, responseId)).response,
  );
  await flushPromises();

  expect(api.submissions).toMatchObject([{ id: responseId, baseRevisionIds: [firstRevisionId] }]);
  expect(api.submissions[0].revisionId).not.toBe(firstRevisionId);
});

test("evaluates today() at the time of Submit", async () => {
  const questions = [
    { name: "submit_date", type: "calculate", calculation: "format-date(today(), '%d')", labels: {} },
  ];
  const { responseService, account, api, clock } = await createServiceFixture({ questions });
  const { response } = await responseService.startResponse(account, SURVEY_ID);
  clock.setCurrentTime(new Date(2027, 4, 17, 8, 0));

  await responseService.submitResponse(account, response);
  await flushPromises();

  expect(api.submissions[0].answers).toEqual({ submit_date: "17" });
});
