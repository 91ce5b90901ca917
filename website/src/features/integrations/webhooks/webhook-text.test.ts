import { expect, test } from "vitest";
import { describeAttempt, formatEndpoint } from "./webhook-text";

test("an endpoint is shown without its credentials", () => {
  expect(formatEndpoint("https://user:password@example.org/in?token=abc")).toBe("example.org/in");
});

test.for([
  { statusCode: 500, error: null, expectedText: "Status 500" },
  { statusCode: 302, error: null, expectedText: "Status 302: redirects are not followed" },
  { statusCode: null, error: "ECONNREFUSED", expectedText: "The connection was refused" },
  { statusCode: null, error: "EPROTO", expectedText: "The request failed (EPROTO)" },
  {
    statusCode: null,
    error: "CERT_HAS_EXPIRED",
    expectedText: "The endpoint’s certificate is not valid (CERT_HAS_EXPIRED)",
  },
])("describes status $statusCode with error $error", ({ expectedText, ...attempt }) => {
  expect(describeAttempt(attempt)).toBe(expectedText);
});
