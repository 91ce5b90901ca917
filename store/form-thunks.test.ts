import { addDays } from "date-fns";
import { silenceLogs } from "@/test/console-logs";
import { SERVER_ERROR } from "@/test/fake-api";
import { flushPromises } from "@/test/fake-clock";
import { openFormInStore } from "@/test/form-fixture";
import { createServiceFixture } from "@/test/service-fixture";
import { TWO_PAGE_SURVEY } from "@/test/surveys";
import { positionChanged } from "./form-slice";
import { discardForm, prepareToLeaveForm, saveDraft, submitForm } from "./form-thunks";

async function openNewForm() {
  return openFormInStore(await createServiceFixture(TWO_PAGE_SURVEY));
}

async function openFailedResponse() {
  const fixture = await createServiceFixture(TWO_PAGE_SURVEY);
  fixture.api.fault = SERVER_ERROR;
  const responseId = await fixture.submitResponse();
  fixture.api.fault = undefined;
  return openFormInStore(fixture, responseId);
}

describe("autosave", () => {
  test("stores an answer within 500 ms, even while typing continues", async () => {
    const { typeSiteName, readResponse, clock } = await openNewForm();

    typeSiteName("M");
    await clock.advanceTime(250);
    typeSiteName("Mi");
    await clock.advanceTime(250);

    expect(await readResponse()).toMatchObject({ status: "draft", draftAnswers: { site_name: "Mi" } });
  });

  test.each([
    ["the page changes", ({ store }) => store.dispatch(positionChanged({ pageName: "remarks" }))],
    ["the app leaves the foreground", ({ setForeground }) => setForeground(false)],
    ["the form is unmounted", ({ closeForm }) => closeForm()],
  ])("stores an answer immediately when %s", async (_title, triggerSave) => {
    const form = await openNewForm();
    form.typeSiteName("Mill pond");

    triggerSave(form);

    expect((await form.readResponse()).draftAnswers).toEqual({ site_name: "Mill pond" });
  });

  test("leaves no draft for a response that was only paged through", async () => {
    const { store, closeForm, readResponse } = await openNewForm();

    store.dispatch(positionChanged({ pageName: "remarks" }));
    closeForm();

    expect(await readResponse()).toBeUndefined();
  });

  test("does not report an answer typed during a write as saved", async () => {
    const { store, typeSiteName } = await openNewForm();
    typeSiteName("Mill");
    const pendingSave = store.dispatch(saveDraft());

    typeSiteName("Mill pond");
    await pendingSave;

    expect(store.getState().form.saveStatus).toBe("pending");
  });
});

describe("finishing", () => {
  test("submits once on a double tap", async () => {
    const { store, typeSiteName, api } = await openNewForm();
    typeSiteName("Mill pond");

    await Promise.all([store.dispatch(submitForm()), store.dispatch(submitForm())]);
    await flushPromises();

    expect(api.submissions).toHaveLength(1);
  });

  test("keeps the form editable when Submit cannot be stored", async () => {
    silenceLogs();
    const { store, typeSiteName, disk } = await openNewForm();
    typeSiteName("Mill pond");
    disk.isFull = true;

    await expect(store.dispatch(submitForm())).rejects.toThrow();
    await flushPromises();

    expect(store.getState().form).toMatchObject({ phase: "editing", saveStatus: "failed" });
  });

  test("blocks leaving while Submit is being stored", async () => {
    const { store, typeSiteName } = await openNewForm();
    typeSiteName("Mill pond");

    const [, blocker] = await Promise.all([
      store.dispatch(submitForm()),
      store.dispatch(prepareToLeaveForm()),
    ]);

    expect(blocker).toBe("finishing");
  });

  test("does not let a pending autosave restore a discarded draft", async () => {
    const { store, typeSiteName, readResponse, clock } = await openNewForm();
    typeSiteName("Mill pond");
    void store.dispatch(saveDraft());

    await store.dispatch(discardForm());
    await clock.advanceTime(500);

    expect(await readResponse()).toBeUndefined();
  });
});

describe("editing a failed response", () => {
  test("suspends its retry while the form is open", async () => {
    const { readResponse, clock } = await openFailedResponse();

    await clock.advanceTime(30_000);

    expect((await readResponse()).status).toBe("failed");
  });

  test("resumes its retry when the form closes unchanged", async () => {
    const { closeForm, readResponse, clock } = await openFailedResponse();
    await clock.advanceTime(30_000);

    closeForm();

    expect((await readResponse()).status).toBe("sent");
  });

  test("keeps it failed when the same answer is entered again", async () => {
    const { typeSiteName, closeForm, readResponse } = await openFailedResponse();

    typeSiteName("Mill pond");
    closeForm();

    expect((await readResponse()).status).toBe("failed");
  });

  test("keeps its submittedAt when it is submitted again days later", async () => {
    const { store, typeSiteName, readResponse, clock } = await openFailedResponse();
    const { submittedAt } = (await readResponse()).submission;
    clock.setCurrentTime(addDays(clock.getCurrentTime(), 4));

    typeSiteName("Mill race");
    await store.dispatch(submitForm());

    expect((await readResponse()).submission).toMatchObject({
      submittedAt,
      answers: { site_name: "Mill race" },
    });
  });

  test("makes it a draft with no retry once an answer changes", async () => {
    const { typeSiteName, closeForm, readResponse } = await openFailedResponse();

    typeSiteName("Mill race");
    closeForm();

    expect(await readResponse()).toMatchObject({ status: "draft", nextAttemptAt: null });
  });
});
