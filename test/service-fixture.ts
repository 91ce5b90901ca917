import { isAttachmentType, setAnswer } from "@cairnfield/form-engine";
import { createAppServices } from "@/lib/services/app-services";
import { PORTAL, WORKER_LOGIN } from "./fake-api";
import { flushPromises } from "./fake-clock";
import { createFakeDevice } from "./fake-device";
import { ONE_QUESTION_SURVEY, SITE_MEDIA_SURVEY } from "./surveys";

export const SURVEY_ID = "site-visit";

/** The real services on a fake device, signed in, with one downloaded survey. */
export async function createServiceFixture(outline = ONE_QUESTION_SURVEY, deviceOverrides = {}) {
  const fakes = createFakeDevice(deviceOverrides);
  fakes.api.publishSurvey(SURVEY_ID, outline);
  const fixture = await signInOnDevice(fakes, WORKER_LOGIN);
  await fixture.surveyService.downloadSurvey(fixture.account.id, SURVEY_ID);
  return fixture;
}

/** A fixture whose survey allows edits, with one sent response that has three files. */
export async function sendEditableResponse() {
  const fixture = await createServiceFixture(SITE_MEDIA_SURVEY);
  await fixture.updateSurvey({ allowEdit: true });
  return { ...fixture, sentId: await fixture.submitMediaResponse() };
}

/** A new device on the server of `fixture`, with nothing downloaded. */
export function signInOnSecondDevice(fixture, login = WORKER_LOGIN) {
  return signInOnDevice(createFakeDevice({}, fixture.api.server), login);
}

/** A new device that has downloaded the first page of the survey's sent responses. */
export async function downloadSentOnSecondDevice(fixture, login = WORKER_LOGIN) {
  const secondDevice = await signInOnSecondDevice(fixture, login);
  const nextCursor = await secondDevice.sentResponseService.downloadPage(secondDevice.account, SURVEY_ID);
  return { ...secondDevice, nextCursor };
}

async function signInOnDevice(fakes: ReturnType<typeof createFakeDevice>, login: typeof WORKER_LOGIN) {
  const services = await createAppServices(fakes.device);
  const { authService, surveyService, responseLoader, responseService, responseRepository } = services;
  const account = await authService.signIn(PORTAL, login);
  await surveyService.refreshSurveyList(account.id);
  const surveyKey = { accountId: account.id, surveyId: SURVEY_ID };

  async function updateSurvey(settings) {
    fakes.api.updateSurvey(SURVEY_ID, settings);
    await surveyService.refreshSurveyList(account.id);
  }

  async function buildResponse(siteName: string) {
    const { survey, response } = await responseLoader.startResponse(surveyKey);
    return { ...response, formState: setAnswer(survey, response.formState, { name: "site_name" }, siteName) };
  }

  async function saveDraft(siteName = "Mill pond") {
    const response = await buildResponse(siteName);
    await responseService.saveDraft(response);
    return response.identity.id;
  }

  async function submitAndSync(response) {
    await responseService.submitResponse(response);
    await flushPromises();
    return response.identity.id;
  }

  async function submitResponse(siteName = "Mill pond") {
    const response = await buildResponse(siteName);
    return submitAndSync(response);
  }

  /** Opens a stored response for editing and changes its answer. Stores nothing. */
  async function editResponse(responseId: string, siteName: string) {
    const { survey, response } = await responseLoader.openForEditing(account.id, responseId);
    return { ...response, formState: setAnswer(survey, response.formState, { name: "site_name" }, siteName) };
  }

  async function submitEdit(responseId: string, siteName: string) {
    const response = await editResponse(responseId, siteName);
    return submitAndSync(response);
  }

  /** Submits a response with a file for each photo, audio and signature question. */
  async function submitMediaResponse() {
    const { survey, response } = await responseLoader.startResponse(surveyKey);
    for (const { name, type } of survey.definition.questions.filter(({ type }) => isAttachmentType(type))) {
      const file = fakes.media.createTemporaryFile(type, type === "audio" ? "audio/mp4" : "image/png");
      const attachment = await services.attachmentService.importAttachment(type, file);
      response.attachments[attachment.id] = attachment;
      response.formState = setAnswer(survey, response.formState, { name }, attachment.id);
      await fakes.clock.advanceTime(1);
    }
    return submitAndSync(response);
  }

  /** Makes the survey public and opens it by its code. `key` is the anonymous account's. */
  async function openPublicSurvey() {
    const { publicCode } = fakes.api.updateSurvey(SURVEY_ID, { access: "public" });
    return { publicCode, key: await services.publicSurveyService.openSurvey(PORTAL.baseUrl, publicCode) };
  }

  async function restartApp() {
    const restartedServices = await createAppServices(fakes.device);
    await restartedServices.authService.restoreSession();
    restartedServices.syncService.startAutomaticSync();
    await flushPromises();
    return restartedServices;
  }

  return {
    ...fakes,
    ...services,
    // The services hold a wrapper, which lacks the fake's own members.
    tileStore: fakes.tileStore,
    services,
    account,
    surveyKey,
    updateSurvey,
    editResponse,
    submitEdit,
    saveDraft,
    submitResponse,
    submitMediaResponse,
    openPublicSurvey,
    restartApp,
    getResponse: (responseId: string) => responseRepository.findResponseById(responseId),
    listResponses: () => responseRepository.listSummaries({ accountId: account.id }, 1000),
  };
}
