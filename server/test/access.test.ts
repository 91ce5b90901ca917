import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { routes } from "../src/routes.ts";
import { test } from "./support/fixtures.ts";

const PUBLIC_ROUTES = [
  ["get", "/health"],
  ["get", "/portal"],
  ["post", "/auth/login"],
] as const;

/** Whether these need a token depends on the record, so their own tests cover access. */
const OPTIONAL_TOKEN_ROUTES = [["post", "/responses/:id/attachments"]] as const;

const MEMBER_ROUTES = [
  ["post", "/auth/logout"],
  ["get", "/surveys"],
  ["get", "/surveys/:id"],
  ["post", "/surveys/:id/responses"],
  ["get", "/surveys/:id/responses"],
  ["get", "/responses/:id"],
  ["put", "/responses/:id"],
  ["get", "/responses/:id/attachments/:attachmentId"],
] as const;

const ADMIN_ROUTES = [
  ["get", "/users"],
  ["post", "/users"],
  ["get", "/groups"],
  ["post", "/groups"],
  ["patch", "/groups/:id"],
  ["delete", "/groups/:id"],
  ["post", "/surveys"],
  ["patch", "/surveys/:id"],
  ["get", "/surveys/:id/sharing"],
  ["get", "/surveys/:id/draft"],
  ["put", "/surveys/:id/draft"],
  ["post", "/surveys/:id/versions"],
] as const;

test("the tables above list every route", () => {
  const listedRoutes = [...PUBLIC_ROUTES, ...OPTIONAL_TOKEN_ROUTES, ...MEMBER_ROUTES, ...ADMIN_ROUTES];

  expect(listedRoutes.toSorted()).toEqual(routes.map(({ method, path }) => [method, path]).toSorted());
});

test.for([...MEMBER_ROUTES, ...ADMIN_ROUTES])(
  "%s %s refuses an anonymous caller",
  async ([method, path], { anonymous }) => {
    const reply = await anonymous[method](path.replace(":id", randomUUID()));

    expect(reply).toMatchObject({ status: 401, body: { code: "unauthenticated" } });
  },
);

test.for(ADMIN_ROUTES)("%s %s refuses a member", async ([method, path], { member }) => {
  const reply = await member[method](path.replace(":id", randomUUID()));

  expect(reply).toMatchObject({ status: 403, body: { code: "forbidden" } });
});
