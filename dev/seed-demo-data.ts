import { execSync } from "node:child_process";
import { isDeepStrictEqual } from "node:util";
import type { components } from "@cairnfield/api-types";
import { AdminClient } from "./admin-client";
import {
  getDemoIdentityProvider,
  DEMO_ADMIN,
  DEMO_FIELD_WORKER,
  DEMO_NEW_MEMBER,
  DEMO_ORGANIZATION_NAME,
} from "./demo/logins";
import { DEMO_SURVEYS } from "./demo/surveys";
import type { TileSource } from "./fake-tile-source/http-server";
import { seedDemoMap } from "./seed-demo-map";
import { seedDemoResponses } from "./seed-demo-responses";

const CREW_GROUP_NAME = "Field crew";

interface ServerAddresses {
  serverUrl: string;
  /** The server's PUBLIC_URL. */
  publicUrl: string;
  databaseUrl: string;
}

async function createDemoOrganization({ serverUrl, databaseUrl }: ServerAddresses): Promise<AdminClient> {
  const options = `--name "${DEMO_ORGANIZATION_NAME}" --email ${DEMO_ADMIN.email} --display-name "${DEMO_ADMIN.displayName}"`;
  execSync(`npm run create-organization -- ${options}`, {
    cwd: "server",
    env: { ...process.env, DATABASE_URL: databaseUrl, ADMIN_PASSWORD: DEMO_ADMIN.password },
  });
  const admin = await AdminClient.signIn(serverUrl, DEMO_ADMIN);
  if (!admin) throw new Error(`sign-in as ${DEMO_ADMIN.email} failed after create-organization`);
  return admin;
}

/** Creates the organization if it is missing, and returns its admin. */
export async function seedDemoOrganization(addresses: ServerAddresses): Promise<AdminClient> {
  const admin =
    (await AdminClient.signIn(addresses.serverUrl, DEMO_ADMIN)) ?? (await createDemoOrganization(addresses));
  // The development server runs this provider. It is set every time, because `publicUrl` can change.
  await admin.setIdentityProvider(getDemoIdentityProvider(addresses.publicUrl));
  return admin;
}

/** Adds whichever demo data is missing, updates what differs from `dev/demo/` and returns the surveys. */
export async function seedDemoData(
  addresses: ServerAddresses,
  tileSource: TileSource,
): Promise<components["schemas"]["SurveySummary"][]> {
  const admin = await seedDemoOrganization(addresses);

  const users = await admin.listUsers();
  if (!users.some(({ email }) => email === DEMO_NEW_MEMBER.email)) await admin.createMember(DEMO_NEW_MEMBER);
  const fieldWorker =
    users.find(({ email }) => email === DEMO_FIELD_WORKER.email) ??
    (await admin.createMember(DEMO_FIELD_WORKER));

  const groups = await admin.listGroups();
  const crew =
    groups.find(({ name }) => name === CREW_GROUP_NAME) ??
    (await admin.createGroup({ name: CREW_GROUP_NAME, memberIds: [fieldWorker.id] }));

  const webMapId = await seedDemoMap(admin, tileSource);
  const existingSurveys = await admin.listSurveys();
  for (const { definition, settings } of DEMO_SURVEYS) {
    const surveyId =
      existingSurveys.find(({ title }) => title === definition.title)?.id ??
      (await admin.publishSurvey(definition, { groupIds: [crew.id] }));
    const survey = await admin.updateSurvey(surveyId, { ...settings, webMapId });
    if (!isDeepStrictEqual(survey.definition, definition)) await admin.publishVersion(surveyId, definition);
  }
  await seedDemoResponses(admin, crew, addresses);
  return admin.listSurveys();
}
