import { screen } from "@testing-library/react-native";
import { silenceLogs } from "@/test/console-logs";
import { pressButton, renderApp, renderNewResponse, runAndSettle, submitAndSend } from "@/test/render-app";
import { MEDIA_SURVEY, SITE_MEDIA_SURVEY } from "@/test/surveys";

async function renderFormWithPhoto() {
  const fixture = await renderNewResponse(MEDIA_SURVEY);
  await pressButton("Take photo: Site photo");
  return fixture;
}

async function killAppWithCameraOpen() {
  const fixture = await renderNewResponse(SITE_MEDIA_SURVEY);
  fixture.media.isCameraLeftOpen = true;
  await pressButton("Next");
  await pressButton("Take photo: Site photo");
  screen.unmount();
  return fixture;
}

test("sends a photo with the response that names it", async () => {
  const { api } = await renderFormWithPhoto();

  const { id, answers } = await submitAndSend(api);

  expect(api.uploads).toEqual([{ responseId: id, attachmentId: answers.site_photo, content: "photo" }]);
});

test("keeps the photo when a retake is cancelled", async () => {
  const { media } = await renderFormWithPhoto();
  media.nextPhoto = undefined;

  await pressButton("Retake");

  expect(screen.getByText("Photo added")).toBeOnTheScreen();
});

test("deletes a photo only after a confirmation", async () => {
  await renderFormWithPhoto();

  await pressButton("Delete: Site photo");
  expect(screen.getByText("Photo added")).toBeOnTheScreen();
  await pressButton("Delete");

  expect(screen.queryByText("Photo added")).toBeNull();
});

test("shows a photo full screen", async () => {
  await renderFormWithPhoto();

  await pressButton("View full screen: Site photo");

  expect(screen.getByLabelText("Site photo")).toBeOnTheScreen();
});

test("refuses a photo over 10 MB and says why", async () => {
  silenceLogs();
  const { media } = await renderNewResponse(MEDIA_SURVEY);
  media.nextPhoto = "x".repeat(10 * 1024 * 1024 + 1);

  await pressButton("Take photo: Site photo");

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(media.listStoredContents()).toEqual([]);
});

test("takes a photo from the gallery while the camera is denied", async () => {
  const { permissions } = await renderNewResponse(MEDIA_SURVEY);
  await runAndSettle(() => permissions.setDenied("camera", true));

  await pressButton("Choose from gallery");

  expect(screen.getByText("Photo added")).toBeOnTheScreen();
});

test.each([
  ["camera", "Take photo: Site photo", "Camera access is off"],
  ["microphone", "Record audio: Voice note", "Microphone access is off"],
])("explains a denied %s and links to the settings", async (permission, buttonName, expectedTitle) => {
  const { permissions, media } = await renderNewResponse(MEDIA_SURVEY);
  await runAndSettle(() => permissions.setDenied(permission, true));

  await pressButton(buttonName);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  expect(media.listStoredContents()).toEqual([]);
});

test("removes the explanation on return from the settings", async () => {
  const { permissions } = await renderNewResponse(MEDIA_SURVEY);
  await runAndSettle(() => permissions.setDenied("camera", true));

  await runAndSettle(() => permissions.setDenied("camera", false));

  expect(screen.queryByText("Camera access is off")).toBeNull();
});

test("reopens the form with the photo that was taken while the app was killed", async () => {
  const { device, media } = await killAppWithCameraOpen();
  media.pendingPhoto = "recovered photo";

  await renderApp(device);

  expect(await screen.findByText("Photo added")).toBeOnTheScreen();
  expect(media.listStoredContents()).toEqual(["recovered photo"]);
});

test("reopens the form on its photo question when the system kept no photo", async () => {
  const { device } = await killAppWithCameraOpen();

  await renderApp(device);

  expect(await screen.findByText("Take photo")).toBeOnTheScreen();
});

test("starts on My surveys after a photo request that was answered", async () => {
  const { device } = await renderFormWithPhoto();
  screen.unmount();

  await renderApp(device);

  expect(await screen.findByText("My surveys")).toBeOnTheScreen();
});
