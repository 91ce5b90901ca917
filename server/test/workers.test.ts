import { expect } from "vitest";
import { waitForChildProcess } from "./support/child-processes.ts";
import { test } from "./support/fixtures.ts";

const TABLE_FILE = Buffer.from("name,label\noak,Oak");

test("a task that is waiting when the worker crashes runs in a new process", async ({ workers }) => {
  const childProcess = waitForChildProcess();
  const tasks = [1, 2].map(() => workers.imports.runTask("parseTableFile", TABLE_FILE));

  (await childProcess).kill("SIGKILL");

  expect(await Promise.allSettled(tasks)).toMatchObject([{ status: "rejected" }, { status: "fulfilled" }]);
});
