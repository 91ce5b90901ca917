import { describe, expect } from "vitest";
import { authTokens } from "../src/db/schema/accounts.ts";
import { buildNewUser } from "./support/factories.ts";
import { DAY_MS } from "./support/fake-clock.ts";
import { test } from "./support/fixtures.ts";
import { UNAUTHENTICATED_REPLY } from "./support/replies.ts";
import { sendLogin } from "./support/sessions.ts";

describe("POST /auth/login", () => {
  test("refuses a wrong password", async ({ anonymous, admin }) => {
    const reply = await sendLogin(anonymous, admin.user.email, "wrong");

    expect(reply).toMatchObject({ status: 401, body: { code: "invalid_credentials" } });
  });

  test("answers an unknown e-mail address exactly as a wrong password", async ({ anonymous, admin }) => {
    const expected = await sendLogin(anonymous, admin.user.email, "wrong");

    const reply = await sendLogin(anonymous, "x@north.example", "wrong");

    expect(reply.body).toEqual(expected.body);
  });

  test("returns a token and its user", async ({ anonymous, admin }) => {
    const reply = await sendLogin(anonymous, admin.user.email);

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

    const reply = await sendLogin(anonymous, email);

    expect(reply.status).toBe(200);
  });

  test("accepts the password in another Unicode normalization form", async ({ anonymous, admin }) => {
    const newUser = buildNewUser({ password: "contraseña".normalize("NFC") });
    await admin.post("/users").send(newUser).expect(201);

    const reply = await sendLogin(anonymous, newUser.email, "contraseña".normalize("NFD"));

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

      expect(reply).toMatchObject(UNAUTHENTICATED_REPLY);
    },
  );

  test("refuses a token that was unused for 90 days", async ({ admin, clock }) => {
    clock.advanceTime(90 * DAY_MS);

    const reply = await admin.get("/surveys");

    expect(reply).toMatchObject(UNAUTHENTICATED_REPLY);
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

    expect(reply).toMatchObject(UNAUTHENTICATED_REPLY);
  });

  test("leaves the user's other tokens valid", async ({ anonymous, admin }) => {
    const login = await sendLogin(anonymous, admin.user.email);
    await admin.post("/auth/logout").expect(204);

    const reply = await anonymous.get("/surveys").auth(login.body.token, { type: "bearer" });

    expect(reply.status).toBe(200);
  });
});
