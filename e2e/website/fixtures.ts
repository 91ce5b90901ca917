import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { expect } from "@playwright/test";
import { AdminClient } from "@/dev/admin-client";
import { DEMO_ADMIN, DEMO_ORGANIZATION_NAME } from "@/dev/demo/logins";
import { test as appTest } from "../support/fixtures";
import { collectPageErrors } from "../support/page-errors";
import { WebsiteDriver } from "../support/website-driver";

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
    const options = [
      "--name",
      DEMO_ORGANIZATION_NAME,
      "--email",
      login.email,
      "--display-name",
      login.displayName,
    ];
    await promisify(execFile)("npm", ["run", "create-organization", "--", ...options], {
      cwd: "server",
      env: { ...process.env, ADMIN_PASSWORD: login.password },
    });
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
