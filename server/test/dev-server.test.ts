import { once } from "node:events";
import { stat } from "node:fs/promises";
import { createServer } from "node:net";
import express from "express";
import supertest from "supertest";
import { describe, expect, onTestFinished } from "vitest";
import { z } from "zod";
import { generateTemporaryDatabaseUrl } from "../dev/databases.ts";
import { runEntryPoint } from "../dev/processes.ts";
import { reserveDatabaseUrl } from "./support/databases.ts";
import { PASSWORD } from "./support/factories.ts";
import { test } from "./support/fixtures.ts";
import { getBaseUrl, startLoopbackServer } from "./support/loopback-server.ts";
import { startTestServer } from "./support/server-processes.ts";
import { sendSsoStart } from "./support/sso.ts";

const CONNECTION_FAILURE_PATTERN = /^Cannot connect to PostgreSQL .*DATABASE_URL.*\n$/;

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
    const { baseUrl } = await startTestServer("dev/main.ts", reserveDatabaseUrl(), mediaDirectory);

    const reply = await fetch(`${baseUrl}/portal`);

    expect(reply.status).toBe(200);
  });

  test("creates the directory that MEDIA_DIRECTORY names", async ({ databaseUrl, mediaDirectory }) => {
    await startTestServer("dev/main.ts", databaseUrl, mediaDirectory);

    expect((await stat(mediaDirectory)).isDirectory()).toBe(true);
  });

  test("serves the demo identity provider", async ({ databaseUrl, mediaDirectory }) => {
    const { baseUrl } = await startTestServer("dev/main.ts", databaseUrl, mediaDirectory);

    const reply = await fetch(`${baseUrl}/dev-identity/.well-known/openid-configuration`);

    expect(await reply.json()).toMatchObject({ token_endpoint: `${baseUrl}/dev-identity/token` });
  });

  test.for([
    ["dev/main.ts", "sso_not_configured"],
    ["src/main.ts", "invalid_request"],
  ])(
    "%s answers the preview's redirectUri with %s",
    async ([entryPoint, expectedCode], { databaseUrl, mediaDirectory }) => {
      const { baseUrl } = await startTestServer(entryPoint, databaseUrl, mediaDirectory);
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
    const { baseUrl } = await startTestServer("dev/main.ts", databaseUrl, mediaDirectory, {
      VITE_URL: getBaseUrl(vite),
    });

    const reply = await fetch(baseUrl + path);

    expect(await reply.json()).toBe(expectedPath);
  });

  test("refuses a website sign-in from another origin", async ({ databaseUrl, mediaDirectory, admin }) => {
    const { baseUrl } = await startTestServer("dev/main.ts", databaseUrl, mediaDirectory);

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
    const { baseUrl } = await startTestServer("dev/main.ts", databaseUrl, mediaDirectory);

    const reply = await fetch(`${baseUrl}/portal`, { headers: { Origin: "https://preview.example" } });

    expect(Object.fromEntries(reply.headers)).toMatchObject({
      "access-control-allow-origin": "*",
      "access-control-expose-headers": "Retry-After",
    });
  });
});
