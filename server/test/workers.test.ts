import type { ChildProcess } from "node:child_process";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { expect, onTestFinished } from "vitest";
import { test } from "./support/fixtures.ts";

const TABLE_FILE = Buffer.from("name,label\noak,Oak");

/** Resolves to the next process that this one starts. */
function waitForChildProcess(): Promise<ChildProcess> {
  return new Promise((resolve) => {
    function handleMessage(message: unknown): void {
      resolve((message as { process: ChildProcess }).process);
    }
    subscribe("child_process", handleMessage);
    onTestFinished(() => void unsubscribe("child_process", handleMessage));
  });
}

test("a task that is waiting when the worker crashes runs in a new process", async ({ workers }) => {
  const childProcess = waitForChildProcess();
  const tasks = [1, 2].map(() => workers.imports.runTask("parseTableFile", TABLE_FILE));

  (await childProcess).kill("SIGKILL");

  expect(await Promise.allSettled(tasks)).toMatchObject([{ status: "rejected" }, { status: "fulfilled" }]);
});
