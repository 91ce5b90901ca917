import { expect, test } from "@playwright/test";
import { listAppViolations, listWebFormViolations } from "./support/accessibility-audit";

const TARGET_STYLE = 'style="width: 48px; height: 48px"';

for (const [ruleName, markup] of [
  ["no-role", `<div tabindex="0" ${TARGET_STYLE}>Save</div>`],
  ["no-name", `<div tabindex="0" role="tab" ${TARGET_STYLE}></div>`],
  ["target-size", '<button style="width: 48px; height: 47px">Save</button>'],
  ["color-contrast", '<p style="color: #888; background: #fff">Saved</p>'],
]) {
  test(`the app's audit reports ${ruleName}`, async ({ page }) => {
    await page.setContent(`<div id="root">${markup}</div>`);

    expect(await listAppViolations(page)).toEqual([expect.stringMatching(`^${ruleName}: `)]);
  });
}

for (const [ruleName, markup] of [
  ["target-size", '<button style="width: 48px; height: 36px">Save</button>'],
  ["reflow", '<p style="width: 200vw">Saved</p>'],
]) {
  test(`the web form's audit reports ${ruleName}`, async ({ page }) => {
    await page.setContent(`<html lang="en"><title>Survey</title>${markup}</html>`);

    expect(await listWebFormViolations(page)).toEqual([expect.stringMatching(`^${ruleName}: `)]);
  });
}
