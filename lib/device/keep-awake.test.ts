import { silenceLogs } from "@/test/console-logs";
import { flushPromises } from "@/test/fake-clock";
import { keepExpoScreenAwake } from "./keep-awake";

const mockSystem = { tags: new Set(), hasActivity: true };

// Both native modules keep the screen on while a tag is active. Android's throws when there is no activity.
jest.mock("expo-keep-awake", () => {
  function getTags() {
    if (!mockSystem.hasActivity) throw new Error("The current activity is no longer available");
    return mockSystem.tags;
  }
  return {
    activateKeepAwakeAsync: async (tag) => getTags().add(tag),
    deactivateKeepAwake: async (tag) => getTags().delete(tag),
  };
});

function isScreenAwake() {
  return mockSystem.tags.size > 0;
}

/** Returns a function that resolves the work. */
function startWork() {
  let resolveWork;
  const result = keepExpoScreenAwake(new Promise((resolve) => (resolveWork = resolve)));
  return () => {
    resolveWork();
    return result;
  };
}

beforeEach(() => {
  mockSystem.hasActivity = true;
  silenceLogs();
});

test("keeps the screen on until the work resolves", async () => {
  const finishWork = startWork();
  await flushPromises();
  expect(isScreenAwake()).toBe(true);

  await finishWork();

  expect(isScreenAwake()).toBe(false);
});

test("keeps the screen on until the last of two overlapping calls ends", async () => {
  const finishFirstWork = startWork();
  const finishSecondWork = startWork();
  await finishFirstWork();
  expect(isScreenAwake()).toBe(true);

  await finishSecondWork();

  expect(isScreenAwake()).toBe(false);
});

test("releases the screen when the work rejects", async () => {
  await keepExpoScreenAwake(Promise.reject(new Error("disk is full")));

  expect(isScreenAwake()).toBe(false);
});

test("resolves when there is no activity", async () => {
  mockSystem.hasActivity = false;

  await expect(keepExpoScreenAwake(Promise.resolve())).resolves.toBeUndefined();
});

test("releases the screen on the next call after a failed deactivation", async () => {
  const finishWork = startWork();
  mockSystem.hasActivity = false;
  await finishWork();
  mockSystem.hasActivity = true;

  await keepExpoScreenAwake(Promise.resolve());

  expect(isScreenAwake()).toBe(false);
});
