import { Mutex } from "async-mutex";
import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

/** Starts or stops the periodic background sync. Repeating a call changes nothing. Never rejects. */
export type ScheduleBackgroundSync = (isNeeded: boolean) => Promise<void>;

const TASK_NAME = "background-sync";
// The shortest interval that the library supports. The system decides when the task runs.
const MINIMUM_INTERVAL_MINUTES = 15;

async function setTaskRegistration(isNeeded: boolean): Promise<void> {
  if ((await getStatusAsync()) === BackgroundTaskStatus.Restricted) return;
  // `registerTaskAsync` keeps the schedule of a task that is already registered.
  if (isNeeded) await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  else await unregisterTaskAsync(TASK_NAME);
}

/**
 * Defines the task and returns the function that schedules it. Call this at module scope of the entry
 * point, because Android runs the task without mounting a component.
 */
export function defineBackgroundSyncTask(runSync: () => Promise<void>): ScheduleBackgroundSync {
  const mutex = new Mutex();
  let appliedIsNeeded: boolean | undefined;
  let isTaskRunning = false;

  defineTask(TASK_NAME, async () => {
    isTaskRunning = true;
    try {
      await runSync();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`background task "${TASK_NAME}" failed`, error);
      return BackgroundTaskResult.Failed;
    } finally {
      isTaskRunning = false;
    }
  });

  return async (isNeeded) => {
    // iOS is never told that a task has finished when the task is unregistered while it runs.
    if (!isNeeded && isTaskRunning && Platform.OS === "ios") return;
    try {
      await mutex.runExclusive(async () => {
        if (isNeeded !== appliedIsNeeded) await setTaskRegistration(isNeeded);
        appliedIsNeeded = isNeeded;
      });
    } catch (error) {
      console.warn(
        `scheduling background task "${TASK_NAME}" with isNeeded ${String(isNeeded)} failed`,
        error,
      );
    }
  };
}
