import { describe, expect } from "vitest";
import { runWithConnection } from "../src/db/database.ts";
import { test } from "./support/fixtures.ts";

describe("GET /health", () => {
  test("answers 503 when the database query fails", async ({ anonymous, pool }) => {
    await pool.end();

    const reply = await anonymous.get("/health");

    expect(reply).toMatchObject({ status: 503, body: { code: "database_unavailable" } });
  });

  test("answers 200 when the database query succeeds", async ({ anonymous }) => {
    const reply = await anonymous.get("/health");

    expect(reply).toMatchObject({ status: 200, body: { status: "ok" } });
  });

  test("recovers after PostgreSQL terminates an idle connection", async ({
    anonymous,
    pool,
    databaseUrl,
  }) => {
    const { rows } = await pool.query("select pg_backend_pid() as pid");
    const removal = new Promise((resolve) => pool.once("remove", resolve));
    await runWithConnection(databaseUrl, (database) =>
      database.execute(`select pg_terminate_backend(${rows[0].pid})`),
    );
    await removal;

    const reply = await anonymous.get("/health");

    expect(reply.status).toBe(200);
  });
});
