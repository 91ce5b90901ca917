import { expect } from "vitest";
import { test } from "@/test/contract/support/fixtures";

test("seeding again changes no layer or revision", async ({ admin, server }) => {
  const expectedWebMaps = await admin.listWebMaps();

  await server.addDemoMap();

  expect(await admin.listWebMaps()).toEqual(expectedWebMaps);
});
