import { spawn } from "node:child_process";
import { once } from "node:events";
import getPort from "get-port";
import type { AdminClient } from "./admin-client";
import { seedDemoOrganization } from "./seed-demo-data";
import { createTemporaryStorage } from "./temporary-storage";
import { waitUntilResponding } from "./wait-until-responding";

const HOST = "127.0.0.1";

interface TemporaryServer {
  baseUrl: string;
  databaseUrl: string;
  /** Signed in as `DEMO_ADMIN`, the only user. */
  admin: AdminClient;
  /** Also deletes the database and the media directory. */
  stopServer: () => Promise<void>;
}

/** Starts the real server as a child process on a free loopback port, for a test or benchmark. */
export async function startTemporaryServer(): Promise<TemporaryServer> {
  const { databaseUrl, mediaDirectory, deleteStorage } = await createTemporaryStorage();
  const port = await getPort();
  const baseUrl = `http://${HOST}:${port}`;
  const serverProcess = spawn(process.execPath, ["--preserve-symlinks", "--import", "tsx", "dev/main.ts"], {
    cwd: "server",
    env: {
      ...process.env,
      HOST,
      PORT: String(port),
      PUBLIC_URL: baseUrl,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      LOG_LEVEL: "error",
    },
    stdio: ["ignore", "inherit", "inherit"],
  });
  const exited = once(serverProcess, "exit");

  async function rejectOnExit(): Promise<never> {
    await exited;
    throw new Error(`server/dev/main.ts exited with code ${String(serverProcess.exitCode)}`);
  }

  async function stopServer(): Promise<void> {
    serverProcess.kill();
    await exited;
    await deleteStorage();
  }

  try {
    await Promise.race([waitUntilResponding(`${baseUrl}/health`), rejectOnExit()]);
    const admin = await seedDemoOrganization({ serverUrl: baseUrl, publicUrl: baseUrl, databaseUrl });
    return { baseUrl, databaseUrl, admin, stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
