import { onTestFinished } from "vitest";
import { startServerProcess, type ServerProcess } from "../../dev/processes.ts";
import { PUBLIC_URL } from "./fixtures.ts";

/** The process is killed when the current test ends. */
export function startTestServer(
  entryPoint: string,
  databaseUrl: string,
  mediaDirectory: string,
  settings: Record<string, string> = {},
): Promise<ServerProcess> {
  const abortController = new AbortController();
  onTestFinished(() => abortController.abort());
  const environment = { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, PUBLIC_URL, ...settings };
  return startServerProcess(entryPoint, environment, abortController.signal);
}
