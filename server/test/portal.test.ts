import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { insertOrganization } from "../src/modules/organizations/queries.ts";
import { test } from "./support/fixtures.ts";

describe("GET /portal", () => {
  test.for([
    { orgNames: [], expectedName: "Cairnfield" },
    { orgNames: ["North Council"], expectedName: "North Council" },
    { orgNames: ["North Council", "South Council"], expectedName: "Cairnfield" },
  ])(
    "is named $expectedName with organizations $orgNames",
    async ({ orgNames, expectedName }, { anonymous, database }) => {
      await Promise.all(orgNames.map((name) => insertOrganization(database, { id: randomUUID(), name })));

      const reply = await anonymous.get("/portal");

      expect(reply.body).toEqual({ product: "cairnfield", name: expectedName });
    },
  );
});
