import { execSync } from "node:child_process";
import { AdminClient } from "./admin-client";
import { DEMO_ADMIN, DEMO_FIELD_WORKER, DEMO_NEW_MEMBER, DEMO_ORGANIZATION_NAME } from "./demo/logins";
import { PARK_FEEDBACK } from "./demo/park-feedback";
import { ROAD_DEFECTS } from "./demo/road-defects";
import { STREET_TREE_INVENTORY } from "./demo/street-tree-inventory";
import { WATER_POINT_INSPECTION } from "./demo/water-point-inspection";

const DEMO_SURVEYS = [STREET_TREE_INVENTORY, WATER_POINT_INSPECTION, ROAD_DEFECTS, PARK_FEEDBACK];
const CREW_GROUP_NAME = "Field crew";

async function createDemoOrganization(serverUrl: string): Promise<AdminClient> {
  const options = `--name "${DEMO_ORGANIZATION_NAME}" --email ${DEMO_ADMIN.email} --display-name "${DEMO_ADMIN.displayName}"`;
  execSync(`npm run create-organization -- ${options}`, {
    cwd: "server",
    env: { ...process.env, ADMIN_PASSWORD: DEMO_ADMIN.password },
  });
  const admin = await AdminClient.signIn(serverUrl, DEMO_ADMIN);
  if (!admin) throw new Error(`sign-in as ${DEMO_ADMIN.email} failed after create-organization`);
  return admin;
}

/** Adds whichever demo users and surveys are missing, and leaves existing data alone. */
export async function seedDemoData(serverUrl: string): Promise<void> {
  const admin =
    (await AdminClient.signIn(serverUrl, DEMO_ADMIN)) ?? (await createDemoOrganization(serverUrl));

  const users = await admin.listUsers();
  if (!users.some(({ email }) => email === DEMO_NEW_MEMBER.email)) await admin.createMember(DEMO_NEW_MEMBER);
  const fieldWorker =
    users.find(({ email }) => email === DEMO_FIELD_WORKER.email) ??
    (await admin.createMember(DEMO_FIELD_WORKER));

  const groups = await admin.listGroups();
  const crew =
    groups.find(({ name }) => name === CREW_GROUP_NAME) ??
    (await admin.createGroup({ name: CREW_GROUP_NAME, memberIds: [fieldWorker.id] }));

  const existingTitles = (await admin.listSurveys()).map(({ title }) => title);
  for (const definition of DEMO_SURVEYS.filter(({ title }) => !existingTitles.includes(title))) {
    await admin.publishSurvey(definition, { groupIds: [crew.id] });
  }
}
