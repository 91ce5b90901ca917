import { describe, expect } from "vitest";
import { test } from "./support/fixtures.ts";

const SANDBOX_POLICY = "default-src 'none';media-src 'self';sandbox allow-same-origin";

test.for([
  { replyKind: "an API reply", path: "/portal" },
  { replyKind: "an error", path: "/surveys" },
  { replyKind: "an unknown route", path: "/unknown" },
  { replyKind: "a path that cannot be decoded", path: "/surveys/%E0" },
  { replyKind: "the website", path: "/admin/" },
  { replyKind: "the public form", path: "/s/ABCDE23456" },
])("$replyKind forbids sniffing, foreign frames and plain HTTP", async ({ path }, { anonymous }) => {
  const reply = await anonymous.get(path);

  expect(reply.headers).toMatchObject({
    "x-content-type-options": "nosniff",
    "x-frame-options": expect.stringMatching(/^(DENY|SAMEORIGIN)$/),
    "strict-transport-security": expect.stringContaining("max-age"),
  });
});

test.for(["/portal", "/surveys", "/unknown"])("%s is sandboxed", async (path, { anonymous }) => {
  const reply = await anonymous.get(path);

  expect(reply.get("Content-Security-Policy")).toBe(SANDBOX_POLICY);
});

describe("with an http PUBLIC_URL", () => {
  test.override({ settings: { PUBLIC_URL: "http://surveys.example.org" } });

  test("a reply has no Strict-Transport-Security", async ({ anonymous }) => {
    const reply = await anonymous.get("/portal");

    expect(reply.headers).not.toHaveProperty("strict-transport-security");
  });
});
