import { Platform } from "react-native";
import { replaceNativeModule } from "@/test/native-modules";

const mockSystem = { status: undefined, executeTask: undefined, registration: undefined, error: undefined };

// The real expo-background-task runs on a native module and a task manager that keep their state in `mockSystem`.
const nativeModule = {
  getStatusAsync: async () => mockSystem.status,
  registerTaskAsync: async (taskName, options) => {
    if (mockSystem.error) throw mockSystem.error;
    mockSystem.registration = { taskName, ...options };
  },
  unregisterTaskAsync: async () => {
    mockSystem.registration = undefined;
  },
};
jest.mock("expo-task-manager", () => ({
  defineTask: (_taskName, executeTask) => Object.assign(mockSystem, { executeTask }),
  isTaskDefined: () => mockSystem.executeTask !== undefined,
  isTaskRegisteredAsync: async () => mockSystem.registration !== undefined,
}));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

replaceNativeModule("ExpoBackgroundTask", nativeModule);
const { BackgroundTaskResult, BackgroundTaskStatus } = jest.requireActual("expo-background-task");
const { defineBackgroundSyncTask } = jest.requireActual("./background-sync");

function createScheduler() {
  return defineBackgroundSyncTask(() => Promise.resolve());
}

beforeEach(() => {
  Object.assign(mockSystem, {
    status: BackgroundTaskStatus.Available,
    registration: undefined,
    error: undefined,
  });
  jest.spyOn(console, "warn").mockImplementation().mockClear();
});

test("registers the task with an interval of 15 minutes", async () => {
  const scheduleSync = createScheduler();

  await scheduleSync(true);

  expect(mockSystem.registration).toEqual({ taskName: "background-sync", minimumInterval: 15 });
});

test("keeps the registration of an earlier launch", async () => {
  const earlierRegistration = { taskName: "background-sync" };
  mockSystem.registration = earlierRegistration;
  const scheduleSync = createScheduler();

  await scheduleSync(true);

  expect(mockSystem.registration).toBe(earlierRegistration);
});

test("removes the registration of an earlier launch when sync is not needed", async () => {
  mockSystem.registration = { taskName: "background-sync" };
  const scheduleSync = createScheduler();

  await scheduleSync(false);

  expect(mockSystem.registration).toBeUndefined();
});

test("applies overlapping calls in order", async () => {
  const scheduleSync = createScheduler();

  await Promise.all([scheduleSync(true), scheduleSync(false)]);

  expect(mockSystem.registration).toBeUndefined();
});

test("logs nothing where the system restricts background tasks", async () => {
  mockSystem.status = BackgroundTaskStatus.Restricted;
  const scheduleSync = createScheduler();

  await scheduleSync(true);

  expect(console.warn).not.toHaveBeenCalled();
});

test("retries a failed registration on the next call", async () => {
  const scheduleSync = createScheduler();
  mockSystem.error = new Error("TaskManager not found");
  await scheduleSync(true);
  mockSystem.error = undefined;

  await scheduleSync(true);

  expect(mockSystem.registration).toBeDefined();
});

test("unregisters from inside the task only on Android", async () => {
  const scheduleSync = defineBackgroundSyncTask(() => scheduleSync(false));
  await scheduleSync(true);

  await mockSystem.executeTask();

  expect(mockSystem.registration?.taskName).toBe(
    Platform.select({ ios: "background-sync", android: undefined }),
  );
});

test("unregisters on the first call after the task has finished", async () => {
  const scheduleSync = defineBackgroundSyncTask(() => scheduleSync(false));
  await scheduleSync(true);
  await mockSystem.executeTask();

  await scheduleSync(false);

  expect(mockSystem.registration).toBeUndefined();
});

test("reports success when the sync resolves", async () => {
  defineBackgroundSyncTask(() => Promise.resolve());

  expect(await mockSystem.executeTask()).toBe(BackgroundTaskResult.Success);
});

test("reports failure when the sync rejects", async () => {
  defineBackgroundSyncTask(() => Promise.reject(new Error("disk is full")));

  expect(await mockSystem.executeTask()).toBe(BackgroundTaskResult.Failed);
});
