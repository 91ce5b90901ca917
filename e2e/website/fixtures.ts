import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { AdminClient } from "@/dev/admin-client";
import { DEMO_ADMIN, DEMO_ORGANIZATION_NAME } from "@/dev/demo/logins";
import { queryDatabase } from "@/dev/query-database";
import { test as appTest } from "../support/fixtures";
import { collectPageErrors } from "../support/page-errors";
import { WebsiteDriver } from "../support/website-driver";

// What `create-organization` does, without the seconds that it takes to start.
const COPY_ORGANIZATION_SQL = `
  with organization as (insert into organizations (id, name) values (gen_random_uuid(), $1) returning id)
  insert into users (id, org_id, email, display_name, role, password_hash)
  select gen_random_uuid(), organization.id, $2, display_name, role, password_hash
  from organization, users where email = $3`;

interface Fixtures {
  /** The first admin of a new, empty organization. `admin` and `member` belong to it too. */
  adminLogin: typeof DEMO_ADMIN;
  /** Not signed in. */
  visitor: WebsiteDriver;
  /** `visitor`, signed in as `adminLogin`. No page is open yet. */
  site: WebsiteDriver;
}

export const test = appTest.extend<Fixtures>({
  viewport: { width: 1440, height: 900 },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  adminLogin: async ({}, provide) => {
    const login = { ...DEMO_ADMIN, email: `admin.${randomUUID().slice(0, 6)}@alderbay.example` };
    await queryDatabase(process.env.DATABASE_URL, COPY_ORGANIZATION_SQL, [
      DEMO_ORGANIZATION_NAME,
      login.email,
      DEMO_ADMIN.email,
    ]);
    await provide(login);
  },
  admin: async ({ adminLogin }, provide) => {
    await provide(await AdminClient.signIn(process.env.SERVER_URL, adminLogin));
  },
  visitor: async ({ page }, provide) => {
    const pageErrors = collectPageErrors(page);
    await provide(new WebsiteDriver(page));
    expect(pageErrors).toEqual([]);
  },
  site: async ({ visitor, adminLogin }, provide) => {
    await visitor.startSession(adminLogin);
    await provide(visitor);
  },
});
