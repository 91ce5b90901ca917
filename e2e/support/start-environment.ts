import { execFileSync, spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import getPort from "get-port";
import { READY_MESSAGE } from "@/dev/environment";
import { createTemporaryStorage } from "@/dev/temporary-storage";

function waitUntilReady(devProcess: ChildProcess) {
  return new Promise<void>((resolve, reject) => {
    devProcess.stdout?.on("data", (chunk) => {
      if (String(chunk).includes(READY_MESSAGE)) resolve();
    });
    devProcess.once("exit", (code) => reject(new Error(`dev/start.ts exited with code ${code}`)));
  });
}

function buildWebsite() {
  const outputDirectory = mkdtempSync(join(tmpdir(), "cairnfield-website-"));
  const options = ["--outDir", outputDirectory, "--emptyOutDir", "--logLevel", "error"];
  execFileSync("npm", ["run", "--silent", "build", "--workspace", "website", "--", ...options], {
    stdio: "inherit",
  });
  return outputDirectory;
}

/** Runs `npm run dev` on free ports, with a temporary database and the website's build. Returns the teardown. */
export default async function startEnvironment() {
  const websiteDirectory = buildWebsite();
  const { databaseUrl, mediaDirectory, deleteStorage } = await createTemporaryStorage();
  const serverPort = String(await getPort());
  const metroPort = String(await getPort());
  process.env.DATABASE_URL = databaseUrl;
  process.env.SERVER_URL = `http://localhost:${serverPort}`;
  process.env.TILE_SOURCE_PORT = String(await getPort());
  process.env.PREVIEW_URL = `http://localhost:${metroPort}`;

  const devProcess = spawn(process.execPath, ["--import", "tsx", "dev/start.ts"], {
    // CI turns off Metro's file watching, so that an edit cannot reload the app during a test.
    env: {
      ...process.env,
      CI: "1",
      HOST: "127.0.0.1",
      LAN_ADDRESS: "localhost",
      PORT: serverPort,
      METRO_PORT: metroPort,
      MEDIA_DIRECTORY: mediaDirectory,
      WEBSITE_DIRECTORY: websiteDirectory,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(devProcess, "exit");

  async function stopEnvironment() {
    devProcess.kill("SIGINT");
    await exited;
    await deleteStorage();
    rmSync(websiteDirectory, { recursive: true });
  }

  try {
    await waitUntilReady(devProcess);
  } catch (error) {
    await stopEnvironment();
    throw error;
  }
  return stopEnvironment;
}
