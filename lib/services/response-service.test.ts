import { COLLEAGUE_LOGIN, PORTAL, SERVER_ERROR } from "@/test/fake-api";
import { flushPromises } from "@/test/fake-clock";
import { createServiceFixture, SURVEY_ID } from "@/test/service-fixture";
import { BILINGUAL_SURVEY, TWO_PAGE_SURVEY } from "@/test/surveys";

test("opens a draft on its own version after an update is downloaded", async () => {
  const { saveDraft, surveyService, account, api, responseLoader, surveyKey } = await createServiceFixture();
  const responseId = await saveDraft();
  api.publishSurvey(SURVEY_ID, TWO_PAGE_SURVEY);
  await surveyService.downloadSurvey(account.id, SURVEY_ID);
  await responseLoader.startResponse(surveyKey);

  const { survey } = await responseLoader.openForEditing(account.id, responseId);

  expect(survey.definition.questions).toHaveLength(1);
});

test("starts a new response on the newest downloaded version", async () => {
  const { surveyService, account, api, responseLoader, surveyKey } = await createServiceFixture();
  api.publishSurvey(SURVEY_ID, TWO_PAGE_SURVEY);
  await surveyService.downloadSurvey(account.id, SURVEY_ID);

  const { response } = await responseLoader.startResponse(surveyKey);

  expect(response.identity.surveyVersion).toBe(2);
});

test.each([
  [["es-MX", "en-US"], "es"],
  [["cy-GB"], "en"],
])("starts a response on a device with languages %j in %s", async (preferredLanguages, expectedLanguage) => {
  const { responseLoader, surveyKey } = await createServiceFixture(BILINGUAL_SURVEY, { preferredLanguages });

  const { response } = await responseLoader.startResponse(surveyKey);

  expect(response.language).toBe(expectedLanguage);
});

test("does not open a sent response where the survey forbids edits", async () => {
  const { submitResponse, account, responseLoader } = await createServiceFixture();
  const responseId = await submitResponse();

  expect(await responseLoader.openForEditing(account.id, responseId)).toBeUndefined();
});

test("does not open another account's draft", async () => {
  const { saveDraft, authService, responseLoader } = await createServiceFixture();
  const responseId = await saveDraft();

  const colleague = await authService.signIn(PORTAL, COLLEAGUE_LOGIN);

  expect(await responseLoader.openForEditing(colleague.id, responseId)).toBeUndefined();
});

test("refuses to overwrite a submitted response with a draft", async () => {
  const { saveDraft, responseService, account, responseLoader } = await createServiceFixture();
  const { response } = await responseLoader.openForEditing(account.id, await saveDraft());
  await responseService.submitResponse(response);

  await expect(responseService.saveDraft(response)).rejects.toThrow("not in an editable status");
});

test("names the unacknowledged revision when a failed response is submitted again", async () => {
  const { submitResponse, getResponse, responseService, account, api, responseLoader } =
    await createServiceFixture();
  api.fault = SERVER_ERROR;
  const responseId = await submitResponse();
  const firstRevisionId = (await getResponse(responseId)).submission.revisionId;
  api.fault = undefined;

  await responseService.submitResponse(
    (await responseLoader.openForEditing(account.id, responseId)).response,
  );
  await flushPromises();

  expect(api.submissions).toMatchObject([{ id: responseId, baseRevisionIds: [firstRevisionId] }]);
  expect(api.submissions[0].revisionId).not.toBe(firstRevisionId);
});

test("evaluates today() at the time of Submit", async () => {
  const questions = [
    { name: "submit_date", type: "calculate", calculation: "format-date(today(), '%d')", labels: {} },
  ];
  const { responseService, api, clock, responseLoader, surveyKey } = await createServiceFixture({
    questions,
  });
  const { response } = await responseLoader.startResponse(surveyKey);
  clock.setCurrentTime(new Date(2027, 4, 17, 8, 0));

  await responseService.submitResponse(response);
  await flushPromises();

  expect(api.submissions[0].answers).toEqual({ submit_date: "17" });
});
