import { eq } from "drizzle-orm";
import { describe, expect } from "vitest";
import { users } from "../src/db/schema/accounts.ts";
import { buildNewUser } from "./support/factories.ts";
import { START_TIME } from "./support/fake-clock.ts";
import { test } from "./support/fixtures.ts";

describe("GET /users", () => {
  test("omits another organization's users", async ({ admin, otherOrgAdmin }) => {
    const reply = await admin.get("/users");

    expect(reply.body.items).not.toContainEqual(expect.objectContaining(otherOrgAdmin.user));
  });

  test("lists the organization's users by display name", async ({ admin, member }) => {
    const reply = await admin.get("/users");

    const activity = { status: "active", deviceCount: 1, lastActiveAt: START_TIME };
    expect(reply.body.items).toEqual([
      { ...admin.user, ...activity },
      { ...member.user, ...activity },
    ]);
  });
});

describe("POST /users", () => {
  test.for([
    ["email", "not-an-address"],
    ["displayName", "  "],
    ["role", "owner"],
    ["password", "short"],
  ] as const)("refuses %s %j", async ([field, value], { admin }) => {
    const reply = await admin.post("/users").send({ ...buildNewUser(), [field]: value });

    expect(reply).toMatchObject({ status: 422, body: { detail: expect.stringContaining(`body.${field}`) } });
  });

  test("refuses an e-mail address of any organization, ignoring case", async ({ admin, otherOrgAdmin }) => {
    const email = otherOrgAdmin.user.email.toUpperCase();

    const reply = await admin.post("/users").send(buildNewUser({ email }));

    expect(reply).toMatchObject({ status: 409, body: { code: "email_taken" } });
  });

  test("creates the user in the caller's organization", async ({ admin, otherOrgAdmin }) => {
    const reply = await admin.post("/users").send({ ...buildNewUser(), orgId: otherOrgAdmin.user.orgId });

    expect(reply.status).toBe(201);
    expect(reply.body).toEqual({
      id: expect.any(String),
      email: "new@north.example",
      displayName: "Field Worker",
      role: "member",
      orgId: admin.user.orgId,
      orgName: "North Council",
    });
  });

  test("stores the password as an Argon2id hash", async ({ admin, database }) => {
    const reply = await admin.post("/users").send(buildNewUser());

    const [storedUser] = await database.select().from(users).where(eq(users.id, reply.body.id));
    expect(storedUser?.passwordHash).toMatch(/^\$argon2id\$/);
  });
});
