import { randomUUID } from "node:crypto";
import { MAX_RESPONSE_BYTES } from "@cairnfield/form-engine";
import { describe, expect } from "vitest";
import { buildDefinition, buildQuestion, buildSubmission } from "./support/factories.ts";
import { test } from "./support/fixtures.ts";
import { sendSubmission } from "./support/requests.ts";

describe("paths", () => {
  test("answers an unknown route with problem JSON", async ({ anonymous }) => {
    const reply = await anonymous.get("/unknown");

    expect(reply.type).toBe("application/problem+json");
    expect(reply.body).toEqual({
      type: "urn:cairnfield:problem:not_found",
      title: "Not found",
      status: 404,
      code: "not_found",
      detail: "no route matches GET /unknown",
    });
  });

  test.for(["1", "%00", "null"])("refuses the id %s", async (id, { admin }) => {
    const reply = await admin.get(`/surveys/${id}`);

    expect(reply).toMatchObject({ status: 422, body: { detail: "params.id: Invalid UUID" } });
  });

  test("refuses invalid percent-encoding", async ({ admin }) => {
    const reply = await admin.get("/surveys/%E0%A4");

    expect(reply).toMatchObject({ status: 400, body: { code: "malformed_request" } });
  });
});

describe("JSON bodies", () => {
  test.for([
    { name: "truncated JSON", json: '{"id":', status: 400, cause: "not valid JSON" },
    { name: "an array", json: "[]", status: 422, cause: "expected object" },
    {
      name: "U+0000 in a value",
      json: '{"a":{"b":"\\u0000"}}',
      status: 422,
      cause: "body.a.b: contains U+0000",
    },
    {
      name: "U+0000 in a key",
      json: '{"a":{"\\u0000":1}}',
      status: 422,
      cause: "body.a: a key contains U+0000",
    },
    { name: "a lone surrogate", json: '{"a":["\\ud800"]}', status: 422, cause: "lone surrogate" },
    { name: "an infinite number", json: '{"answers":{"a":1e999}}', status: 422, cause: "body.answers.a" },
    {
      name: "100,000 levels of nesting",
      json: "[".repeat(1e5) + "]".repeat(1e5),
      status: 422,
      cause: "MAX_JSON_DEPTH",
    },
    {
      name: "a very long array",
      json: JSON.stringify(Array(500_000)),
      status: 422,
      cause: "limit of 436906",
    },
  ])("refuses $name and names the cause", async ({ json, status, cause }, { admin }) => {
    const reply = await admin.post(`/surveys/${randomUUID()}/responses`).type("json").send(json);

    expect(reply).toMatchObject({ status, body: { detail: expect.stringContaining(cause) } });
  });

  test("names a large wrong-typed answer without listing its elements", async ({ admin }) => {
    const answers = { species: Array(200_000).fill(1) };

    const reply = await sendSubmission(admin, randomUUID(), buildSubmission({ answers }));

    expect(reply).toMatchObject({
      status: 422,
      body: { detail: "body.answers.species: matches none of the allowed types" },
    });
  });

  test("names the first invalid field of a large body", async ({ admin }) => {
    const questions = [
      ...Array(1000).fill(buildQuestion("species")),
      buildQuestion("height", { order: 0.5 }),
    ];

    const reply = await admin.post("/surveys").send({ definition: { ...buildDefinition(), questions } });

    expect(reply.body.detail).toMatch(/^body\.definition\.questions\.1000\.order: /);
  });

  test("refuses a list of 10,001 ids and names the limit", async ({ admin }) => {
    const memberIds = Array.from({ length: 10_001 }, () => randomUUID());

    const reply = await admin.post("/groups").send({ name: "Crew", memberIds });

    expect(reply.body.detail).toMatch(/^body\.memberIds: .*10000/);
  });

  test("refuses an oversized body and names the limit", async ({ admin }) => {
    const submission = buildSubmission({ answers: { species: "a".repeat(MAX_RESPONSE_BYTES) } });

    const reply = await sendSubmission(admin, randomUUID(), submission);

    expect(reply).toMatchObject({
      status: 413,
      body: { detail: `body exceeds the limit of ${MAX_RESPONSE_BYTES} bytes` },
    });
  });

  test.for(["text/plain", "application/json; charset=latin1"])(
    "refuses Content-Type %s",
    async (contentType, { anonymous }) => {
      const reply = await anonymous.post("/auth/login").type(contentType).send("{}");

      expect(reply).toMatchObject({ status: 415, body: { code: "unsupported_media_type" } });
    },
  );

  test("refuses a body that does not match its Content-Encoding", async ({ anonymous }) => {
    const reply = await anonymous.post("/auth/login").set("Content-Encoding", "gzip").send({ email: "a" });

    expect(reply).toMatchObject({ status: 400, body: { code: "malformed_request" } });
  });
});

describe("response headers", () => {
  test("forbid caching", async ({ admin }) => {
    const reply = await admin.get("/surveys");

    expect(reply.get("Cache-Control")).toBe("no-store");
  });

  test("allow no cross-origin request", async ({ anonymous }) => {
    const reply = await anonymous.get("/portal").set("Origin", "https://other.example");

    expect(reply.headers).not.toHaveProperty("access-control-allow-origin");
  });
});
