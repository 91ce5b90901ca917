import { changeAnswer } from "@/store/answer-thunks";
import { connectServices } from "@/store/connect-services";
import { closeForm, openForm } from "@/store/form-thunks";
import { createAppStore } from "@/store/store";
import { flushPromises } from "./fake-clock";
import { SURVEY_ID } from "./service-fixture";

/** Opens a response in the real store, over the services of `fixture`. */
export async function openFormInStore(fixture, responseId?: string) {
  const store = await createAppStore(fixture.services);
  connectServices(fixture.services, store);
  const target = { accountId: fixture.account.id, surveyId: SURVEY_ID, responseId };
  const survey = await store.dispatch(openForm(target, new AbortController().signal));
  const { id } = store.getState().form.response.identity;
  await flushPromises();
  return {
    ...fixture,
    store,
    survey,
    closeForm: () => void store.dispatch(closeForm(target)),
    typeSiteName: (text: string) => store.dispatch(changeAnswer(survey, { name: "site_name" }, text)),
    readResponse: () => flushPromises().then(() => fixture.getResponse(id)),
  };
}
