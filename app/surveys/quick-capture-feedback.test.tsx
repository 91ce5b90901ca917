import { screen } from "@testing-library/react-native";
import { pressButton, renderSurveyHome, runAndSettle } from "@/test/render-app";
import { QUICK_CAPTURE_SURVEY } from "@/test/surveys";

async function capturePothole() {
  const playedFeedback = [];
  const haptics = { playFeedback: (name) => playedFeedback.push(name) };
  const { location } = await renderSurveyHome(QUICK_CAPTURE_SURVEY, { haptics });
  await pressButton("Quick capture");
  await screen.findByRole("button", { name: /^Pothole/ });
  await runAndSettle(() => location.emitFix());
  await pressButton(/^Pothole/);
  return { playedFeedback };
}

test("a capture gives the success haptic", async () => {
  const { playedFeedback } = await capturePothole();

  expect(playedFeedback).toEqual(["success"]);
});

test("a capture is confirmed by a toast", async () => {
  await capturePothole();

  expect(screen.getByText("Pothole saved to Outbox")).toBeOnTheScreen();
});
