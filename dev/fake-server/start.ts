import { z } from "zod";
import { DEMO_ADMIN, DEMO_FIELD_WORKER, DEMO_NEW_MEMBER } from "../demo/logins";
import { DEMO_SURVEYS } from "../demo/surveys";
import { readDevelopmentAddresses } from "../environment";
import { launchEnvironment, type SummaryRow } from "../launch-environment";
import { addDemoMap } from "./demo-map";
import { FakeServer } from "./fake-server";
import { FAULT_PAGE_PATH } from "./fault-page";
import { startHttpServer } from "./http-server";
import type { Schemas } from "./messages";

// Every interface, so that a phone on the local network can connect.
const DEFAULT_HOST = "0.0.0.0";

function seedDemoData({ accounts, maps, surveys }: FakeServer): Schemas["SurveySummary"][] {
  accounts.addUser({ ...DEMO_ADMIN, role: "admin" });
  accounts.addUser({ ...DEMO_NEW_MEMBER, role: "member" });
  const fieldWorker = accounts.addUser({ ...DEMO_FIELD_WORKER, role: "member" });
  const webMapId = addDemoMap(maps);
  return DEMO_SURVEYS.map(({ definition, settings }) => {
    // The same at every start, so that a phone's drafts still have their survey after a restart.
    const surveyId = definition.title.toLowerCase().replaceAll(" ", "-");
    return surveys
      .addSurvey(surveyId, definition, [fieldWorker.id])
      .updateSettings({ ...settings, webMapId });
  });
}

async function main(): Promise<void> {
  const addresses = readDevelopmentAddresses();
  const server = new FakeServer();
  const surveys = seedDemoData(server);
  const rows: SummaryRow[] = [
    ["Fake server", addresses.serverUrl],
    ["Fault switch", addresses.serverUrl + FAULT_PAGE_PATH],
  ];
  for (const { title, publicCode } of surveys) {
    if (publicCode) rows.push(["Public survey", `${title}: ${publicCode}`]);
  }

  const host = z.string().default(DEFAULT_HOST).parse(process.env.HOST);
  const stopHttpServer = await startHttpServer(server, host, addresses.serverPort);
  const prepareServer = (): Promise<SummaryRow[]> => Promise.resolve(rows);
  await launchEnvironment({ addresses, serverCommands: [], prepareServer }).finally(stopHttpServer);
}

main().catch((error: unknown) => {
  console.error(`The fake server did not start. ${String(error)}`);
  process.exitCode = 1;
});
