import { sql } from "drizzle-orm";
import { describe, expect } from "vitest";
import { describeError } from "../src/logger.ts";
import { buildSubmission, PASSWORD } from "./support/factories.ts";
import { test } from "./support/fixtures.ts";
import { createPublishedSurvey, createResponse, sendSubmission } from "./support/requests.ts";

test("logs a request's method, path and status as JSON", async ({ anonymous, logLines }) => {
  await anonymous.get("/portal?key=value");

  expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
    { method: "GET", path: "/portal", status: 200 },
  ]);
});

test("logs no password, token or answer for successful requests", async ({ admin, logLines }) => {
  await createResponse(admin, await createPublishedSurvey(admin), { answers: { species: "private answer" } });

  const logText = logLines.join("");
  expect(logText).toContain("/auth/login");
  expect(logText).not.toContain(PASSWORD);
  expect(logText).not.toContain(admin.token);
  expect(logText).not.toContain("private answer");
});

test("logs a failed query's cause without its parameters", async ({ admin, pool, logLines }) => {
  const surveyId = await createPublishedSurvey(admin);
  await pool.query(
    "alter table responses add constraint injected_fault check (answers->>'species' <> 'rejected answer')",
  );

  await sendSubmission(admin, surveyId, buildSubmission({ answers: { species: "rejected answer" } })).expect(
    500,
  );

  expect(logLines.join("")).toContain("injected_fault");
  expect(logLines.join("")).not.toContain("rejected answer");
});

test("omits the value that a PostgreSQL data exception quotes", async ({ database }) => {
  const description = await database.execute(sql`select ${"private answer"}::uuid`).catch(describeError);

  expect(description).toMatchObject({ cause: { code: "22P02" } });
  expect(JSON.stringify(description)).not.toContain("private answer");
});

describe.for([
  { trustedProxies: [], expectedCount: 1 },
  { trustedProxies: ["loopback"], expectedCount: 0 },
])("with TRUSTED_PROXIES $trustedProxies", ({ trustedProxies, expectedCount }) => {
  test.override({ trustedProxies });

  test(`logs ${expectedCount} warning(s) for two forwarded requests`, async ({ anonymous, logLines }) => {
    await anonymous.get("/portal").set("X-Forwarded-For", "192.0.2.1");
    await anonymous.get("/portal").set("X-Forwarded-For", "192.0.2.2");

    expect(logLines.filter((line) => line.includes("TRUSTED_PROXIES"))).toHaveLength(expectedCount);
  });
});

describe("behind a trusted proxy", () => {
  test.override({ trustedProxies: ["loopback"] });

  test("logs the address that the proxy appended, not one that the client forged", async ({
    anonymous,
    logLines,
  }) => {
    await anonymous.get("/portal").set("X-Forwarded-For", "198.51.100.9, 192.0.2.1");

    expect(logLines.map((line) => JSON.parse(line).ip)).toEqual(["192.0.2.1"]);
  });
});
