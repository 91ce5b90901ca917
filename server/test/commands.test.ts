import { once } from "node:events";
import { stat, writeFile } from "node:fs/promises";
import { request } from "node:http";
import { createServer } from "node:net";
import { readMigrationFiles } from "drizzle-orm/migrator";
import express from "express";
import supertest from "supertest";
import { describe, expect, onTestFinished } from "vitest";
import { z } from "zod";
import { createEmptyDatabase, generateTemporaryDatabaseUrl } from "../dev/databases.ts";
import { runEntryPoint, startServerProcess } from "../dev/processes.ts";
import { runWithConnection } from "../src/db/database.ts";
import { assertMigrationsApplied } from "../src/db/migrator.ts";
import { organizations } from "../src/db/schema/accounts.ts";
import { MIGRATIONS_DIRECTORY } from "../src/paths.ts";
import { reserveDatabaseUrl } from "./support/databases.ts";
import { PASSWORD } from "./support/factories.ts";
import { test } from "./support/fixtures.ts";
import { getBaseUrl, startLoopbackServer } from "./support/loopback-server.ts";
import { applyEarlyMigrations } from "./support/migrations.ts";
import { sendSsoStart } from "./support/sso.ts";
import { runInParallel } from "./support/requests.ts";

const PUBLIC_URL = "https://surveys.example.org";
const CONNECTION_FAILURE_PATTERN = /^Cannot connect to PostgreSQL .*DATABASE_URL.*\n$/;

function startServer(entryPoint: string, databaseUrl: string, mediaDirectory: string, settings = {}) {
  const abortController = new AbortController();
  onTestFinished(() => abortController.abort());
  const environment = { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, PUBLIC_URL, ...settings };
  return startServerProcess(entryPoint, environment, abortController.signal);
}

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

    const reply = await anonymous.post("/auth/login").send({ email, password: PASSWORD });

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

      const servers = await runInParallel(2, () => startServer("src/main.ts", databaseUrl, mediaDirectory));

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
    const server = await startServer("src/main.ts", databaseUrl, mediaDirectory);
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

describe("dev", () => {
  test("prints one line when the port does not answer as PostgreSQL", async () => {
    const listener = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
    onTestFinished(() => void listener.close());
    await once(listener, "listening");
    const { port } = z.object({ port: z.int() }).parse(listener.address());

    const result = await runEntryPoint(["dev/main.ts"], {
      DATABASE_URL: `postgres://user@127.0.0.1:${port}/name`,
    });

    expect(result).toEqual({ exitCode: 1, stderr: expect.stringMatching(CONNECTION_FAILURE_PATTERN) });
  });

  test("prints one line when PostgreSQL refuses the login", async () => {
    const databaseUrl = new URL(generateTemporaryDatabaseUrl());
    databaseUrl.username = "cairnfield_unknown_role";

    const result = await runEntryPoint(["dev/main.ts"], { DATABASE_URL: databaseUrl.href });

    expect(result).toEqual({
      exitCode: 1,
      stderr: expect.stringMatching(CONNECTION_FAILURE_PATTERN),
    });
  });

  test("creates and migrates a missing database", async ({ mediaDirectory }) => {
    const { baseUrl } = await startServer("dev/main.ts", reserveDatabaseUrl(), mediaDirectory);

    const reply = await fetch(`${baseUrl}/portal`);

    expect(reply.status).toBe(200);
  });

  test("creates the directory that MEDIA_DIRECTORY names", async ({ databaseUrl, mediaDirectory }) => {
    await startServer("dev/main.ts", databaseUrl, mediaDirectory);

    expect((await stat(mediaDirectory)).isDirectory()).toBe(true);
  });

  test("serves the demo identity provider", async ({ databaseUrl, mediaDirectory }) => {
    const { baseUrl } = await startServer("dev/main.ts", databaseUrl, mediaDirectory);

    const reply = await fetch(`${baseUrl}/dev-identity/.well-known/openid-configuration`);

    expect(await reply.json()).toMatchObject({ token_endpoint: `${baseUrl}/dev-identity/token` });
  });

  test.for([
    ["dev/main.ts", "sso_not_configured"],
    ["src/main.ts", "invalid_request"],
  ])(
    "%s answers the preview's redirectUri with %s",
    async ([entryPoint, expectedCode], { databaseUrl, mediaDirectory }) => {
      const { baseUrl } = await startServer(entryPoint, databaseUrl, mediaDirectory);
      const redirectUri = "http://localhost:8081/sso-return.html";

      const reply = await sendSsoStart(supertest.agent(baseUrl), "unknown@north.example", { redirectUri });

      expect(reply.body.code).toBe(expectedCode);
    },
  );

  test.for([
    ["/admin/src/main.tsx?t=1", "/admin/src/main.tsx?t=1"],
    ["/s/ABCDE23456", "/admin/form.html"],
  ])("forwards %s to VITE_URL as %s", async ([path, expectedPath], { databaseUrl, mediaDirectory }) => {
    const vite = await startLoopbackServer(express().use(({ url }, response) => response.json(url)));
    const { baseUrl } = await startServer("dev/main.ts", databaseUrl, mediaDirectory, {
      VITE_URL: getBaseUrl(vite),
    });

    const reply = await fetch(baseUrl + path);

    expect(await reply.json()).toBe(expectedPath);
  });

  test("refuses a website sign-in from another origin", async ({ databaseUrl, mediaDirectory, admin }) => {
    const { baseUrl } = await startServer("dev/main.ts", databaseUrl, mediaDirectory);

    const reply = await supertest(baseUrl)
      .post("/auth/session")
      .set("Origin", "http://localhost:8081")
      .send({ email: admin.user.email, password: PASSWORD });

    expect(reply.body.code).toBe("origin_not_allowed");
  });

  test("lets another origin read replies and their Retry-After header", async ({
    databaseUrl,
    mediaDirectory,
  }) => {
    const { baseUrl } = await startServer("dev/main.ts", databaseUrl, mediaDirectory);

    const reply = await fetch(`${baseUrl}/portal`, { headers: { Origin: "https://preview.example" } });

    expect(Object.fromEntries(reply.headers)).toMatchObject({
      "access-control-allow-origin": "*",
      "access-control-expose-headers": "Retry-After",
    });
  });
});
