import { randomUUID } from "node:crypto";
import type { components, paths } from "@cairnfield/api-types";
import type { Page } from "@playwright/test";
import createClient from "openapi-fetch";
import { getDemoIdentityProvider } from "@/dev/demo/logins";
import { queryDatabase } from "@/dev/query-database";
import type { WebsiteDriver } from "../support/website-driver";

type Schemas = components["schemas"];

export function createApiClient(token?: string) {
  const headers = { Authorization: token && `Bearer ${token}` };
  return createClient<paths>({ baseUrl: process.env.SERVER_URL, headers });
}

/** Signs in as the app does. Resolves to undefined when the server refuses. */
export async function requestPhoneToken({ email, password }: Schemas["Credentials"]) {
  return (await createApiClient().POST("/auth/login", { body: { email, password } })).data?.token;
}

export function createEmail(name: string) {
  return `${name.toLowerCase().replace(/\W+/g, ".")}.${randomUUID().slice(0, 6)}@alderbay.example`;
}

export async function inviteMember(
  adminLogin: Schemas["Credentials"],
  { displayName = "Noor Haddad", role = "member" }: Partial<Schemas["NewInvitation"]> = {},
) {
  const client = createApiClient(await requestPhoneToken(adminLogin));
  const body = { displayName, role, email: createEmail(displayName) };
  const { data, error } = await client.POST("/users/invitations", { body });
  if (!data) throw new Error(`POST /users/invitations failed: ${JSON.stringify(error)}`);
  return data;
}

/** Inserts "Crew 0001" and onwards into the organization of `adminEmail`. */
export async function insertMembers(adminEmail: string, memberCount: number) {
  await queryDatabase(
    process.env.DATABASE_URL,
    `insert into users (id, org_id, email, display_name, role)
     select gen_random_uuid(), org_id, number || '.' || email, 'Crew ' || lpad(number::text, 4, '0'), 'member'
     from users, generate_series(1, $2) as number where email = $1`,
    [adminEmail, memberCount],
  );
}

export function getDevelopmentProvider() {
  return getDemoIdentityProvider(process.env.SERVER_URL);
}

export async function submitSignIn(visitor: WebsiteDriver, { email, password }: Schemas["Credentials"]) {
  await visitor.fillField("E-mail", email);
  await visitor.fillField("Password", password);
  await visitor.pressButton("Sign in");
}

export async function signInAtProvider(page: Page, email: string) {
  await page.waitForURL(/dev-identity/);
  await page.getByLabel("E-mail").fill(email);
  await page.getByRole("button", { name: "Continue" }).click({ noWaitAfter: true });
}
