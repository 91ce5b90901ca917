import type { Agent } from "supertest";
import { afterEach, describe, expect, vi } from "vitest";
import { attachmentFiles } from "../src/db/schema/attachments.ts";
import { IpRateLimiter } from "../src/modules/rate-limits/ip-rate-limiter.ts";
import { declareFiles, PHOTO, uploadFile } from "./support/attachments.ts";
import { buildNewUser, buildSubmission } from "./support/factories.ts";
import { MINUTE_MS } from "./support/fake-clock.ts";
import { test as baseTest } from "./support/public-surveys.ts";
import { countByStatus, createResponse, runInParallel, sendSubmission } from "./support/requests.ts";
import { sendLogin } from "./support/sessions.ts";
import { configureProvider, obtainSsoCode, sendCodeExchange, sendSsoStart } from "./support/sso.ts";

const CLIENT_ADDRESS = "127.0.0.1";
const PHONE_COUNT = 40;
const UNKNOWN_CODE = "2222222222";
const RATE_LIMITED_REPLY = { status: 429, body: { code: "rate_limited" } };

/** `rateLimiter` is a second instance, so what it records reaches the server only through PostgreSQL. */
const test = baseTest.extend<{ rateLimiter: IpRateLimiter; memberEmails: string[] }>({
  rateLimiter: ({ pool }, provide) => provide(new IpRateLimiter(pool)),
  memberEmails: async ({ admin }, provide) => {
    const emails = Array.from({ length: PHONE_COUNT }, (_, index) => `member${index}@north.example`);
    await Promise.all(emails.map((email) => admin.post("/users").send(buildNewUser({ email })).expect(201)));
    await provide(emails);
  },
});

async function sendBacklog(client: Agent, publicCode: string, responseCount: number): Promise<void> {
  const { body: survey } = await client.get(`/public/${publicCode}`).expect(200);
  for (let index = 0; index < responseCount; index++) {
    const { id } = await createResponse(client, survey.id, { publicCode, ...declareFiles(PHOTO) });
    await uploadFile(client, id, PHOTO).expect(201);
  }
}

afterEach(() => {
  vi.useRealTimers();
});

describe("40 phones behind one address", () => {
  test("each open a survey after mistyping its code 4 times", async ({ anonymous, publicCode }) => {
    await runInParallel(PHONE_COUNT * 4, () => anonymous.get(`/public/${UNKNOWN_CODE}`).expect(404));

    const replies = await runInParallel(PHONE_COUNT, () => anonymous.get(`/public/${publicCode}`));

    expect(countByStatus(replies)).toEqual({ 200: PHONE_COUNT });
  });

  test("each send the last 5 of a backlog of 200 responses and 400 files", async ({
    anonymous,
    publicCode,
    rateLimiter,
    database,
  }) => {
    await rateLimiter.recordRequests("anonymousSubmission", CLIENT_ADDRESS, PHONE_COUNT * 195);
    await rateLimiter.recordRequests("anonymousUpload", CLIENT_ADDRESS, PHONE_COUNT * 395);

    await runInParallel(PHONE_COUNT, () => sendBacklog(anonymous, publicCode, 5));

    expect(await database.$count(attachmentFiles)).toBe(PHONE_COUNT * 5);
  });

  test("each log in after a wrong password", async ({ anonymous, memberEmails }) => {
    const replies = await Promise.all(
      memberEmails.map(async (email) => {
        await sendLogin(anonymous, email, "wrong").expect(401);
        return sendLogin(anonymous, email);
      }),
    );

    expect(countByStatus(replies)).toEqual({ 200: PHONE_COUNT });
  });

  test("each log in by single sign-on", async ({ admin, anonymous, memberEmails }) => {
    await configureProvider(admin);

    const replies = await Promise.all(
      memberEmails.map(async (email) => sendCodeExchange(anonymous, await obtainSsoCode(anonymous, email))),
    );

    expect(countByStatus(replies)).toEqual({ 200: PHONE_COUNT });
  });
});

describe("code lookups", () => {
  test("answers only 200 of 210 parallel guesses", async ({ anonymous }) => {
    const replies = await runInParallel(210, () => anonymous.get(`/public/${UNKNOWN_CODE}`));

    expect(countByStatus(replies)).toEqual({ 404: 200, 429: 10 });
  });

  test.for([
    ["unknownCode", 200],
    ["publicLookup", 2_000],
  ] as const)(
    "refuses a valid code once %s has counted %i",
    async ([limitName, count], { anonymous, publicCode, rateLimiter }) => {
      await rateLimiter.recordRequests(limitName, CLIENT_ADDRESS, count);

      expect(await anonymous.get(`/public/${publicCode}`)).toMatchObject(RATE_LIMITED_REPLY);
    },
  );

  test("ignores another address's guesses", async ({ anonymous, publicCode, rateLimiter }) => {
    await rateLimiter.recordRequests("unknownCode", "192.0.2.1", 200);

    expect(await anonymous.get(`/public/${publicCode}`)).toMatchObject({ status: 200 });
  });
});

// rate-limiter-flexible reads Date.now(), not the injected clock.
describe("after 10,000 anonymous submissions", () => {
  test.beforeEach(async ({ rateLimiter }) => {
    vi.setSystemTime(0);
    await rateLimiter.recordRequests("anonymousSubmission", CLIENT_ADDRESS, 10_000);
  });

  test("refuses the next, with the remainder of the hour in Retry-After", async ({
    anonymous,
    surveyId,
    publicCode,
  }) => {
    vi.setSystemTime(50 * MINUTE_MS);

    const reply = await sendSubmission(anonymous, surveyId, buildSubmission({ publicCode }));

    expect(reply).toMatchObject({ ...RATE_LIMITED_REPLY, headers: { "retry-after": "600" } });
  });

  test("accepts one when the hour has ended", async ({ anonymous, surveyId, publicCode }) => {
    vi.setSystemTime(60 * MINUTE_MS);

    const reply = await sendSubmission(anonymous, surveyId, buildSubmission({ publicCode }));

    expect(reply.status).toBe(201);
  });

  test("accepts a member's submission from the same address", async ({ member, surveyId }) => {
    expect(await sendSubmission(member, surveyId, buildSubmission())).toMatchObject({ status: 201 });
  });
});

test("refuses an anonymous upload after 20,000", async ({ anonymous, anonymousResponse, rateLimiter }) => {
  await rateLimiter.recordRequests("anonymousUpload", CLIENT_ADDRESS, 20_000);

  expect(await uploadFile(anonymous, anonymousResponse.id, PHOTO)).toMatchObject(RATE_LIMITED_REPLY);
});

test("counts a single sign-on start for an unknown address towards the limit of 200", async ({
  anonymous,
  rateLimiter,
}) => {
  await rateLimiter.recordRequests("ssoStart", CLIENT_ADDRESS, 199);

  const replies = await runInParallel(2, () => sendSsoStart(anonymous, "unknown@north.example"));

  expect(countByStatus(replies)).toEqual({ 404: 1, 429: 1 });
});
