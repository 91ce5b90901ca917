import { screen } from "@testing-library/react-native";
import { silenceLogs } from "@/test/console-logs";
import { pressButton, renderNewResponse, runAndSettle, submitAndSend } from "@/test/render-app";
import { MEDIA_SURVEY, ONE_QUESTION_SURVEY } from "@/test/surveys";

async function recordAudio(durationMs: number, outline = MEDIA_SURVEY) {
  const fixture = await renderNewResponse(outline);
  await pressButton("Record audio: Voice note");
  await runAndSettle(() => fixture.clock.advanceTime(durationMs));
  return fixture;
}

test("shows the elapsed time while recording", async () => {
  await recordAudio(42_000);

  expect(screen.getByRole("timer")).toHaveTextContent(/0:42of 5:00/);
});

test("stops at 5 minutes and keeps the recording", async () => {
  const { media } = await recordAudio(300_000);

  expect(media.isRecording).toBe(false);
  expect(screen.getByText("0:00 / 5:00")).toBeOnTheScreen();
});

test("plays a recording back", async () => {
  await recordAudio(42_000);
  await pressButton("Stop");

  await pressButton("Play");

  expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
});

describe("after the decoder has failed", () => {
  async function playWithFailingDecoder() {
    silenceLogs();
    const { media } = await recordAudio(42_000);
    await pressButton("Stop");
    media.isDecoderFailing = true;
    await pressButton("Play");
    return media;
  }

  test("says that the recording could not be played", async () => {
    await playWithFailingDecoder();

    expect(await screen.findByText("The recording could not be played.")).toBeOnTheScreen();
  });

  test("plays on the next attempt", async () => {
    const media = await playWithFailingDecoder();
    media.isDecoderFailing = false;

    await pressButton("Play");

    expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
  });
});

test("asks before it records over a recording", async () => {
  const { media } = await recordAudio(42_000);
  await pressButton("Stop");

  await pressButton("Record again");
  expect(media.isRecording).toBe(false);
  await pressButton("Record over it");

  expect(media.isRecording).toBe(true);
});

test("includes the recording in progress in a submission", async () => {
  const { api } = await recordAudio(42_000);

  await submitAndSend(api);

  expect(api.uploads).toMatchObject([{ content: "audio" }]);
});

test.each([
  ["the page changes", () => pressButton("Next")],
  ["the form is closed", () => pressButton("Close form")],
  ["the camera is opened", () => pressButton("Take photo: Site photo")],
  ["the app leaves the foreground", ({ setForeground }) => runAndSettle(() => setForeground(false))],
])("stops and keeps the recording when %s", async (_description, interruptRecording) => {
  const fixture = await recordAudio(42_000, {
    questions: [...MEDIA_SURVEY.questions, ...ONE_QUESTION_SURVEY.questions],
  });

  await interruptRecording(fixture);

  const [{ id }] = await fixture.listResponses();
  expect((await fixture.getResponse(id)).draftAnswers).toHaveProperty("voice_note");
  expect(fixture.media.isRecording).toBe(false);
});

test("keeps the recording that a phone call interrupts", async () => {
  const { media, clock } = await recordAudio(42_000);
  media.isRecording = false;

  await runAndSettle(() => clock.advanceTime(100));

  expect(screen.getByText("0:00 / 0:42")).toBeOnTheScreen();
});
