import { expect, test } from "vitest";
import { classifyRefusal, getRetryDelayMs, RequestFailure } from "./request-failure";

test.each([
  [409, { code: "survey_version_retired" }, "retired"],
  [409, { code: "response_id_taken" }, "conflict"],
  [422, { code: "attachment_mismatch" }, "invalidFile"],
  [400, { code: "malformed_request" }, "refused"],
  [413, "<h1>Too large</h1>", "tooLarge"],
  [404, "<h1>Sign in to this Wi-Fi</h1>", "unexpectedReply"],
  [502, undefined, "serverError"],
])("classifies status %i with body %j as %s", (status, body, expectedKind) => {
  expect(classifyRefusal(new Response(null, { status }), body).kind).toBe(expectedKind);
});

test.each([
  ["offline", 1, 30_000],
  ["serverError", 2, 120_000],
  ["serverError", 9, 600_000],
  ["closed", 1, undefined],
])("after %s as failure %i the retry delay is %s ms", (kind, failureCount, expectedDelayMs) => {
  expect(getRetryDelayMs(new RequestFailure(kind), failureCount)).toBe(expectedDelayMs);
});

test("a rate limit is retried after its Retry-After", () => {
  const failure = classifyRefusal(
    new Response(null, { status: 429, headers: { "Retry-After": "7" } }),
    undefined,
  );

  expect(getRetryDelayMs(failure, 1)).toBe(7000);
});
