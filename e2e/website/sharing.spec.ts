import { expect, type Route } from "@playwright/test";
import jsQR from "jsqr";
import sharp from "sharp";
import { AdminClient } from "@/dev/admin-client";
import { buildDefinition } from "@/dev/demo/survey-builder";
import { ONE_QUESTION_SURVEY } from "@/test/surveys";
import { MARKUP_TEXT } from "../support/website-driver";
import { test as baseTest } from "./fixtures";

const test = baseTest.extend<{ surveyId: string; countMemberSurveys: () => Promise<number> }>({
  surveyId: async ({ admin }, provide) =>
    provide(await admin.publishSurvey(buildDefinition(ONE_QUESTION_SURVEY), {})),
  countMemberSurveys: async ({ member }, provide) => {
    const memberClient = await AdminClient.signIn(process.env.SERVER_URL, member);
    await provide(async () => (await memberClient.listSurveys()).length);
  },
});

async function makePublic(site, surveyId: string) {
  await site.openPage(`/surveys/${surveyId}/share`);
  await site.turnOnSwitch("Public access");
  return site.page.getByRole("textbox", { name: "Public link" });
}

test("a member gets a survey that is shared with them, until that stops", async ({
  site,
  surveyId,
  countMemberSurveys,
}) => {
  await site.openPage(`/surveys/${surveyId}/share`);
  await site.chooseOption("Add a member or group", /^Field Worker/);
  await expect.poll(countMemberSurveys).toBe(1);

  await site.pressButton("Stop sharing with Field Worker");

  await expect.poll(countMemberSurveys).toBe(0);
});

test("a group's members get a survey that is shared with it", async ({
  site,
  admin,
  member,
  surveyId,
  countMemberSurveys,
}) => {
  await admin.createGroup({ name: MARKUP_TEXT, memberIds: [member.id] });
  await site.openPage(`/surveys/${surveyId}/share`);

  await site.chooseOption("Add a member or group", MARKUP_TEXT);

  await expect.poll(countMemberSurveys).toBe(1);
  await expect(site.getText(MARKUP_TEXT)).toBeVisible();
});

test("every member gets a survey that is shared with the organization", async ({
  site,
  surveyId,
  countMemberSurveys,
}) => {
  await site.openPage(`/surveys/${surveyId}/share`);

  await site.turnOnSwitch(/^Share with everyone/);

  await expect.poll(countMemberSurveys).toBe(1);
});

test("a change made before the previous one is saved keeps both", async ({
  site,
  page,
  member,
  surveyId,
}) => {
  await site.openPage(`/surveys/${surveyId}/share`);
  const pendingRoute = new Promise<Route>(
    (resolve) => void page.route(`**/surveys/${surveyId}`, resolve, { times: 1 }),
  );

  await site.chooseOption("Add a member or group", /^Field Worker/);
  await site.turnOnSwitch(/^Share with everyone/);
  await (await pendingRoute).continue();

  await expect
    .poll(async () =>
      (await page.request.get(`${process.env.SERVER_URL}/surveys/${surveyId}/sharing`)).json(),
    )
    .toMatchObject({ isOrganizationWide: true, userIds: [member.id] });
});

test("a change does not wait for the sidebar's survey list", async ({ site, page, surveyId }) => {
  await page.route("**/survey-overviews?*", () => undefined);
  await makePublic(site, surveyId);
  await site.pressButton("Reset link and code");

  await site.pressDialogButton("Reset");

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(site.getButton("Reset link and code")).toBeEnabled();
});

test("the public link opens the web form", async ({ site, page, surveyId }) => {
  const link = await (await makePublic(site, surveyId)).inputValue();
  expect(await site.listAccessibilityViolations()).toEqual([]);

  await page.goto(link);

  await expect(page.getByRole("textbox", { name: /Site name/ })).toBeVisible();
});

test("the downloaded QR code holds the public link", async ({ site, page, surveyId }) => {
  const link = await (await makePublic(site, surveyId)).inputValue();
  const download = page.waitForEvent("download");

  await page.getByRole("link", { name: "Download QR" }).click();

  const { data, info } = await sharp(await (await download).path())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(jsQR(new Uint8ClampedArray(data), info.width, info.height).data).toBe(link);
});

test("resetting the code withdraws the earlier one", async ({ site, page, surveyId }) => {
  const linkField = await makePublic(site, surveyId);
  const earlierLink = await linkField.inputValue();

  await site.pressButton("Reset link and code");
  await site.pressDialogButton("Reset");

  await expect(linkField).not.toHaveValue(earlierLink);
  expect((await page.request.get(earlierLink.replace("/s/", "/public/"))).status()).toBe(404);
});

test("edits after sending can be allowed", async ({ site, admin, surveyId }) => {
  await site.openPage(`/surveys/${surveyId}/settings`);

  await site.turnOnSwitch("Allow edits after sending");

  await expect.poll(() => admin.listSurveys()).toMatchObject([{ allowEdit: true }]);
});

test("a survey takes a web map, with a warning while it has no base layer", async ({
  site,
  admin,
  surveyId,
}) => {
  const webMap = await admin.createWebMap({ title: "Town", projectionWkid: 3857, bookmarks: [] });
  await site.openPage(`/surveys/${surveyId}/settings`);

  await site.chooseOption("Web map", "Town");

  await expect.poll(() => admin.listSurveys()).toMatchObject([{ webMapId: webMap.id }]);
  await expect(site.getText("Crews will have no base map offline")).toBeVisible();
  expect(await site.listAccessibilityViolations()).toEqual([]);
});
