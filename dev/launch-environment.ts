import concurrently, { type ConcurrentlyCommandInput } from "concurrently";
import { DEMO_ADMIN, DEMO_FIELD_WORKER, DEMO_NEW_MEMBER, DEMO_PASSWORD } from "./demo/logins";
import { READY_MESSAGE, type DevelopmentAddresses } from "./environment";
import { startTileSource, type TileSource } from "./fake-tile-source/http-server";
import { waitUntilResponding } from "./wait-until-responding";

const LABEL_WIDTH = 19;

export type SummaryRow = [label: string, value: string];

interface LaunchOptions {
  addresses: DevelopmentAddresses;
  /** Child processes to run beside Metro. */
  serverCommands: ConcurrentlyCommandInput[];
  /** Resolves once the server has its demo data, to the rows to print about it. */
  prepareServer: (tileSource: TileSource) => Promise<SummaryRow[]>;
}

function getMetroCommand({
  lanAddress,
  metroPort,
  serverPort,
  publicUrl,
}: DevelopmentAddresses): ConcurrentlyCommandInput {
  return {
    command: `expo start --dev-client --port ${metroPort}`,
    env: {
      CLOUD_PORTAL_URL: publicUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      EXPO_PUBLIC_SERVER_PORT: serverPort,
      EXPO_PUBLIC_FOLDER: "dev/public",
      // These three let Expo start with no internet and no terminal.
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  };
}

async function printSummaryWhenReady(
  { addresses, prepareServer }: LaunchOptions,
  tileSource: TileSource,
): Promise<void> {
  const serverRows = await prepareServer(tileSource);
  await waitUntilResponding(`${addresses.previewUrl}/status`);
  console.log(`
${READY_MESSAGE} Ctrl-C stops it.

  Browser preview     ${addresses.previewUrl}
  Development build   http://${addresses.lanAddress}:${addresses.metroPort}
${serverRows.map(([label, value]) => `  ${label.padEnd(LABEL_WIDTH)} ${value}`).join("\n")}
  Tile source         ${tileSource.xyzUrl}, ${tileSource.wmsUrl}

  Demo logins (choose "Cairnfield cloud"; the password is ${DEMO_PASSWORD})
  Field worker        ${DEMO_FIELD_WORKER.email}
  No surveys yet      ${DEMO_NEW_MEMBER.email}
  Admin               ${DEMO_ADMIN.email}
`);
}

/** Runs the tile source, Metro and `serverCommands`. Resolves when all have exited, which the first exit causes. */
export async function launchEnvironment(options: LaunchOptions): Promise<void> {
  const tileSource = await startTileSource(options.addresses.tileSourcePort);
  const { result, commands } = concurrently([...options.serverCommands, getMetroCommand(options.addresses)], {
    raw: true,
    killOthersOn: ["failure", "success"],
  });
  printSummaryWhenReady(options, tileSource).catch((error: unknown) => {
    console.error("Seeding the demo data failed:", error);
    for (const command of commands) command.kill();
  });
  // The child that failed has already printed why.
  await result.catch(() => (process.exitCode = 1));
  tileSource.stopTileSource();
}
