import { describe, expect } from "vitest";
import { TOKEN_IDLE_TIMEOUT_MS } from "../src/modules/auth/service.ts";
import { IpRateLimiter } from "../src/modules/rate-limits/ip-rate-limiter.ts";
import { createLayer, createWebMap, requestTile, test } from "./support/web-maps.ts";

describe("a public code", () => {
  test("does not open a private layer", async ({ anonymous, publicCode, xyzLayer }) => {
    const reply = await requestTile(anonymous, xyzLayer.id).query({ publicCode });

    expect(reply.status).toBe(404);
  });

  test("does not open another web map's public layer", async ({ admin, anonymous, publicCode, xyzLayer }) => {
    const { id } = await createLayer(admin, await createWebMap(admin), xyzLayer.source, { isPublic: true });

    const reply = await requestTile(anonymous, id).query({ publicCode });

    expect(reply.status).toBe(404);
  });

  test("opens its web map's public layer", async ({ admin, anonymous, publicCode, xyzLayer }) => {
    await admin.patch(`/layers/${xyzLayer.id}`).send({ isPublic: true });

    const reply = await requestTile(anonymous, xyzLayer.id).query({ publicCode });

    expect(reply.status).toBe(200);
  });

  test("that is guessed here counts towards the limit on unknown codes", async ({
    anonymous,
    pool,
    publicCode,
  }) => {
    await new IpRateLimiter(pool).recordRequests("unknownCode", "127.0.0.1", 199);
    await requestTile(anonymous, "default").query({ publicCode: "2222222222" }).expect(404);

    const reply = await anonymous.get(`/public/${publicCode}`);

    expect(reply.status).toBe(429);
  });
});

describe("a cached tile is refused", () => {
  test("to another organization", async ({ admin, otherOrgAdmin, xyzLayer }) => {
    await requestTile(admin, xyzLayer.id).expect(200);

    expect((await requestTile(otherOrgAdmin, xyzLayer.id)).status).toBe(404);
  });

  test("once the token is revoked", async ({ member, xyzLayer }) => {
    await requestTile(member, xyzLayer.id).expect(200);

    await member.post("/auth/logout").expect(204);

    expect((await requestTile(member, xyzLayer.id)).status).toBe(401);
  });

  test("once the token has expired", async ({ clock, member, xyzLayer }) => {
    await requestTile(member, xyzLayer.id).expect(200);

    clock.advanceTime(TOKEN_IDLE_TIMEOUT_MS);

    expect((await requestTile(member, xyzLayer.id)).status).toBe(401);
  });

  test("once the layer is deleted", async ({ admin, xyzLayer }) => {
    await requestTile(admin, xyzLayer.id).expect(200);

    await admin.delete(`/layers/${xyzLayer.id}`);

    expect((await requestTile(admin, xyzLayer.id)).status).toBe(404);
  });

  test("to a public code once the layer is private", async ({ admin, anonymous, publicCode, xyzLayer }) => {
    await admin.patch(`/layers/${xyzLayer.id}`).send({ isPublic: true });
    await requestTile(anonymous, xyzLayer.id).query({ publicCode }).expect(200);

    await admin.patch(`/layers/${xyzLayer.id}`).send({ isPublic: false });

    expect((await requestTile(anonymous, xyzLayer.id).query({ publicCode })).status).toBe(404);
  });
});
