import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SERVER_DIRECTORY } from "../src/paths.ts";

export interface CommandResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

/** Runs the convert-xlsform script as a user in `workingDirectory` does, with none of the server's settings. */
export async function runConvertCommand(workingDirectory: string, paths: string[]): Promise<CommandResult> {
  const child = spawn(
    "npm",
    ["run", "--silent", "--prefix", SERVER_DIRECTORY, "convert-xlsform", "--", ...paths],
    {
      cwd: workingDirectory,
      env: { PATH: process.env.PATH, npm_config_update_notifier: "false" },
    },
  );
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr), once(child, "close")]);
  return { exitCode: child.exitCode, stdout, stderr };
}
