import { describe, expect } from "vitest";
import { authTokens } from "../src/db/schema/accounts.ts";
import { buildNewUser, PASSWORD } from "./support/factories.ts";
import { DAY_MS } from "./support/fake-clock.ts";
import { test } from "./support/fixtures.ts";

describe("POST /auth/login", () => {
  test("refuses a wrong password", async ({ anonymous, admin }) => {
    const reply = await anonymous.post("/auth/login").send({ email: admin.user.email, password: "wrong" });

    expect(reply).toMatchObject({ status: 401, body: { code: "invalid_credentials" } });
  });

  test("answers an unknown e-mail address exactly as a wrong password", async ({ anonymous, admin }) => {
    const expected = await anonymous.post("/auth/login").send({ email: admin.user.email, password: "wrong" });

    const reply = await anonymous.post("/auth/login").send({ email: "x@north.example", password: "wrong" });

    expect(reply.body).toEqual(expected.body);
  });

  test("returns a token and its user", async ({ anonymous, admin }) => {
    const reply = await anonymous.post("/auth/login").send({ email: admin.user.email, password: PASSWORD });

    expect(reply.body).toEqual({
      token: expect.stringMatching(/^[\w-]{43}$/),
      user: {
        id: admin.user.id,
        email: "admin@north.example",
        displayName: "Admin",
        role: "admin",
        orgId: admin.user.orgId,
        orgName: "North Council",
      },
    });
  });

  test("ignores case and surrounding whitespace in the e-mail address", async ({ anonymous, admin }) => {
    const email = ` ${admin.user.email.toUpperCase()} `;

    const reply = await anonymous.post("/auth/login").send({ email, password: PASSWORD });

    expect(reply.status).toBe(200);
  });

  test("accepts the password in another Unicode normalization form", async ({ anonymous, admin }) => {
    const { email, password, ...profile } = buildNewUser({ password: "contraseña".normalize("NFC") });
    await admin.post("/users").send({ ...profile, email, password });

    const reply = await anonymous.post("/auth/login").send({ email, password: password.normalize("NFD") });

    expect(reply.status).toBe(200);
  });

  test("stores only a hash of the token", async ({ admin, database }) => {
    const storedTokens = await database.select().from(authTokens);

    expect(storedTokens).toHaveLength(1);
    expect(JSON.stringify(storedTokens)).not.toContain(admin.token);
  });
});

describe("bearer tokens", () => {
  test.for(["", "Bearer", "Bearer unknown", "Bearer two words", "Basic YTpi"])(
    "refuses the Authorization header %j",
    async (header, { anonymous }) => {
      const reply = await anonymous.get("/surveys").set("Authorization", header);

      expect(reply).toMatchObject({ status: 401, body: { code: "unauthenticated" } });
    },
  );

  test("refuses a token that was unused for 90 days", async ({ admin, clock }) => {
    clock.advanceTime(90 * DAY_MS);

    const reply = await admin.get("/surveys");

    expect(reply).toMatchObject({ status: 401, body: { code: "unauthenticated" } });
  });

  test("counts the 90 days from the token's last use", async ({ admin, clock }) => {
    clock.advanceTime(89 * DAY_MS);
    await admin.get("/surveys");
    clock.advanceTime(89 * DAY_MS);

    const reply = await admin.get("/surveys");

    expect(reply.status).toBe(200);
  });
});

describe("POST /auth/logout", () => {
  test("revokes the request's token", async ({ admin }) => {
    await admin.post("/auth/logout").expect(204);

    const reply = await admin.get("/surveys");

    expect(reply).toMatchObject({ status: 401, body: { code: "unauthenticated" } });
  });

  test("leaves the user's other tokens valid", async ({ anonymous, admin }) => {
    const login = await anonymous.post("/auth/login").send({ email: admin.user.email, password: PASSWORD });
    await admin.post("/auth/logout").expect(204);

    const reply = await anonymous.get("/surveys").auth(login.body.token, { type: "bearer" });

    expect(reply.status).toBe(200);
  });
});
