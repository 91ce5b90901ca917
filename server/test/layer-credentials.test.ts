import { describe, expect } from "vitest";
import { splitCredentials } from "../src/modules/layers/credentials.ts";
import { startSource, startXyzSource } from "./support/map-sources.ts";
import { buildXyzSource, createLayer, requestTile, test } from "./support/web-maps.ts";

const SECRET = "s3cr3t";
const HEADER_CREDENTIALS = { type: "header", name: "X-Api-Key", value: SECRET } as const;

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

  test("are removed from the query of a redirect to another origin", async ({
    admin,
    webMapId,
    xyzSource,
  }) => {
    const source = await startSource(({ search }) => ({
      status: 301,
      headers: { Location: xyzSource.baseUrl + search },
    }));
    const { id } = await createLayer(
      admin,
      webMapId,
      buildXyzSource(source, `/{z}/{x}/{y}?style=dark&key=${SECRET}`),
    );

    await requestTile(admin, id).expect(200);

    expect(xyzSource.requests[0].url.search).toBe("?style=dark");
  });

  test("exclude a parameter that holds the tile's address", async ({ admin, webMapId, xyzSource }) => {
    const { id } = await createLayer(admin, webMapId, buildXyzSource(xyzSource, "/?tilekey={z}-{x}-{y}"));

    await requestTile(admin, id, "3/4/2").expect(200);

    expect(xyzSource.requests[0].url.search).toBe("?tilekey=3-4-2");
  });

  test("that are corrected replace what the wrong ones fetched", async ({ admin, webMapId, xyzSource }) => {
    const { createReply } = xyzSource;
    xyzSource.createReply = (url) => (url.search === `?key=${SECRET}` ? createReply(url) : { status: 404 });
    const { id } = await createLayer(admin, webMapId, buildXyzSource(xyzSource, "/{z}/{x}/{y}?key=wrong"));
    await requestTile(admin, id).expect(204);

    await admin
      .patch(`/layers/${id}`)
      .send({ source: buildXyzSource(xyzSource, `/{z}/{x}/{y}?key=${SECRET}`) });

    expect((await requestTile(admin, id)).status).toBe(200);
  });
});
