import type { ChildProcess } from "node:child_process";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { onTestFinished } from "vitest";

/** Resolves to the next process that this one starts. */
export function waitForChildProcess(): Promise<ChildProcess> {
  return new Promise((resolve) => {
    function handleMessage(message: unknown): void {
      resolve((message as { process: ChildProcess }).process);
    }
    subscribe("child_process", handleMessage);
    onTestFinished(() => void unsubscribe("child_process", handleMessage));
  });
}
