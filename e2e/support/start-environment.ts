import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { chromium, type FullConfig } from "@playwright/test";
import getPort from "get-port";
import { READY_MESSAGE } from "@/dev/environment";
import { createTemporaryStorage } from "@/dev/temporary-storage";

const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

function waitUntilReady(devProcess: ChildProcess) {
  return new Promise<void>((resolve, reject) => {
    devProcess.stdout?.on("data", (chunk) => {
      if (String(chunk).includes(READY_MESSAGE)) resolve();
    });
    devProcess.once("exit", (code) => reject(new Error(`dev/start.ts exited with code ${code}`)));
  });
}

/** Metro bundles on the first request, which would otherwise count against the first test's timeout. */
async function warmUpPreview(config: FullConfig) {
  const browser = await chromium.launch(config.projects[0].use.launchOptions);
  const page = await browser.newPage({ baseURL: process.env.PREVIEW_URL });
  page.setDefaultTimeout(FIRST_BUNDLE_TIMEOUT_MS);
  await page.goto("/");
  await page.getByRole("button").first().waitFor();
  await browser.close();
}

/** Runs what `npm run dev` runs, on free ports and a temporary database. Returns the teardown. */
export default async function startEnvironment(config: FullConfig) {
  const { databaseUrl, mediaDirectory, deleteStorage } = await createTemporaryStorage();
  const serverPort = String(await getPort());
  const metroPort = String(await getPort());
  process.env.DATABASE_URL = databaseUrl;
  process.env.SERVER_URL = `http://localhost:${serverPort}`;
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
      TILE_SOURCE_PORT: String(await getPort()),
      MEDIA_DIRECTORY: mediaDirectory,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(devProcess, "exit");

  async function stopEnvironment() {
    devProcess.kill("SIGINT");
    await exited;
    await deleteStorage();
  }

  try {
    await waitUntilReady(devProcess);
    await warmUpPreview(config);
  } catch (error) {
    await stopEnvironment();
    throw error;
  }
  return stopEnvironment;
}
