import { describe, expect, test } from "vitest";
import { RenderQueue } from "../src/modules/tiles/render-queue.ts";
import { runInParallel } from "./support/requests.ts";

const ACTIVE_COUNT_PER_SOURCE = 8;
const PENDING_COUNT_PER_SOURCE = 256;

describe("a queue that one hanging source has filled", () => {
  function createFullQueue(): RenderQueue {
    const queue = new RenderQueue();
    void runInParallel(ACTIVE_COUNT_PER_SOURCE + PENDING_COUNT_PER_SOURCE, () =>
      queue.runTask("hanging", () => new Promise(() => undefined)),
    );
    return queue;
  }

  test("refuses more of that source's tiles", async () => {
    await expect(createFullQueue().runTask("hanging", async () => "tile")).rejects.toMatchObject({
      code: "rate_limited",
    });
  });

  test("runs another source's tile", async () => {
    expect(await createFullQueue().runTask("other", async () => "tile")).toBe("tile");
  });
});
