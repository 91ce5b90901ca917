import { hash, randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { test } from "./support/fixtures.ts";

const EXPIRED_LOGIN_PATH = `/auth/sso/callback/${randomUUID()}?state=unknown`;

describe("a page that the server renders", () => {
  test("allows its own stylesheet and no script", async ({ anonymous }) => {
    const reply = await anonymous.get(EXPIRED_LOGIN_PATH);

    const [, stylesheet] = reply.text.split(/<\/?style>/);
    expect(reply.get("Content-Security-Policy")).toContain(
      `default-src 'none'; style-src 'sha256-${hash("sha256", stylesheet, "base64")}'`,
    );
  });

  test.for([
    ["es-MX,es;q=0.9", "Este inicio de sesión caducó"],
    ["fr", "This sign-in has expired"],
  ])("answers Accept-Language %s with %s", async ([acceptLanguage, expectedTitle], { anonymous }) => {
    const reply = await anonymous.get(EXPIRED_LOGIN_PATH).set("Accept-Language", acceptLanguage);

    expect(reply.text).toContain(expectedTitle);
  });
});
