import { isAttachmentType, setAnswer } from "@cairnfield/form-engine";
import { createAppServices } from "@/lib/services/app-services";
import { PORTAL, WORKER_LOGIN } from "./fake-api";
import { flushPromises } from "./fake-clock";
import { createFakeDevice } from "./fake-device";
import { ONE_QUESTION_SURVEY } from "./surveys";

export const SURVEY_ID = "site-visit";

/** The real services on a fake device, signed in, with one downloaded survey. */
export async function createServiceFixture(outline = ONE_QUESTION_SURVEY, deviceOverrides = {}) {
  const fakes = createFakeDevice(deviceOverrides);
  fakes.api.publishSurvey(SURVEY_ID, outline);
  const services = await createAppServices(fakes.device);
  const { authService, surveyService, responseService, responseRepository } = services;
  const account = await authService.signIn(PORTAL, WORKER_LOGIN);
  await surveyService.refreshSurveyList(account.id);
  await surveyService.downloadSurvey(account.id, SURVEY_ID);

  async function buildResponse(siteName: string) {
    const { survey, response } = await responseService.startResponse(account, SURVEY_ID);
    return { ...response, formState: setAnswer(survey, response.formState, { name: "site_name" }, siteName) };
  }

  async function saveDraft(siteName = "Mill pond") {
    const response = await buildResponse(siteName);
    await responseService.saveDraft(response);
    return response.identity.id;
  }

  /** Submits a response and waits for the sync run that follows. */
  async function submitResponse(siteName = "Mill pond") {
    const response = await buildResponse(siteName);
    await responseService.submitResponse(account, response);
    await flushPromises();
    return response.identity.id;
  }

  /** Submits MEDIA_SURVEY with a file for each question and waits for the sync run that follows. */
  async function submitMediaResponse() {
    const { survey, response } = await responseService.startResponse(account, SURVEY_ID);
    for (const { name, type } of survey.definition.questions.filter(({ type }) => isAttachmentType(type))) {
      const file = fakes.media.createTemporaryFile(type, type === "audio" ? "audio/mp4" : "image/png");
      const attachment = await services.attachmentService.importAttachment(type, file);
      response.attachments[attachment.id] = attachment;
      response.formState = setAnswer(survey, response.formState, { name }, attachment.id);
      await fakes.clock.advanceTime(1);
    }
    await responseService.submitResponse(account, response);
    await flushPromises();
    return response.identity.id;
  }

  async function restartApp() {
    const restartedServices = await createAppServices(fakes.device);
    await restartedServices.authService.restoreSession();
    restartedServices.syncService.startAutomaticSync();
    await flushPromises();
  }

  return {
    ...fakes,
    ...services,
    services,
    account,
    saveDraft,
    submitResponse,
    submitMediaResponse,
    restartApp,
    getResponse: (responseId: string) => responseRepository.findResponseById(responseId),
    listResponses: () => responseRepository.listSummaries({ accountId: account.id }, 1000),
  };
}
