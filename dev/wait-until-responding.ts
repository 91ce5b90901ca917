import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 200;

export async function waitUntilResponding(url: string): Promise<void> {
  const isResponding = (): Promise<boolean> =>
    fetch(url).then(
      (response) => response.ok,
      () => false,
    );
  // The timer is unreferenced, so that the wait ends with the child processes.
  while (!(await isResponding())) await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
}
