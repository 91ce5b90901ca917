import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process";
import { on } from "node:events";
import { createInterface, type Interface } from "node:readline";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";
import { z } from "zod";

type Environment = Record<string, string>;

export interface ServerProcess {
  baseUrl: string;
  pid: number;
  /** Emits each later "line" of standard output. */
  logLines: Interface;
  /** Sends SIGTERM and resolves once the server has logged that it is stopping. */
  beginShutdown(): Promise<void>;
  exitCode: Promise<number | null>;
}

/** Two static pages, so that a test or benchmark needs no build of the website. */
export const TEST_WEBSITE_DIRECTORY = fileURLToPath(new URL("../test/support/website", import.meta.url));

const TYPESCRIPT_ARGUMENTS = ["--preserve-symlinks", "--import", "tsx"];
/** A build runs with the options of `npm start`, which affect its memory. */
const START_OPTIONS = "--enable-source-maps --max-old-space-size=2000";

const listeningLogSchema = z.object({ address: z.object({ port: z.int() }) });

function spawnEntryPoint(nodeArguments: string[], environment: Environment): ChildProcessWithoutNullStreams {
  const isBuild = nodeArguments[0]?.endsWith(".js");
  return spawn(process.execPath, [...(isBuild ? [] : TYPESCRIPT_ARGUMENTS), ...nodeArguments], {
    env: {
      HOST: "127.0.0.1",
      PORT: "0",
      WEBSITE_DIRECTORY: TEST_WEBSITE_DIRECTORY,
      ...(isBuild && { NODE_OPTIONS: START_OPTIONS }),
      ...environment,
    },
  });
}

function waitForExit(child: ChildProcessWithoutNullStreams): Promise<number | null> {
  return new Promise((resolve) => child.once("exit", resolve));
}

async function waitForLogLine(logLines: Interface, message: string): Promise<string> {
  for await (const [line] of on(logLines, "line", { close: ["close"] })) {
    if (String(line).includes(message)) return String(line);
  }
  throw new Error(`server process exited before logging "${message}"`);
}

export async function runEntryPoint(
  nodeArguments: string[],
  environment: Environment,
): Promise<{ exitCode: number | null; stderr: string }> {
  const child = spawnEntryPoint(nodeArguments, environment);
  const [exitCode, stderr] = await Promise.all([waitForExit(child), text(child.stderr)]);
  return { exitCode, stderr };
}

/** Starts a server on a free loopback port, for a test or benchmark. Aborting `signal` kills it. */
export async function startServerProcess(
  entryPoint: string,
  environment: Environment,
  signal: AbortSignal,
): Promise<ServerProcess> {
  const child = spawnEntryPoint([entryPoint], environment);
  signal.addEventListener("abort", () => child.kill("SIGKILL"));
  child.stderr.pipe(process.stderr);
  const exitCode = waitForExit(child);
  const logLines = createInterface({ input: child.stdout });

  const { address } = listeningLogSchema.parse(
    JSON.parse(await waitForLogLine(logLines, "server listening")),
  );
  return {
    baseUrl: `http://127.0.0.1:${address.port}`,
    pid: z.int().parse(child.pid),
    logLines,
    exitCode,
    async beginShutdown() {
      child.kill("SIGTERM");
      await waitForLogLine(logLines, "server stopping");
    },
  };
}
