import supertest, { type Agent, type Test } from "supertest";
import type { Database } from "../../src/db/database.ts";
import { OrganizationService } from "../../src/modules/organizations/service.ts";
import { buildNewUser, PASSWORD } from "./factories.ts";
import type { Client } from "./fixtures.ts";

export function sendLogin(anonymous: Agent, email: string, password = PASSWORD): Test {
  return anonymous.post("/auth/login").send({ email, password });
}

export function createClient(baseUrl: string, { token, user }: Pick<Client, "token" | "user">): Client {
  return Object.assign(supertest.agent(baseUrl).auth(token, { type: "bearer" }), { token, user, baseUrl });
}

async function logInUser(baseUrl: string, email: string): Promise<Client> {
  const { body: session } = await sendLogin(supertest.agent(baseUrl), email).expect(200);
  return createClient(baseUrl, session);
}

/** Creates an organization, and logs in its admin. */
export async function createAdminClient(
  baseUrl: string,
  database: Database,
  orgName: string,
  email: string,
): Promise<Client> {
  await new OrganizationService(database).createOrganization(
    orgName,
    buildNewUser({ email, displayName: "Admin" }),
  );
  return logInUser(baseUrl, email);
}

export async function createMemberClient(admin: Client, email: string): Promise<Client> {
  await admin.post("/users").send(buildNewUser({ email })).expect(201);
  return logInUser(admin.baseUrl, email);
}
