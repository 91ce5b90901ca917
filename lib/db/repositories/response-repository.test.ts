import { COLLEAGUE_LOGIN, PORTAL } from "@/test/fake-api";
import { createServiceFixture, SURVEY_ID } from "@/test/service-fixture";

test("lists the most recently changed response first", async () => {
  const { saveDraft, listResponses, clock } = await createServiceFixture();
  await saveDraft("Earlier");
  await clock.advanceTime(1000);
  await saveDraft("Later");

  expect(await listResponses()).toMatchObject([{ title: "Later" }, { title: "Earlier" }]);
});

test("pages through responses with equal timestamps without a gap or a repeat", async () => {
  const { saveDraft, responseRepository, account } = await createServiceFixture();
  const responseIds = await Promise.all(Array.from({ length: 5 }, () => saveDraft()));

  const firstPage = await responseRepository.listSummaries({ accountId: account.id }, 3);
  const secondPage = await responseRepository.listSummaries({ accountId: account.id }, 3, firstPage[2]);

  expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(responseIds.sort());
});

test("merges several statuses into one page in order of change", async () => {
  const { saveDraft, submitResponse, responseRepository, account, clock } = await createServiceFixture();
  await saveDraft("First");
  await clock.advanceTime(1000);
  await submitResponse("Second");
  await clock.advanceTime(1000);
  await saveDraft("Third");

  const page = await responseRepository.listSummaries(
    { accountId: account.id, statuses: ["draft", "sent"] },
    2,
  );

  expect(page).toMatchObject([{ title: "Third" }, { title: "Second" }]);
});

test("counts responses by survey and status", async () => {
  const { saveDraft, submitResponse, responseRepository, account } = await createServiceFixture();
  await Promise.all([saveDraft(), saveDraft(), submitResponse()]);

  expect(await responseRepository.countResponsesByStatus(account.id)).toEqual([
    { surveyId: SURVEY_ID, status: "draft", responseCount: 2 },
    { surveyId: SURVEY_ID, status: "sent", responseCount: 1 },
  ]);
});

test("counts only the responses sent since the given time", async () => {
  const { submitResponse, responseRepository, account, clock } = await createServiceFixture();
  await submitResponse();
  await clock.advanceTime(1000);
  await submitResponse();

  expect(await responseRepository.countResponsesSentSince(account.id, clock.getCurrentTime())).toBe(1);
});

test("lists no response of another account", async () => {
  const { saveDraft, responseRepository, authService } = await createServiceFixture();
  await saveDraft();

  const colleague = await authService.signIn(PORTAL, COLLEAGUE_LOGIN);

  expect(await responseRepository.listSummaries({ accountId: colleague.id }, 10)).toEqual([]);
});

test("does not delete a queued response", async () => {
  const { submitResponse, getResponse, responseRepository, network } = await createServiceFixture();
  network.setStatus("offline");
  const responseId = await submitResponse();

  await responseRepository.deleteEditableResponse(responseId);

  expect((await getResponse(responseId)).status).toBe("outbox");
});
