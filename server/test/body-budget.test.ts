import { setImmediate } from "node:timers/promises";
import type { Request } from "express";
import { expect, test } from "vitest";
import { BodyBudget } from "../src/http/body-budget.ts";
import { BYTES_PER_MEGABYTE } from "../src/units.ts";

const MAX_BODY_BYTES = 50 * BYTES_PER_MEGABYTE;
const LARGE_BODY = { "Content-Length": `${30 * BYTES_PER_MEGABYTE}` };
const RESPONSE_BODY = { "Content-Length": "100000" };

/** Starts a request whose handler runs until `failHandler` is called. */
function startRequest(budget: BodyBudget, headers: Record<string, string>, ip = "192.0.2.1") {
  const request = { ip, get: (name: string) => headers[name] } as Request;
  const state = { isStarted: false, failHandler: (): void => undefined };
  const completion = budget.runRequest(request, MAX_BODY_BYTES, () => {
    state.isStarted = true;
    return new Promise((_resolve, reject) => (state.failHandler = () => reject(new Error("handler failed"))));
  });
  return Object.assign(state, { completion });
}

test.for([
  { name: "a body past the remaining budget", headers: LARGE_BODY, isStarted: false },
  { name: "a chunked body", headers: { "Transfer-Encoding": "chunked" }, isStarted: false },
  {
    name: "a compressed body",
    headers: { "Content-Length": "9", "Content-Encoding": "gzip" },
    isStarted: false,
  },
  { name: "a body within the remaining budget", headers: { "Content-Length": "5000000" }, isStarted: true },
  { name: "another address's body", headers: LARGE_BODY, ip: "192.0.2.2", isStarted: true },
])("beside a 30 MB body, $name has isStarted $isStarted", async ({ headers, ip, isStarted }) => {
  const budget = new BodyBudget();
  startRequest(budget, LARGE_BODY);

  const request = startRequest(budget, headers, ip);
  await setImmediate();

  expect(request.isStarted).toBe(isStarted);
});

test("starts a small body when the budget is used up", async () => {
  const budget = new BodyBudget();
  startRequest(budget, { "Content-Length": `${MAX_BODY_BYTES}` });

  const request = startRequest(budget, { "Content-Length": "20000" });
  await setImmediate();

  expect(request.isStarted).toBe(true);
});

test("starts a 100 KB response beside four from each of 40 phones", async () => {
  const budget = new BodyBudget();
  for (let index = 0; index < 4 * 40; index++) startRequest(budget, RESPONSE_BODY);

  const request = startRequest(budget, RESPONSE_BODY);
  await setImmediate();

  expect(request.isStarted).toBe(true);
});

test("starts a body that fits while a larger one waits", async () => {
  const budget = new BodyBudget();
  startRequest(budget, LARGE_BODY);
  startRequest(budget, LARGE_BODY);

  const request = startRequest(budget, RESPONSE_BODY);
  await setImmediate();

  expect(request.isStarted).toBe(true);
});

test("starts a waiting body after the running one fails", async () => {
  const budget = new BodyBudget();
  const runningRequest = startRequest(budget, LARGE_BODY);
  const waitingRequest = startRequest(budget, LARGE_BODY);
  await setImmediate();

  runningRequest.failHandler();
  await expect(runningRequest.completion).rejects.toThrow("handler failed");
  await setImmediate();

  expect(waitingRequest.isStarted).toBe(true);
});
