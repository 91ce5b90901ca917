import { describe, expect, test } from "vitest";
import { convertForm, convertRow, type Row } from "../support/xlsforms.ts";

function convertLabels(cells: Row, otherSheets?: { choices?: Row[]; settings?: Row }) {
  return convertForm([{ type: "text", name: "q", ...cells }], otherSheets);
}

describe("languages", () => {
  test.each([
    ["label::English (en)", "English (en)"],
    ["label::English", "English"],
    ["label:en", "en"],
    ["Label :: العربية", "العربية"],
    ["label：：中文（简体）", "中文（简体）"],
    ["label", "en"],
  ])("%s is in %s", async (header, language) => {
    const { definition, questions } = await convertLabels({ [header]: "Q" });

    expect([definition.languages, questions.q.labels]).toEqual([[language], { [language]: "Q" }]);
  });

  test("spellings that differ in case or spacing are one language", async () => {
    const { questions } = await convertLabels({ "label::English (en)": "Q", "hint::english(en)": "H" });

    expect(questions.q.hints).toEqual({ "English (en)": "H" });
  });

  test("default_language may be the language's English name", async () => {
    const settings = { default_language: "Arabic" };

    const { definition } = await convertLabels(
      { "label::English": "Q", "label::العربية": "س" },
      { settings },
    );

    expect(definition.defaultLang).toBe("العربية");
  });

  test("a plain hint is in the default language", async () => {
    const { definition, questions } = await convertLabels({ "label::French": "Q", hint: "H" });

    expect([definition.languages, questions.q.hints]).toEqual([["French"], { French: "H" }]);
  });

  test("a plain label beside a translated one is a language of its own", async () => {
    const { questions } = await convertLabels({ label: "Name", "label::French": "Nom" });

    expect(questions.q.labels).toEqual({ default: "Name", French: "Nom" });
  });

  test("a template's empty column is no language", async () => {
    const { definition } = await convertLabels({ label: "Q", "label::language (xx)": undefined });

    expect(definition.languages).toEqual(["en"]);
  });

  test("sheets that spell a language differently share their labels", async () => {
    const choices = [{ list_name: "trees", name: "oak", "label::English (EN)": "Oak" }];

    const { lists } = await convertLabels({ "label::English": "Q" }, { choices });

    expect(lists.trees[0].labels).toEqual({ English: "Oak", "English (EN)": "Oak" });
  });
});

describe("markup", () => {
  test.each([
    ["<b>Tree </b>and <em>shrub</em>", "**Tree** and *shrub*"],
    ["<B><I>Both</I></B>", "***Both***"],
    ["One<br>Two<br/>Three", "One\nTwo\nThree"],
    ["<p>One</p> <ul><li>Oak</li><li>Ash</li></ul>", "One\n• Oak\n• Ash"],
    ["Salt &amp; pepper &lt;b&gt;", "Salt & pepper <b>"],
    ["Is it <5 or >10, <name of child>?", "Is it <5 or >10, <name of child>?"],
    ["# of trees", "# of trees"],
    ["**Already** _Markdown_", "**Already** _Markdown_"],
    ["NO_LABEL", undefined],
  ])("converts %s", async (label, expected) => {
    expect((await convertRow({ label })).question.labels.en).toBe(expected);
  });

  test.each([
    ['<span style="color:red">Stop</span>', "Stop"],
    ["## Section", "**Section**"],
    ["See [the guide](https://example.org)", "See the guide (https://example.org)"],
    ['<a href="https://example.org">Guide</a>', "Guide (https://example.org)"],
  ])("simplifies %s with a warning", async (label, expected) => {
    const { question, warnings } = await convertRow({ label });

    expect([question.labels.en, warnings.length]).toEqual([expected, 1]);
  });
});
