import { randomUUID } from "node:crypto";
import { STREET_TREE_INVENTORY } from "@/dev/demo/street-tree-inventory";
import { test } from "./website-fixtures";

test("Share, for a member with a long address", async ({ site, page, admin, member, captureScreen }) => {
  const { id } = await admin.createMember({
    displayName: "Gwenllian Prydderch-Montgomery",
    email: `gwenllian.prydderch.${randomUUID().slice(0, 6)}@greenspaces.alderbay.example`,
    password: member.password,
  });
  const surveyId = await admin.publishSurvey(STREET_TREE_INVENTORY, { userIds: [id] });
  await site.openPage(`/surveys/${surveyId}/share`);
  await site.getText("Gwenllian Prydderch-Montgomery").scrollIntoViewIfNeeded();
  await captureScreen("share-members");

  await site.turnOnSwitch("Public access");
  await page.getByRole("link", { name: "Download QR" }).scrollIntoViewIfNeeded();
  await captureScreen("share-public-link");
});
