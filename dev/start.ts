import { existsSync } from "node:fs";
import { readDatabaseUrl, readDevelopmentAddresses } from "./environment";
import type { TileSource } from "./fake-tile-source/http-server";
import { launchEnvironment, type SummaryRow } from "./launch-environment";
import { seedDemoData } from "./seed-demo-data";
import { waitUntilResponding } from "./wait-until-responding";

const addresses = readDevelopmentAddresses();
const databaseUrl = readDatabaseUrl();

async function prepareServer(tileSource: TileSource): Promise<SummaryRow[]> {
  const { serverUrl, publicUrl } = addresses;
  await waitUntilResponding(`${serverUrl}/health`);
  const surveys = await seedDemoData({ serverUrl, publicUrl, databaseUrl }, tileSource);

  const rows: SummaryRow[] = [
    ["Website", `${serverUrl}/admin/`],
    ["Server", serverUrl],
  ];
  for (const { title, publicCode } of surveys) {
    if (publicCode) rows.push(["Public survey", `${title}: ${publicCode}, ${serverUrl}/s/${publicCode}`]);
  }
  return rows;
}

async function main(): Promise<void> {
  if (!existsSync("server/node_modules")) {
    console.error("The server's packages are missing. Run: npm ci --prefix server");
    process.exit(1);
  }
  process.env.LOG_LEVEL ??= "warn";

  // With WEBSITE_DIRECTORY the server serves that build. Otherwise it forwards the website's requests to Vite.
  const usesVite = !process.env.WEBSITE_DIRECTORY;
  const viteCommand = {
    command: `npm run --silent dev -- --host 127.0.0.1 --port ${addresses.vitePort} --strictPort --logLevel warn --clearScreen false`,
    cwd: "website",
  };
  const serverCommand = {
    command: "npm run --silent dev",
    cwd: "server",
    env: {
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: addresses.publicUrl,
      METRO_PORT: addresses.metroPort,
      VITE_URL: usesVite ? `http://127.0.0.1:${addresses.vitePort}` : "",
    },
  };
  await launchEnvironment({
    addresses,
    serverCommands: usesVite ? [serverCommand, viteCommand] : [serverCommand],
    prepareServer,
  });
}

main().catch((error: unknown) => {
  console.error(`The development environment did not start. ${String(error)}`);
  process.exitCode = 1;
});
