import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** Keeps the screen on until `work` settles. Calls may overlap. Never rejects, even when `work` does. */
export type KeepScreenAwake = (work: Promise<unknown>) => Promise<void>;

// One tag for all calls: Android keeps a tag whose deactivation failed, and only reusing it releases it.
const KEEP_AWAKE_TAG = "keepScreenAwake";
let pendingWorkCount = 0;

export const keepExpoScreenAwake: KeepScreenAwake = async (work) => {
  pendingWorkCount += 1;
  const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch((error: unknown) =>
    console.warn("activateKeepAwakeAsync failed", error),
  );
  await Promise.allSettled([activation, work]);

  pendingWorkCount -= 1;
  if (pendingWorkCount > 0) return;
  await deactivateKeepAwake(KEEP_AWAKE_TAG).catch((error: unknown) =>
    console.warn("deactivateKeepAwake failed", error),
  );
};
