import { expect } from "vitest";
import { buildProblem, buildReceipt, buildSubmission } from "@/test/contract/support/factories";
import { test } from "@/test/contract/support/fixtures";
import { FakeClock } from "@/test/fake-clock";
import { FakeServer } from "./fake-server";
import { FAULT_PAGE_PATH } from "./fault-page";
import { SLOW_REPLY_DELAY_MS } from "./faults";

function submitFaultForm({ baseUrl }, fault: string) {
  return fetch(baseUrl + FAULT_PAGE_PATH, { method: "POST", body: new URLSearchParams({ fault }) });
}

test.afterEach(async ({ server }) => {
  await submitFaultForm(server, "none");
});

test.for([
  ["unauthenticated", buildProblem(401, "unauthenticated")],
  ["conflict", buildProblem(409, "survey_version_retired")],
  ["server_error", buildProblem(500, "internal_error")],
])("the %s fault refuses a submission", async ([fault, expectedReply], { server, phone, surveyId }) => {
  await submitFaultForm(server, fault);

  expect(await phone.submitResponse(surveyId, buildSubmission())).toEqual(expectedReply);
});

test("the unauthenticated fault spares a request with no token", async ({ server, anonymousPhone }) => {
  await submitFaultForm(server, "unauthenticated");

  expect((await anonymousPhone.get("/portal")).status).toBe(200);
});

test("the conflict fault spares a request that is not a submission", async ({ server, phone }) => {
  await submitFaultForm(server, "conflict");

  expect((await phone.get("/surveys")).status).toBe(200);
});

test("the unreachable fault drops the connection", async ({ server, anonymousPhone }) => {
  await submitFaultForm(server, "unreachable");

  await expect(anonymousPhone.get("/portal")).rejects.toMatchObject({ code: "ERR_NETWORK" });
});

test("the slow fault delays a reply by SLOW_REPLY_DELAY_MS", async () => {
  const clock = new FakeClock();
  const server = new FakeServer(clock);
  server.fault = "slow";
  const startTimeMs = clock.getCurrentTime().getTime();

  const replyTimeMs = server
    .handleRequest({ method: "GET", url: "https://cloud.example/portal" })
    .then(() => clock.getCurrentTime().getTime());
  await clock.advanceTime(SLOW_REPLY_DELAY_MS - 1);
  await clock.advanceTime(1);

  expect(await replyTimeMs).toBe(startTimeMs + SLOW_REPLY_DELAY_MS);
});

test("a refused submission is stored as new once the fault ends", async ({ server, phone, surveyId }) => {
  const submission = buildSubmission();
  await submitFaultForm(server, "server_error");
  await phone.submitResponse(surveyId, submission);

  await submitFaultForm(server, "none");

  expect(await phone.submitResponse(surveyId, submission)).toEqual(buildReceipt(201, submission));
});

test("the page marks the current fault", async ({ server }) => {
  const page = await submitFaultForm(server, "unreachable");

  expect(await page.text()).toContain('value="unreachable" aria-pressed="true"');
});

test("the page refuses an unknown fault", async ({ server }) => {
  expect((await submitFaultForm(server, "unknown")).status).toBe(422);
});
