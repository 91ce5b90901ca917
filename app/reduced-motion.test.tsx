import { fireEvent, screen } from "@testing-library/react-native";
import { getAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import { ScreenStackItem } from "react-native-screens";
import Toast from "react-native-toast-message";
import { motion } from "@/constants/design-tokens";
import { createFakeDevice } from "@/test/fake-device";
import { pressButton, renderApp, runAndSettle } from "@/test/render-app";

// Reanimated reads the system's setting once, when it loads, and skips its own animations.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(),
}));

async function renderWelcome(isMotionReduced: boolean) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  await renderApp(createFakeDevice().device);
  await screen.findByRole("button", { name: "Sign in to organization" });
}

test.each([
  [true, 1],
  [false, motion.pressedScale],
])("with reduced motion %s, a pressed button has the scale %d", async (isMotionReduced, expectedScale) => {
  await renderWelcome(isMotionReduced);
  await pressButton("Sign in to organization");
  const button = screen.getByRole("button", { name: "Go back" });

  await runAndSettle(() => fireEvent(button, "pressIn"));
  await runAndSettle(() => jest.advanceTimersByTimeAsync(motion.pressDurationMs));

  expect(getAnimatedStyle(button).transform).toEqual([{ scale: expectedScale }]);
});

test.each([
  [true, "fade"],
  [false, "default"],
])("with reduced motion %s, screens change by %j", async (isMotionReduced, expectedAnimation) => {
  await renderWelcome(isMotionReduced);

  expect(screen.UNSAFE_getByType(ScreenStackItem).props.stackAnimation).toBe(expectedAnimation);
});

test("with reduced motion, a toast does not slide in", async () => {
  await renderWelcome(true);

  expect(screen.UNSAFE_getByType(Toast).props.animationConfig).toMatchObject({ duration: 0 });
});
