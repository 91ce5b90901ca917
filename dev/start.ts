import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";
import concurrently from "concurrently";
import { z } from "zod";
import { DEMO_ADMIN, DEMO_FIELD_WORKER, DEMO_NEW_MEMBER, DEMO_PASSWORD } from "./demo/logins";
import { DEFAULT_DATABASE_URL, READY_MESSAGE } from "./environment";
import { seedDemoData } from "./seed-demo-data";

const POLL_INTERVAL_MS = 200;

const environmentSchema = z.object({
  PORT: z.string().default("4000"),
  METRO_PORT: z.coerce.number().default(8081),
  LAN_ADDRESS: z.string().default(() => findLanAddress() ?? "localhost"),
  LOG_LEVEL: z.string().default("warn"),
});

const {
  PORT: serverPort,
  METRO_PORT: metroPort,
  LAN_ADDRESS: lanAddress,
  LOG_LEVEL,
} = environmentSchema.parse(process.env);
const serverUrl = `http://localhost:${serverPort}`;
const previewUrl = `http://localhost:${metroPort}`;

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === "IPv4" && !address.internal)?.address;
}

async function waitUntilResponding(url: string): Promise<void> {
  const isResponding = (): Promise<boolean> =>
    fetch(url).then(
      (response) => response.ok,
      () => false,
    );
  // The timer is unreferenced, so that the wait ends with the child processes.
  while (!(await isResponding())) await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
}

async function seedAndPrintAddresses(): Promise<void> {
  await waitUntilResponding(`${serverUrl}/health`);
  await seedDemoData(serverUrl);
  await waitUntilResponding(`${previewUrl}/status`);
  console.log(`
${READY_MESSAGE} Ctrl-C stops it.

  Browser preview     ${previewUrl}
  Development build   http://${lanAddress}:${metroPort}
  Server              ${serverUrl}

  Demo logins (choose "Cairnfield cloud"; the password is ${DEMO_PASSWORD})
  Field worker        ${DEMO_FIELD_WORKER.email}
  No surveys yet      ${DEMO_NEW_MEMBER.email}
  Admin               ${DEMO_ADMIN.email}
`);
}

function main(): void {
  if (!existsSync("server/node_modules")) {
    console.error("The server's packages are missing. Run: npm ci --prefix server");
    process.exit(1);
  }
  process.env.DATABASE_URL ??= DEFAULT_DATABASE_URL;

  const metroEnvironment = {
    CLOUD_PORTAL_URL: `http://${lanAddress}:${serverPort}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    EXPO_PUBLIC_SERVER_PORT: serverPort,
    EXPO_PUBLIC_FOLDER: "dev/public",
    // These three let Expo start with no internet and no terminal.
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
  };
  const { result, commands } = concurrently(
    [
      { command: "npm run --silent dev", cwd: "server", env: { LOG_LEVEL } },
      { command: `expo start --dev-client --port ${metroPort}`, env: metroEnvironment },
    ],
    { raw: true, killOthersOn: ["failure", "success"] },
  );
  // The child that failed has already printed why.
  result.catch(() => (process.exitCode = 1));

  seedAndPrintAddresses().catch((error: unknown) => {
    console.error("Seeding the demo data failed:", error);
    for (const command of commands) command.kill();
  });
}

main();
