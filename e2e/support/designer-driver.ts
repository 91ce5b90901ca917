import type { SurveyDefinition } from "@cairnfield/form-engine";
import { expect } from "@playwright/test";
import type { WebsiteDriver } from "./website-driver";

/** Operates a survey's Design tab. Methods that change a question act on the selected one. */
export class DesignerDriver {
  constructor(readonly site: WebsiteDriver) {}

  get outline() {
    return this.site.page.getByRole("tree", { name: "Questions" });
  }

  get editor() {
    return this.site.page.getByRole("region", { name: "Editor" });
  }

  get saveStatus() {
    return this.site.page.getByRole("group", { name: "Save status" });
  }

  /** Creates an unpublished survey through the API, and resolves to its id. */
  async createSurvey(definition: SurveyDefinition): Promise<string> {
    const reply = await this.site.page.request.post(`${process.env.SERVER_URL}/surveys`, {
      data: { definition },
      headers: { Origin: process.env.SERVER_URL },
    });
    await expect(reply).toBeOK();
    return (await reply.json()).id;
  }

  async openSurvey(surveyId: string) {
    await this.site.openPage(`/surveys/${surveyId}/design`);
    await this.saveStatus.waitFor();
  }

  getRow(label: string) {
    return this.outline.getByRole("treeitem", { name: label, exact: true });
  }

  /** The mounted rows' labels, indented by two spaces for each level. */
  listRows() {
    return this.outline
      .getByRole("treeitem")
      .evaluateAll((rows) => rows.map((row) => "  ".repeat(Number(row.ariaLevel) - 1) + row.ariaLabel));
  }

  getField(name: string) {
    return this.editor.getByRole("textbox", { name, exact: true });
  }

  /** Does nothing in a window that is wide enough to show that pane all the time. */
  async showPane(name: "Questions" | "Edit" | "Preview") {
    const option = this.site.page.getByRole("radiogroup", { name: "View" }).getByText(name, { exact: true });
    if (await option.isVisible()) await option.click();
  }

  async selectQuestion(label: string) {
    await this.showPane("Questions");
    await this.getRow(label).click();
  }

  /** Drops `offsetY` pixels below the centre of the target row. */
  async dragRow(label: string, targetLabel: string, { offsetY = 0 } = {}) {
    const { mouse } = this.site.page;
    const source = await this.getRow(label).boundingBox();
    const target = await this.getRow(targetLabel).boundingBox();
    const x = source.x + source.width / 2;
    await mouse.move(x, source.y + source.height / 2);
    await mouse.down();
    await mouse.move(x, target.y + target.height / 2 + offsetY, { steps: 10 });
    await mouse.up();
  }

  /** A narrow window has these two in the menu. */
  async openDialog(name: "Languages" | "Versions") {
    await this.saveStatus.waitFor();
    if (await this.site.getButton(name).isVisible()) await this.site.pressButton(name);
    else await this.site.chooseMenuItem("More actions", name);
  }

  async openSettings() {
    await this.showPane("Questions");
    await this.site.pressButton("Title and quick capture");
  }

  /**
   * Adds a question, such as "Whole number", after the selected question or inside the selected container.
   * With `isOutside` it goes after that container instead. Its name follows `label`: "Tree age" is `tree_age`.
   */
  async addQuestion(typeName: string, label: string, { isOutside = false } = {}) {
    await this.showPane("Questions");
    await this.site.pressButton("Add question");
    if (isOutside)
      await this.site.page
        .getByRole("dialog")
        .getByText(/^After “/)
        .click();
    await this.site.pressDialogButton(typeName);
    await this.setLabel(label);
  }

  /** Questions that are added next go inside it. */
  async addContainer(kind: "group" | "page" | "repeat", label: string) {
    await this.showPane("Questions");
    await this.site.pressButton(`Add ${kind}`);
    await this.setLabel(label);
  }

  setLabel(label: string, languageName = "English") {
    return this.getField(`Label in ${languageName}`).fill(label);
  }

  async setName(name: string) {
    await this.getField("Name").fill(name);
    await this.getField("Name").press("Enter");
  }

  setRequired(isRequired = true) {
    return this.editor.getByRole("switch", { name: "Required" }).setChecked(isRequired, { force: true });
  }

  setSkipLogic(expression: string) {
    return this.setCondition("Show only when", expression);
  }

  setConstraint(expression: string) {
    return this.setCondition("Accept only when", expression);
  }

  /** For a question of type "Calculation", or after "Add calculation". */
  setCalculation(expression: string) {
    return this.getField("Calculation").fill(expression);
  }

  waitUntilSaved() {
    return expect(this.saveStatus).toHaveText("Saved");
  }

  private async setCondition(title: string, expression: string) {
    await this.editor.getByRole("group", { name: title }).getByText("Expression", { exact: true }).click();
    await this.getField(title).fill(expression);
  }
}
