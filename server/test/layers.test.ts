import { describe, expect } from "vitest";
import { LOOPBACK_POLICY } from "./support/loopback-server.ts";
import { buildXyzSource, requestTile, sendNewLayer, test } from "./support/web-maps.ts";

describe("POST /web-maps/:id/layers", () => {
  test.for(["/{z}/{x}.png", "/{z}/{x}/{y}{r}.png"])(
    "refuses the template %s",
    async (template, { admin, webMapId, xyzSource }) => {
      const reply = await sendNewLayer(admin, webMapId, buildXyzSource(xyzSource, template));

      expect(reply).toMatchObject({ status: 422, body: { detail: expect.stringContaining("placeholder") } });
    },
  );

  test("refuses minZoom above maxZoom", async ({ admin, webMapId, xyzSource }) => {
    const reply = await sendNewLayer(admin, webMapId, buildXyzSource(xyzSource), { minZoom: 9, maxZoom: 8 });

    expect(reply).toMatchObject({ status: 422, body: { detail: "minZoom 9 exceeds maxZoom 8" } });
  });

  describe("when plain HTTP is not allowed", () => {
    test.override({ outboundPolicy: { ...LOOPBACK_POLICY, allowsPlainHttp: false } });

    test("refuses an http: source", async ({ admin, webMapId, xyzSource }) => {
      const reply = await sendNewLayer(admin, webMapId, buildXyzSource(xyzSource));

      expect(reply).toMatchObject({ status: 422, body: { code: "invalid_layer_source" } });
    });
  });

  describe("when no private host is allowed", () => {
    test.override({ outboundPolicy: { ...LOOPBACK_POLICY, allowedPrivateHosts: [] } });

    test.for(["127.0.0.1", "localhost"])(
      "names the setting for a service on %s",
      async (host, { admin, webMapId, xyzSource }) => {
        const url = xyzSource.baseUrl.replace("127.0.0.1", host);

        const reply = await sendNewLayer(admin, webMapId, { type: "wms", url, layerNames: ["roads"] });

        expect(reply.body.detail).toContain("OUTBOUND_ALLOWED_HOSTS");
        expect(xyzSource.requests).toEqual([]);
      },
    );
  });
});

describe("a layer's revision", () => {
  test("stays when its settings and credentials change", async ({ admin, xyzLayer }) => {
    const source = { ...xyzLayer.source, credentials: { type: "query", name: "key", value: "renewed" } };

    const reply = await admin
      .patch(`/layers/${xyzLayer.id}`)
      .send({ title: "Roads", visible: false, opacity: 0.5, source });

    expect(reply.body).toMatchObject({ title: "Roads", revision: xyzLayer.revision });
  });

  test("changes with its URL, and the new source's tile is served", async ({
    admin,
    xyzLayer,
    xyzSource,
  }) => {
    await requestTile(admin, xyzLayer.id).expect(200);
    const source = buildXyzSource(xyzSource, "/dark/{z}/{x}/{y}.png");

    const reply = await admin.patch(`/layers/${xyzLayer.id}`).send({ source });
    await requestTile(admin, xyzLayer.id).expect(200);

    expect(reply.body.revision).not.toBe(xyzLayer.revision);
    expect(xyzSource.requests[1].url.pathname).toBe("/dark/3/4/2.png");
  });
});
