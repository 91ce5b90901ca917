import { describe, expect } from "vitest";
import { splitCredentials } from "../src/modules/layers/credentials.ts";
import { LOOPBACK_POLICY } from "./support/loopback-server.ts";
import { startSource, startXyzSource } from "./support/map-sources.ts";
import { buildXyzSource, createLayer, requestTile, sendNewLayer, test } from "./support/web-maps.ts";

const SECRET = "s3cr3t";
const HEADER_CREDENTIALS = { type: "header", name: "X-Api-Key", value: SECRET } as const;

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
    const source = { ...xyzLayer.source, credentials: HEADER_CREDENTIALS };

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

describe("a source's credentials", () => {
  test("are split from a pasted template, whose placeholders stay", () => {
    const result = splitCredentials("https://ada:p%40ss@{s}.tiles.example/{z}/{x}?y={y}&api_key=a+b%3D");

    expect(result).toEqual({
      url: "https://{s}.tiles.example/{z}/{x}?y={y}",
      credentials: {
        headers: { authorization: `Basic ${btoa("ada:p@ss")}` },
        queryParameters: ["api_key=a+b%3D"],
      },
    });
  });

  test.for([
    { credentials: HEADER_CREDENTIALS, expected: { headers: { "x-api-key": SECRET } } },
    { credentials: { type: "query", name: "t", value: "a&b" }, expected: { url: { search: "?t=a%26b" } } },
    {
      credentials: { type: "basic", username: "ada", password: SECRET },
      expected: { headers: { authorization: `Basic ${btoa(`ada:${SECRET}`)}` } },
    },
  ] as const)(
    "of type $credentials.type reach the source",
    async ({ credentials, expected }, { admin, webMapId, xyzSource }) => {
      const { id } = await createLayer(admin, webMapId, { ...buildXyzSource(xyzSource), credentials });

      await requestTile(admin, id).expect(200);

      expect(xyzSource.requests).toMatchObject([expected]);
    },
  );

  test("appear in no reply to an admin", async ({ admin, webMapId, xyzSource }) => {
    const url = `${xyzSource.baseUrl.replace("//", `//ada:${SECRET}@`)}/{z}/{x}/{y}.png?access_token=${SECRET}`;
    await createLayer(admin, webMapId, { type: "xyz", url, credentials: HEADER_CREDENTIALS });

    const reply = await admin.get(`/web-maps/${webMapId}`);

    expect(reply.text).not.toContain(SECRET);
    expect(reply.body.layers).toMatchObject([{ hasCredentials: true, source: buildXyzSource(xyzSource) }]);
  });

  test("and URL appear in no error or log line", async ({ admin, webMapId, logLines }) => {
    const source = await startSource((url) => ({ status: 500, body: url.href }));
    const { id } = await createLayer(
      admin,
      webMapId,
      buildXyzSource(source, `/hidden/{z}/{x}/{y}?key=${SECRET}`),
    );

    const reply = await requestTile(admin, id).expect(502);

    expect([reply.text, ...logLines].join()).not.toMatch(new RegExp(`${SECRET}|hidden`));
  });

  test("stay when the source is saved without them", async ({ admin, webMapId, xyzSource }) => {
    const layer = await createLayer(admin, webMapId, {
      ...buildXyzSource(xyzSource),
      credentials: HEADER_CREDENTIALS,
    });

    const reply = await admin.patch(`/layers/${layer.id}`).send({ source: layer.source });

    expect(reply.body.hasCredentials).toBe(true);
  });

  test("are cleared by null", async ({ admin, webMapId, xyzSource }) => {
    const layer = await createLayer(admin, webMapId, {
      ...buildXyzSource(xyzSource),
      credentials: HEADER_CREDENTIALS,
    });

    const reply = await admin
      .patch(`/layers/${layer.id}`)
      .send({ source: { ...layer.source, credentials: null } });

    expect(reply.body.hasCredentials).toBe(false);
  });

  test("are dropped when the URL's origin changes", async ({ admin, webMapId, xyzSource }) => {
    const { id } = await createLayer(admin, webMapId, {
      ...buildXyzSource(xyzSource),
      credentials: HEADER_CREDENTIALS,
    });

    const reply = await admin.patch(`/layers/${id}`).send({ source: buildXyzSource(await startXyzSource()) });

    expect(reply.body.hasCredentials).toBe(false);
  });

  test("do not follow a redirect to another origin", async ({ admin, webMapId, xyzSource }) => {
    const source = await startSource(() => ({ status: 302, headers: { Location: xyzSource.baseUrl } }));
    const { id } = await createLayer(admin, webMapId, {
      ...buildXyzSource(source),
      credentials: HEADER_CREDENTIALS,
    });

    await requestTile(admin, id).expect(200);

    expect(xyzSource.requests[0].headers).not.toHaveProperty("x-api-key");
  });
});
