import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { runWithConnection } from "../../src/db/database.ts";
import { OrganizationService } from "../../src/modules/organizations/service.ts";
import { buildNewUser, PASSWORD } from "./factories.ts";
import type { Client } from "./fixtures.ts";

export function createProcessClient(
  baseUrl: string,
  { token, user }: Pick<Client, "token" | "user">,
): Client {
  return Object.assign(supertest.agent(baseUrl).auth(token, { type: "bearer" }), { token, user, baseUrl });
}

/**
 * Signs in the admin of a new organization at a server process. It keeps the earlier tests' rows, because the
 * `pool` fixture's TRUNCATE can deadlock with the queries of a running process.
 */
export async function createProcessAdmin(baseUrl: string, databaseUrl: string): Promise<Client> {
  const email = `${randomUUID()}@north.example`;
  await runWithConnection(databaseUrl, (database) =>
    new OrganizationService(database).createOrganization("North Council", buildNewUser({ email })),
  );
  const { body: session } = await supertest(baseUrl)
    .post("/auth/login")
    .send({ email, password: PASSWORD })
    .expect(200);
  return createProcessClient(baseUrl, session);
}
