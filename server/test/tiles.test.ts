import { EventEmitter, once } from "node:events";
import sharp from "sharp";
import { describe, expect } from "vitest";
import { cachedTiles } from "../src/db/schema/web-maps.ts";
import { TileCache } from "../src/modules/tiles/cache.ts";
import { DAY_MS } from "./support/fake-clock.ts";
import { createImage, startSource } from "./support/map-sources.ts";
import { countByStatus, runInParallel } from "./support/requests.ts";
import { buildXyzSource, createLayer, requestTile, test } from "./support/web-maps.ts";

const SOURCE_FAILURE = { status: 502, body: { code: "layer_source_unavailable" } };

describe("an XYZ tile", () => {
  test("is refused outside the zoom level's grid", async ({ admin, xyzLayer }) => {
    const reply = await requestTile(admin, xyzLayer.id, "3/8/0");

    expect(reply.status).toBe(422);
  });

  test("is the source's own image", async ({ admin, xyzLayer }) => {
    const reply = await requestTile(admin, xyzLayer.id);

    expect(reply.body).toEqual(await createImage());
    expect(reply.get("Content-Type")).toBe("image/png");
  });

  test("allows only a private cache, for 5 minutes", async ({ admin, xyzLayer }) => {
    const reply = await requestTile(admin, xyzLayer.id);

    expect(reply.get("Cache-Control")).toBe("private, max-age=300");
  });

  test("omits trailing bytes after the image data", async ({ admin, xyzLayer, xyzSource }) => {
    const body = Buffer.concat([await createImage(), Buffer.alloc(1_000_000)]);
    xyzSource.createReply = () => ({ body });

    const reply = await requestTile(admin, xyzLayer.id).expect(200);

    expect(reply.body.length).toBeLessThan(10_000);
  });

  test("arrives while six layers of another host hang", async ({ admin, webMapId, xyzLayer }) => {
    const events = new EventEmitter();
    const release = once(events, "release");
    const hangingSource = await startSource(() => release.then(() => ({ status: 404 })));
    const layers = await runInParallel(6, () => createLayer(admin, webMapId, buildXyzSource(hangingSource)));
    const hangingReplies = Promise.all(
      layers.flatMap(({ id }) => [0, 1, 2, 3, 4, 5, 6, 7].map((x) => requestTile(admin, id, `3/${x}/0`))),
    );
    await expect.poll(() => hangingSource.requests.length, { timeout: 10_000 }).toBeGreaterThanOrEqual(8);

    await requestTile(admin, xyzLayer.id).expect(200);
    const activeCount = hangingSource.requests.length;
    events.emit("release");
    await hangingReplies;

    expect(activeCount).toBe(8);
  });

  test("counts rows from the south for {-y}", async ({ admin, webMapId, xyzSource }) => {
    const { id } = await createLayer(admin, webMapId, buildXyzSource(xyzSource, "/{s}/{z}/{x}/{-y}"));

    await requestTile(admin, id, "3/4/2");

    expect(xyzSource.requests[0].url.pathname).toBe("/a/3/4/5");
  });

  test.for([
    { sourceFormat: "png", size: 512, format: "png" },
    { sourceFormat: "jpeg", size: 512, format: "jpeg" },
    { sourceFormat: "webp", size: 256, format: "png" },
    { sourceFormat: "gif", size: 128, format: "png" },
  ] as const)(
    "from a $sourceFormat of $size pixels is a $format of 256",
    async ({ sourceFormat, size, format }, { admin, xyzLayer, xyzSource }) => {
      xyzSource.createReply = async () => ({ body: await createImage(sourceFormat, size) });

      const reply = await requestTile(admin, xyzLayer.id);

      expect(await sharp(reply.body).metadata()).toMatchObject({ format, width: 256, height: 256 });
    },
  );

  test("is empty where the source has none", async ({ admin, xyzLayer, xyzSource }) => {
    xyzSource.createReply = () => ({ status: 404 });

    expect((await requestTile(admin, xyzLayer.id)).status).toBe(204);
  });

  test("is empty above maxZoom, with no request to the source", async ({ admin, xyzLayer, xyzSource }) => {
    const reply = await requestTile(admin, xyzLayer.id, "20/0/0");

    expect(reply.status).toBe(204);
    expect(xyzSource.requests).toEqual([]);
  });

  test.for([
    { cause: "status 403", createReply: () => ({ status: 403 }) },
    {
      cause: "XML typed as an image",
      createReply: () => ({ headers: { "Content-Type": "image/png" }, body: "<Error/>" }),
    },
    {
      cause: "SVG",
      createReply: () => ({ body: '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"/>' }),
    },
    { cause: "half a PNG", createReply: async () => ({ body: (await createImage()).subarray(0, 300) }) },
    { cause: "a redirect loop", createReply: () => ({ status: 302, headers: { Location: "/" } }) },
  ])("fails when the source answers with $cause", async ({ createReply }, { admin, xyzLayer, xyzSource }) => {
    xyzSource.createReply = createReply;

    expect(await requestTile(admin, xyzLayer.id)).toMatchObject(SOURCE_FAILURE);
  });
});

describe("the tile cache", () => {
  test("makes one request for parallel and later callers", async ({ admin, xyzLayer, xyzSource }) => {
    const replies = await runInParallel(10, () => requestTile(admin, xyzLayer.id));
    await requestTile(admin, xyzLayer.id).query({ revision: "other" }).expect(200);

    expect(countByStatus(replies)).toEqual({ 200: 10 });
    expect(xyzSource.requests).toHaveLength(1);
  });

  test("is readable by another process", async ({ admin, clock, database, xyzLayer }) => {
    const { body: content } = await requestTile(admin, xyzLayer.id, "3/4/2");
    const key = { layerId: xyzLayer.id, revision: xyzLayer.revision, z: 3, x: 4, y: 2 };

    const cachedTile = await new TileCache(database, clock, Infinity).findTile(key);

    expect(cachedTile).toEqual({ image: { mediaType: "image/png", content }, isExpired: false });
  });

  test("does not keep a failure", async ({ admin, xyzLayer, xyzSource }) => {
    const { createReply } = xyzSource;
    xyzSource.createReply = () => ({ status: 500 });
    await requestTile(admin, xyzLayer.id).expect(502);
    xyzSource.createReply = createReply;

    expect((await requestTile(admin, xyzLayer.id)).status).toBe(200);
  });

  test("fetches a tile again after a day", async ({ admin, clock, xyzLayer, xyzSource }) => {
    await requestTile(admin, xyzLayer.id);
    const newImage = await createImage("png", 256, "red");
    xyzSource.createReply = () => ({ body: newImage });
    clock.advanceTime(DAY_MS + 1);

    expect((await requestTile(admin, xyzLayer.id)).body).toEqual(newImage);
  });

  test("serves an expired tile while the source is down", async ({ admin, clock, xyzLayer, xyzSource }) => {
    await requestTile(admin, xyzLayer.id);
    xyzSource.createReply = () => ({ status: 503 });
    clock.advanceTime(DAY_MS + 1);

    expect((await requestTile(admin, xyzLayer.id)).body).toEqual(await createImage());
  });

  test("deletes a deleted layer's tiles", async ({ admin, database, xyzLayer }) => {
    await requestTile(admin, xyzLayer.id).expect(200);

    await admin.delete(`/layers/${xyzLayer.id}`);

    expect(await database.$count(cachedTiles)).toBe(0);
  });

  describe("with capacity for three empty tiles", () => {
    test.override({ settings: { TILE_CACHE_MEGABYTES: String(3.5 / 1024) } });

    test("keeps the newest", async ({ admin, clock, database, xyzLayer, xyzSource }) => {
      xyzSource.createReply = () => ({ status: 404 });

      for (const x of [0, 1, 2, 3, 4]) {
        clock.advanceTime(1);
        await requestTile(admin, xyzLayer.id, `3/${x}/0`);
      }

      expect(await database.select().from(cachedTiles).orderBy(cachedTiles.x)).toMatchObject([
        { x: 2 },
        { x: 3 },
        { x: 4 },
      ]);
    });
  });
});
