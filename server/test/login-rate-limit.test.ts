import type { Agent, Test } from "supertest";
import { afterEach, describe, expect, vi } from "vitest";
import { LoginRateLimiter } from "../src/modules/auth/login-rate-limiter.ts";
import { PASSWORD } from "./support/factories.ts";
import { MINUTE_MS } from "./support/fake-clock.ts";
import { test } from "./support/fixtures.ts";
import { countByStatus, runInParallel } from "./support/requests.ts";
import { sendLogin } from "./support/sessions.ts";

function sendForwardedLogin(anonymous: Agent, email: string, password: string, forwardedFor: string): Test {
  return sendLogin(anonymous, email, password).set("X-Forwarded-For", forwardedFor);
}

afterEach(() => {
  vi.useRealTimers();
});

describe("POST /auth/login rate limit", () => {
  test("refuses the right password after 10 failures", async ({ anonymous, admin }) => {
    await runInParallel(10, () => sendLogin(anonymous, admin.user.email, "wrong"));

    const reply = await sendLogin(anonymous, admin.user.email, PASSWORD);

    expect(reply).toMatchObject({ status: 429, body: { code: "rate_limited" } });
  });

  test("answers only 10 of 30 parallel wrong passwords with 401", async ({ anonymous, admin }) => {
    const replies = await runInParallel(30, (index) =>
      sendLogin(anonymous, admin.user.email, `guess ${index}`),
    );

    expect(countByStatus(replies)).toEqual({ 401: 10, 429: 20 });
  });

  test("limits an unknown e-mail address like a registered one", async ({ anonymous }) => {
    const replies = await runInParallel(11, () => sendLogin(anonymous, "x@north.example", "wrong"));

    expect(countByStatus(replies)).toEqual({ 401: 10, 429: 1 });
  });

  // rate-limiter-flexible reads Date.now(), not the injected clock.
  test("sets Retry-After to the remainder of the 15-minute window", async ({ anonymous }) => {
    vi.setSystemTime(0);
    await runInParallel(10, () => sendLogin(anonymous, "x@north.example", "wrong"));
    vi.setSystemTime(5 * MINUTE_MS);

    const reply = await sendLogin(anonymous, "x@north.example", "wrong");

    expect(reply.get("Retry-After")).toBe("600");
  });

  test("accepts the right password once the window has ended", async ({ anonymous, admin }) => {
    await runInParallel(10, () => sendLogin(anonymous, admin.user.email, "wrong"));
    vi.setSystemTime(Date.now() + 15 * MINUTE_MS);

    const reply = await sendLogin(anonymous, admin.user.email, PASSWORD);

    expect(reply.status).toBe(200);
  });

  test("does not count 40 parallel successful logins", async ({ anonymous, admin }) => {
    const replies = await runInParallel(40, () => sendLogin(anonymous, admin.user.email, PASSWORD));

    expect(countByStatus(replies)).toEqual({ 200: 40 });
  });

  test("accepts a login from an address where 40 other users failed", async ({ anonymous, admin }) => {
    await runInParallel(40, (index) => sendLogin(anonymous, `user${index}@north.example`, "wrong"));

    const reply = await sendLogin(anonymous, admin.user.email, PASSWORD);

    expect(reply.status).toBe(200);
  });

  test("ignores X-Forwarded-For from an untrusted peer", async ({ anonymous, admin }) => {
    await runInParallel(10, () => sendForwardedLogin(anonymous, admin.user.email, "wrong", "192.0.2.1"));

    const reply = await sendForwardedLogin(anonymous, admin.user.email, PASSWORD, "192.0.2.2");

    expect(reply.status).toBe(429);
  });
});

describe("POST /auth/login rate limit behind a trusted proxy", () => {
  test.override({ trustedProxies: ["loopback"] });

  test("refuses an e-mail address after 50 failures from different addresses", async ({
    anonymous,
    admin,
  }) => {
    await runInParallel(50, (index) =>
      sendForwardedLogin(anonymous, admin.user.email, "wrong", `192.0.2.${index}`),
    );

    const reply = await sendForwardedLogin(anonymous, admin.user.email, PASSWORD, "192.0.2.200");

    expect(reply.status).toBe(429);
  });

  test("accepts a user whose account is being guessed from another address", async ({ anonymous, admin }) => {
    await runInParallel(60, () => sendForwardedLogin(anonymous, admin.user.email, "wrong", "192.0.2.1"));

    const reply = await sendForwardedLogin(anonymous, admin.user.email, PASSWORD, "192.0.2.2");

    expect(reply.status).toBe(200);
  });
});

describe("LoginRateLimiter", () => {
  const attempt = { email: "admin@north.example", ipAddress: "192.0.2.1" };

  test("refuses a success that ends after another instance recorded the 10th failure", async ({ pool }) => {
    const otherLimiter = new LoginRateLimiter(pool);
    await runInParallel(10, () => otherLimiter.recordOutcome(attempt, "failure"));

    const result = new LoginRateLimiter(pool).recordOutcome(attempt, "success");

    await expect(result).rejects.toMatchObject({ code: "rate_limited" });
  });

  test("blocks an address after 500 failures across accounts", async ({ pool }) => {
    const limiter = new LoginRateLimiter(pool);
    for (let index = 0; index < 500; index++) {
      await limiter.recordOutcome({ ...attempt, email: `user${index}@north.example` }, "failure");
    }

    await expect(limiter.assertNotBlocked(attempt)).rejects.toMatchObject({ code: "rate_limited" });
  });
});
