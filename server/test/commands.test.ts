import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { request } from "node:http";
import { readMigrationFiles } from "drizzle-orm/migrator";
import supertest from "supertest";
import { describe, expect } from "vitest";
import { createEmptyDatabase } from "../dev/databases.ts";
import { runEntryPoint } from "../dev/processes.ts";
import { runWithConnection } from "../src/db/database.ts";
import { assertMigrationsApplied } from "../src/db/migrator.ts";
import { organizations } from "../src/db/schema/accounts.ts";
import { MIGRATIONS_DIRECTORY } from "../src/paths.ts";
import { reserveDatabaseUrl } from "./support/databases.ts";
import { PASSWORD } from "./support/factories.ts";
import { PUBLIC_URL, test } from "./support/fixtures.ts";
import { applyEarlyMigrations } from "./support/migrations.ts";
import { startTestServer } from "./support/server-processes.ts";
import { sendLogin } from "./support/sessions.ts";
import { runInParallel } from "./support/requests.ts";

async function createOutdatedDatabase(databaseUrl: string): Promise<void> {
  await createEmptyDatabase(databaseUrl);
  await applyEarlyMigrations(databaseUrl);
}

function runCreateOrganization(databaseUrl: string, email: string, password: string) {
  return runEntryPoint(["src/cli/create-organization.ts", "--name", "East Council", "--email", email], {
    DATABASE_URL: databaseUrl,
    ADMIN_PASSWORD: password,
  });
}

describe("migrate", () => {
  test("migrates an empty database when two runs overlap", async () => {
    const databaseUrl = reserveDatabaseUrl();
    await createEmptyDatabase(databaseUrl);

    const results = await runInParallel(2, () =>
      runEntryPoint(["src/cli/migrate.ts"], { DATABASE_URL: databaseUrl }),
    );

    expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
    await expect(assertMigrationsApplied(databaseUrl)).resolves.toBeUndefined();
  });
});

describe("create-organization", () => {
  test("names ADMIN_PASSWORD when it is unset and there is no terminal", async ({ databaseUrl }) => {
    const result = await runCreateOrganization(databaseUrl, "admin@east.example", "");

    expect(result).toEqual({ exitCode: 1, stderr: expect.stringContaining("ADMIN_PASSWORD") });
  });

  test("creates no organization when the e-mail address is taken", async ({
    databaseUrl,
    database,
    admin,
  }) => {
    const result = await runCreateOrganization(databaseUrl, admin.user.email, PASSWORD);

    expect(result).toEqual({ exitCode: 1, stderr: expect.stringContaining("email_taken") });
    expect(await database.$count(organizations)).toBe(1);
  });

  test("creates an admin who can log in", async ({ databaseUrl, anonymous }) => {
    const email = "admin@east.example";
    await runCreateOrganization(databaseUrl, email, PASSWORD);

    const reply = await sendLogin(anonymous, email);

    expect(reply.body.user).toMatchObject({ role: "admin", orgName: "East Council" });
  });
});

describe("start", () => {
  test.for([
    { state: "an empty", prepareDatabase: createEmptyDatabase },
    { state: "an outdated", prepareDatabase: createOutdatedDatabase },
  ])(
    "migrates $state database once when two servers start together",
    async ({ prepareDatabase }, { mediaDirectory }) => {
      const databaseUrl = reserveDatabaseUrl();
      await prepareDatabase(databaseUrl);

      const servers = await runInParallel(2, () =>
        startTestServer("src/main.ts", databaseUrl, mediaDirectory),
      );

      const replies = await Promise.all(servers.map(({ baseUrl }) => supertest(baseUrl).get("/health")));
      const journal = await runWithConnection(databaseUrl, (database) =>
        database.execute("select from drizzle.__drizzle_migrations"),
      );
      expect(replies.map(({ status }) => status)).toEqual([200, 200]);
      expect(journal.rowCount).toBe(readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length);
    },
  );

  test("prints one line when WEBSITE_DIRECTORY holds no build", async ({ databaseUrl }) => {
    const environment = { DATABASE_URL: databaseUrl, PUBLIC_URL, WEBSITE_DIRECTORY: "missing-directory" };

    const result = await runEntryPoint(["src/main.ts"], environment);

    expect(result).toEqual({
      exitCode: 1,
      stderr: expect.stringMatching(/^WEBSITE_DIRECTORY .*npm run build.*\n$/),
    });
  });

  test("prints one line when MEDIA_DIRECTORY is not a directory", async ({ databaseUrl, mediaDirectory }) => {
    await writeFile(mediaDirectory, "");
    const environment = { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, PUBLIC_URL };

    const result = await runEntryPoint(["src/main.ts"], environment);

    expect(result).toEqual({
      exitCode: 1,
      stderr: expect.stringMatching(/^Cannot write .*MEDIA_DIRECTORY.*\n$/),
    });
  });

  test("finishes a request in progress after SIGTERM, then exits with 0", async ({
    databaseUrl,
    mediaDirectory,
    admin,
  }) => {
    const server = await startTestServer("src/main.ts", databaseUrl, mediaDirectory);
    const headers = { "Content-Type": "application/json", Expect: "100-continue" };
    const loginRequest = request(`${server.baseUrl}/auth/login`, { method: "POST", headers });
    await once(loginRequest, "continue");

    await server.beginShutdown();
    loginRequest.end(JSON.stringify({ email: admin.user.email, password: PASSWORD }));

    const [reply] = await once(loginRequest, "response");
    expect(reply.statusCode).toBe(200);
    expect(await server.exitCode).toBe(0);
  });
});
