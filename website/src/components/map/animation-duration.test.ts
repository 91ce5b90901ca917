import { expect, onTestFinished, test, vi } from "vitest";
import { getAnimationDurationMs } from "./animation-duration";

test.each([
  [true, 0],
  [false, 250],
])("with reduced motion %s, a map animates for %d ms", (matches, expectedDurationMs) => {
  vi.stubGlobal("matchMedia", () => ({ matches }));
  onTestFinished(() => void vi.unstubAllGlobals());

  expect(getAnimationDurationMs()).toBe(expectedDurationMs);
});
