import { describe, expect } from "vitest";
import { test } from "./support/fixtures.ts";
import { NOT_FOUND_REPLY } from "./support/replies.ts";

const ASSET_PATH = "/admin/assets/index-1a2b3c.txt";

test.for(["/", "/admin"])("%s redirects to /admin/", async (path, { anonymous }) => {
  const reply = await anonymous.get(path);

  expect(reply).toMatchObject({ status: 302, headers: { location: "/admin/" } });
});

test.for([
  { path: "/admin/", title: "Admin page" },
  { path: "/admin/index.html", title: "Admin page" },
  { path: "/admin/surveys/42/design", title: "Admin page" },
  { path: "/s/ABCDE-23456", title: "Form page" },
])("$path serves the $title, which is revalidated on every use", async ({ path, title }, { anonymous }) => {
  const reply = await anonymous.get(path);

  expect(reply).toMatchObject({
    status: 200,
    type: "text/html",
    text: expect.stringContaining(title),
    headers: { "cache-control": "no-cache" },
  });
});

describe("an asset", () => {
  test("is compressed and cached for a year", async ({ anonymous }) => {
    const reply = await anonymous.get(ASSET_PATH).set("Accept-Encoding", "gzip");

    expect(reply.headers).toMatchObject({
      "content-encoding": "gzip",
      "cache-control": "public, max-age=31536000, immutable",
    });
  });

  test("that is missing gives 404, not the page", async ({ anonymous }) => {
    const reply = await anonymous.get("/admin/assets/index-old.js");

    expect(reply).toMatchObject(NOT_FOUND_REPLY);
  });
});

describe.for(["/admin/", "/s/ABCDE23456"])("the content security policy of %s", (path) => {
  test.for(["script-src 'self' 'wasm-unsafe-eval'", "frame-ancestors 'none'", "img-src 'self' data: blob:"])(
    "has %s",
    async (directive, { anonymous }) => {
      const reply = await anonymous.get(path);

      expect(reply.headers["content-security-policy"].split(";")).toContain(directive);
    },
  );

  test("works on plain HTTP", async ({ anonymous }) => {
    const reply = await anonymous.get(path);

    expect(reply.headers["content-security-policy"]).not.toContain("upgrade-insecure-requests");
  });
});
