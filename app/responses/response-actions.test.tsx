import { screen } from "@testing-library/react-native";
import { flushPromises } from "@/test/fake-clock";
import { pressButton, renderApp } from "@/test/render-app";
import { createServiceFixture, sendEditableResponse } from "@/test/service-fixture";

test("a response in the Outbox offers no Edit, although its survey allows edits", async () => {
  const { device, network, updateSurvey, submitResponse } = await createServiceFixture();
  await updateSurvey({ allowEdit: true });
  await flushPromises();
  network.setStatus("offline");
  await submitResponse();
  await renderApp(device);
  await pressButton("Outbox, 1");

  await pressButton(/Mill pond/);

  expect(await screen.findByText("Site name")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
});

test("an edit of a deleted response leaves Failed when it is discarded", async () => {
  const { api, device, sentId, submitEdit } = await sendEditableResponse();
  api.deleteResponseAsAdmin(sentId);
  await submitEdit(sentId, "Mill race");
  await renderApp(device);
  await pressButton(/^1 response waiting to send/);

  for (const name of ["Edit", "More options", "Discard", "Discard my changes"]) await pressButton(name);

  expect(await screen.findByText("No failed responses")).toBeOnTheScreen();
});
