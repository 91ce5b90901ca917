import { describe, expect, test } from "vitest";
import { convertForm, convertRow, YES_NO } from "../support/xlsforms.ts";

const DISTRICT = { type: "text", name: "district", label: "District" };
const WARD = {
  type: "select_one wards",
  name: "ward",
  label: "Ward",
  choice_filter: "district = ${district}",
};
const HARBOUR = { value: "harbour", labels: { en: "Harbour" }, properties: { district: "north" } };
const HARBOUR_ROW = { list_name: "wards", name: "harbour", label: "Harbour" };

describe("the choices sheet", () => {
  test("a further column is a property, spelled as the filter spells it", async () => {
    const { lists } = await convertForm([DISTRICT, WARD], {
      choices: [{ ...HARBOUR_ROW, DISTRICT: "north" }],
    });

    expect(lists.wards).toEqual([HARBOUR]);
  });

  test("a filter's bare value is read as text, with a warning", async () => {
    const choices = [{ ...HARBOUR_ROW, district: "north" }];

    const { questions, warnings } = await convertForm([{ ...WARD, choice_filter: "district=north" }], {
      choices,
    });

    expect([questions.ward.choiceFilter, warnings.length]).toEqual(["district='north'", 1]);
  });

  test("a filter on a missing column is an error", async () => {
    const { errors } = await convertForm([DISTRICT, WARD], { choices: [HARBOUR_ROW] });

    expect(errors).toMatchObject([{ row: 3, message: expect.stringContaining("the column “district”") }]);
  });

  test("external_choices holds lists too", async () => {
    const rows = [DISTRICT, { ...WARD, type: "select_one_external wards" }];

    const { lists } = await convertForm(rows, { external_choices: [{ ...HARBOUR_ROW, district: "north" }] });

    expect(lists.wards).toEqual([HARBOUR]);
  });

  test("two labels with one name are an error", async () => {
    const { errors } = await convertForm([DISTRICT], {
      choices: [HARBOUR_ROW, { ...HARBOUR_ROW, label: "Port" }],
    });

    expect(errors).toMatchObject([{ sheet: "choices", row: 3 }]);
  });

  test("two choices with one name are an error also when a column that no filter reads differs", async () => {
    const choices = [
      { ...HARBOUR_ROW, remarks: "old" },
      { ...HARBOUR_ROW, label: "Port", remarks: "new" },
    ];

    expect((await convertForm([DISTRICT], { choices })).errors).toMatchObject([{ sheet: "choices", row: 3 }]);
  });

  test("a cascade may repeat a name", async () => {
    const choices = ["north", "south"].map((district) => ({ ...HARBOUR_ROW, district }));

    expect((await convertForm([DISTRICT, WARD], { choices })).lists.wards).toHaveLength(2);
  });

  test.each(["prompt", "گونه\u200cها"])("a list may be named %s", async (listName) => {
    const choices = [{ ...HARBOUR_ROW, list_name: listName }];

    const { names } = await convertForm([{ type: `select_one ${listName}`, name: "ward" }], { choices });

    expect(names).toEqual(["ward"]);
  });

  test("a label's unknown reference is reported at its own cell", async () => {
    const choices = [HARBOUR_ROW, { list_name: "wards", name: "own", label: "${ward_name}" }];

    expect((await convertForm([DISTRICT], { choices })).issues).toMatchObject([{ row: 3, column: "label" }]);
  });

  test("two labels with one name are one choice with allow_choice_duplicates", async () => {
    const choices = [HARBOUR_ROW, { ...HARBOUR_ROW, label: "Port" }];

    const { lists } = await convertForm([DISTRICT], {
      choices,
      settings: { allow_choice_duplicates: "yes" },
    });

    expect(lists.wards).toEqual([{ value: "harbour", labels: { en: "Harbour / Port" } }]);
  });

  test.each(["name", "list_name"])("a choice with no %s is an error", async (column) => {
    const { errors } = await convertForm([DISTRICT], { choices: [{ ...HARBOUR_ROW, [column]: undefined }] });

    expect(errors).toMatchObject([{ sheet: "choices", row: 2, column }]);
  });

  test("a select_multiple whose names have spaces is an error", async () => {
    const choices = [{ ...HARBOUR_ROW, name: "old harbour" }];

    const { errors } = await convertForm([{ type: "select_multiple wards", name: "wards" }], { choices });

    expect(errors).toMatchObject([{ message: expect.stringContaining("cannot contain spaces") }]);
  });
});

describe("or_other", () => {
  test("adds a text question for the other answer", async () => {
    const { questions } = await convertRow({ type: "select_one yes_no or_other" });

    expect(questions.q_other).toMatchObject({ type: "text", relevant: "selected(${q}, 'other')" });
  });

  test("offers Other in its own question only", async () => {
    const { question, lists } = await convertRow({ type: "select_multiple yes_no or specify other" });

    expect([lists[question.choiceListId].length, lists.yes_no.length]).toEqual([
      YES_NO.length + 1,
      YES_NO.length,
    ]);
  });
});

describe("CSV files", () => {
  const FROM_FILE = [DISTRICT, { ...WARD, type: "select_one_from_file wards.csv" }];
  const LOOKUP = [
    DISTRICT,
    { type: "calculate", name: "area", calculation: "pulldata('areas', 'area', 'id', ${district})" },
  ];

  test.each([
    ["a clean file", "wards.csv", "name,label,district\nharbour,Harbour,north\n"],
    ["semicolons, a BOM and CRLF", "wards.csv", "\uFEFFname;label;district\r\nharbour;Harbour;north\r\n"],
    [
      "a title and empty rows",
      "wards.csv",
      "Wards of 2030\n\nname,label,district\n,,\nharbour,Harbour,north\n",
    ],
    ["other letter case", "Wards.CSV", "Name,LABEL,District\nharbour,Harbour,north\n"],
  ])("choices come from %s", async (_variant, fileName, text) => {
    const { lists, issues } = await convertForm(FROM_FILE, { csvFiles: { [fileName]: text } });

    expect({ lists, issues }).toEqual({ lists: { wards: [HARBOUR] }, issues: [] });
  });

  test("parameters choose the value and label columns", async () => {
    const row = {
      type: "select_one_from_file wards.csv",
      name: "ward",
      parameters: "value=code, label=name",
    };

    const { lists } = await convertForm([row], { csvFiles: { "wards.csv": "code,name\n01,Harbour" } });

    expect(lists.wards).toEqual([{ value: "01", labels: { en: "Harbour" } }]);
  });

  test.each([
    ["a clean file", "id,area\nnorth,2.5\n"],
    ["decimal commas and other letter case", "ID;Area\nnorth;2,5\n"],
  ])("pulldata reads %s", async (_variant, text) => {
    const { definition } = await convertForm(LOOKUP, { csvFiles: { "areas.csv": text } });

    expect(definition.dataTables).toEqual([
      { id: "areas", columns: ["id", "area"], rows: [["north", "2.5"]] },
    ]);
  });

  test("a missing column is an error that lists the file's columns", async () => {
    const { errors } = await convertForm(LOOKUP, { csvFiles: { "areas.csv": "id,size\nnorth,2" } });

    expect(errors).toMatchObject([{ row: 3, message: expect.stringMatching(/“area”.*“id, size”/) }]);
  });

  test("an unreadable file is an error that names its row", async () => {
    const { errors } = await convertForm(LOOKUP, {
      csvFiles: { "areas.csv": "id,area\nnorth,2\nsouth,3,4" },
    });

    expect(errors).toMatchObject([
      { message: expect.stringContaining("“areas.csv”, which cannot be read: row 3") },
    ]);
  });

  test("an unreadable itemsets.csv is an error that names its row", async () => {
    const { errors } = await convertForm([{ type: "select_one_external wards", name: "ward" }], {
      csvFiles: { "itemsets.csv": "list_name,name\nwards,harbour,north" },
    });

    expect(errors[1]).toMatchObject({ sheet: "itemsets.csv", message: expect.stringContaining("row 2") });
  });

  test("a data table's headers have no special meaning", async () => {
    const { issues } = await convertForm(LOOKUP, { csvFiles: { "areas.csv": "id,area,name,NAME\n1,2,a,A" } });

    expect(issues).toEqual([]);
  });

  test("missing files are listed", async () => {
    expect((await convertForm([...FROM_FILE, LOOKUP[1]])).missingFileNames).toEqual([
      "wards.csv",
      "areas.csv",
    ]);
  });

  test("a file that the form does not use is a warning", async () => {
    const { issues } = await convertForm([DISTRICT], { csvFiles: { "areas.csv": "id\n1" } });

    expect(issues).toMatchObject([{ severity: "warning", sheet: "areas.csv" }]);
  });
});
