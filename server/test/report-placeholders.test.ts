// Fills and checks templates with no database. report-templates.test.ts covers the routes.

import { randomUUID } from "node:crypto";
import type { Answers } from "@cairnfield/form-engine";
import { describe, expect, test } from "vitest";
import { ProblemError } from "../src/http/problem.ts";
import type { DatasetResponse } from "../src/modules/datasets/queries.ts";
import { bindTemplate } from "../src/modules/reports/placeholders/binding.ts";
import { listFields } from "../src/modules/reports/placeholders/catalogue.ts";
import { evaluateTemplate } from "../src/modules/reports/placeholders/evaluation.ts";
import { createReportRowBuilder } from "../src/modules/reports/placeholders/report-rows.ts";
import type { TemplateKind } from "../src/modules/reports/schemas.ts";
import type { TemplateIssue } from "../src/modules/reports/template-issue.ts";
import { fillTemplate } from "../src/modules/reports/word/template-filler.ts";
import { parseTemplate } from "../src/modules/reports/word/template-parser.ts";
import { buildDatasetResponse, buildTestDataset } from "./support/datasets.ts";
import { COMPLETE_SUBMISSION, EDGE_CASE_DEFINITION } from "./support/edge-case-survey.ts";
import { readZip } from "./support/exports.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import {
  buildParagraphs,
  buildRun,
  buildTable,
  buildWordFile,
  readWordFile,
  type WordContent,
} from "./support/word-files.ts";

const EXTRA_NAMES = ["site.code", "tree-id", "constructor", "map"];
const DEFINITION = buildDefinition({
  ...EDGE_CASE_DEFINITION,
  questions: [...EDGE_CASE_DEFINITION.questions, ...EXTRA_NAMES.map((name) => buildQuestion(name))],
});
const DATASET = buildTestDataset(DEFINITION);

function buildResponse(answers: Answers): DatasetResponse {
  return {
    ...buildDatasetResponse(DATASET, { ...COMPLETE_SUBMISSION.answers, ...answers }),
    attachments: COMPLETE_SUBMISSION.attachments,
    receivedAt: "2026-03-02T01:30:00.000Z",
  };
}

async function fillFile(template: Buffer, answers: Answers = {}): Promise<Buffer> {
  const nodes = bindTemplate(await parseTemplate(template), listFields(DATASET, "response"));
  const values = await evaluateTemplate(nodes, {
    dataset: DATASET,
    organizationName: "North Council",
    generatedAt: "2026-03-03T12:00:00.000Z",
    timeZone: "America/Lima",
    imageSource: { loadAttachment: () => Promise.resolve("PICTURE"), drawMap: () => Promise.resolve("MAP") },
    rowsByTable: new Map([[DATASET.rootTable, createReportRowBuilder(DATASET)(buildResponse(answers))]]),
  });
  return fillTemplate(template, values);
}

async function fillBody(body: string, answers?: Answers): Promise<WordContent> {
  return readWordFile(await fillFile(await buildWordFile(body), answers));
}

async function fillText(text: string, answers?: Answers): Promise<string> {
  return (await fillBody(buildParagraphs(text), answers)).paragraphs.join("¶");
}

async function listIssues(template: Buffer, kind: TemplateKind = "response"): Promise<TemplateIssue[]> {
  try {
    bindTemplate(await parseTemplate(template), listFields(DATASET, kind));
    return [];
  } catch (error) {
    if (error instanceof ProblemError && error.options.templateIssues) return error.options.templateIssues;
    throw error;
  }
}

describe("a placeholder", () => {
  test.each([
    ["{species}", "Ash & elm"],
    ["{species:value}", "007"],
    ["{depth:label}", 'Depth <m> & "sign"'],
    ["{hazards}", "Overhead wires, Busy road"],
    ["{tag}", "0012345678905"],
    ["{depth}", "-0.30000000000000004"],
    ["{الاسم}", "ليلى"],
    ["{owner} {Owner}", "lower case upper case"],
    ["{checked_at}", "2026-03-01 23:45 UTC+5:30"],
    ["{received_at}", "2026-03-01 20:30 UTC-5"],
    ["{location:coordinates}", "51.507218, -0.127586 (±4.5 m)"],
    ["{audio}", "Audio recording"],
    ["{stems:count}", "2"],
    ["[{constructor}]", "[]"],
    ["{@organization}", "North Council"],
    ["{@left_brace}x{@right_brace}", "{x}"],
    ["{ \u00a0species }", "Ash & elm"],
    ["{SPECIES : Value}", "007"],
    ["{\u200fspecies\u200e}", "Ash & elm"],
  ])("%s gives %s", async (text, expectedText) => {
    expect(await fillText(text)).toBe(expectedText);
  });

  test.each([
    ["{site.code}", "site.code"],
    ["{tree-id}", "tree-id"],
    ["{tree–id}", "tree-id"],
    ["{map}", "map"],
  ])("%s reads the question %s", async (text, name) => {
    expect(await fillText(text, { [name]: "answer" })).toBe("answer");
  });

  test.each([
    ["runs", `${buildRun("{")}<w:proofErr w:type="spellStart"/>${buildRun("ta")}${buildRun("g}")}`],
    ["a tracked insertion", `${buildRun("{t")}<w:ins w:id="1">${buildRun("ag")}</w:ins>${buildRun("}")}`],
    [
      "a tracked deletion",
      `${buildRun("{t")}<w:del><w:r><w:delText>x</w:delText></w:r></w:del>${buildRun("ag}")}`,
    ],
    ["a content control", `${buildRun("{")}<w:sdt><w:sdtContent>${buildRun("tag}")}</w:sdtContent></w:sdt>`],
    ["a bookmark", `${buildRun("{ta")}<w:bookmarkStart w:id="0"/><w:bookmarkEnd w:id="0"/>${buildRun("g}")}`],
  ])("is filled when it is split by %s", async (_cause, runs) => {
    expect((await fillBody(`<w:p>${runs}</w:p>`)).paragraphs).toEqual(["0012345678905"]);
  });

  test("is filled in a header and a footer", async () => {
    const parts = { header: buildParagraphs("{@survey}"), footer: buildParagraphs("{tag}") };

    const report = await readWordFile(await fillFile(await buildWordFile("<w:p/>", parts)));

    expect(report).toMatchObject({ header: "Edge case survey", footer: "0012345678905" });
  });

  test("is filled in a text box", async () => {
    const textBox = `<w:p><w:r><w:pict><w:txbxContent>${buildParagraphs("{#if tag}{tag}{/if}")}</w:txbxContent></w:pict></w:r></w:p>`;
    const template = await buildWordFile(textBox);

    const filesByPath = await readZip(await fillFile(template));

    expect(await listIssues(template)).toEqual([]);
    expect(String(filesByPath["word/document.xml"])).toMatch(
      /<w:txbxContent>.*0012345678905.*<\/w:txbxContent>/s,
    );
  });
});

describe("an answer", () => {
  test.each([
    ["XML", '</w:t><w:p a="1">&amp;', '</w:t><w:p a="1">&amp;'],
    ["placeholders", "{tag} {#stems} }{", "{tag} {#stems} }{"],
    ["replacement patterns", "$& $1", "$& $1"],
    ["line breaks and tabs", "one\ntwo\r\nthree\r\tfour", "one\ntwo\nthree\n\tfour"],
    ["characters that XML forbids", "a\u0001\u001b\uffffb", "ab"],
    ["leading and trailing spaces", "  a  ", "  a  "],
    [
      "emoji at every offset",
      `${"🌳".repeat(9_000)}x${"🌳".repeat(9_000)}`,
      `${"🌳".repeat(9_000)}x${"🌳".repeat(9_000)}`,
    ],
  ])("with %s stays text", async (_content, remarks, expectedText) => {
    expect(await fillText("<{remarks}>", { remarks })).toBe(`<${expectedText}>`);
  });

  test("with braces stays text in a row that a later loop repeats", async () => {
    const { tables } = await fillBody(buildTable(["{remarks}", "{#stems}{girth}", "{/stems}{tag}"]), {
      remarks: "{girth} {",
    });

    expect(tables).toEqual([
      [
        ["{girth} {", "1.25", "0012345678905"],
        ["{girth} {", "3", "0012345678905"],
      ],
    ]);
  });
});

describe("a loop", () => {
  test("repeats paragraphs for nested repeats, and reads the enclosing rows", async () => {
    const body = buildParagraphs(
      "{#stems}",
      "Stem {row_number}",
      "{#Defects}",
      "{row_number}. {defect} on {girth} of {species}",
      "{/defects}",
      "{/}",
    );

    expect((await fillBody(body)).paragraphs).toEqual([
      "Stem 1",
      "1. تجويف 🍄 on 1.25 of Ash & elm",
      "2. -split on 1.25 of Ash & elm",
      "Stem 2",
    ]);
  });

  test("can be used twice with different placeholders", async () => {
    expect(await fillText("{#stems}{girth};{/stems} {#stems}{row_number};{/stems}")).toBe("1.25;3; 1;2;");
  });

  test("leaves no table without rows", async () => {
    const { tables } = await fillBody(buildTable(["{#stems}{row_number}", "{girth}{/stems}"]), { stems: [] });

    expect(tables).toEqual([]);
  });

  test("that multiplies past the limit is refused", async () => {
    const stems = Array.from({ length: 500 }, () => ({ id: randomUUID(), answers: { girth: 1 } }));

    await expect(fillText("{#stems}{#stems}{girth}{/}{/}", { stems })).rejects.toMatchObject({
      code: "report_too_large",
    });
  });
});

test.each([
  ["{#remarks}", true],
  ["{#map}", false],
  ["{#if photo}", true],
  ["{#if stems}", true],
  ["{#unless map}", true],
  ["{#If species = “007”}", true],
  ["{#if species = oak}", false],
  ["{#if hazards = road}", true],
  ["{#if hazards != road}", false],
  ["{#if shape = Round}", true],
  ["{#if balance < -41.5}", true],
  ["{#if balance < -41,5}", true],
  ["{#if depth = -0,30000000000000004}", true],
  ["{#if balance>=-42}", true],
  ["{#if balance > -42}", false],
  ["{#if map <= 0}", false],
])("the condition %s is %s", async (start, isMet) => {
  expect(await fillText(`${start}true{/}`)).toBe(isMet ? "true" : "");
});

describe("checking a template", () => {
  test.each([
    ["{speceis}", "unknown_placeholder", "{speceis}", "{species}"],
    ["{household size}", "unknown_placeholder", "{household size}", "{household_size}"],
    ["{location}", "unknown_placeholder", "{location}", "{location:coordinates}"],
    ["{survey}", "unknown_placeholder", "{survey}", "{@survey}"],
    ["{OWNER}", "unknown_placeholder", "{OWNER}", "{owner}"],
    ["{process.exit(1)}", "unknown_placeholder", "{process.exit(1)}", undefined],
    ["{}", "unknown_placeholder", "{}", undefined],
    ["{#stem}{girth}{/stem}", "unknown_placeholder", "{#stem}", "{#stems}"],
    ["{girth}", "outside_loop", "{girth}", "{#stems}"],
    ["{#stems}{defect}{/stems}", "outside_loop", "{defect}", "{#defects}"],
    ["{stems}", "loop_as_value", "{stems}", "{#stems}"],
    [
      "{#if species = English oak}{/if}",
      "unknown_choice",
      "{#if species = English oak}",
      "{#if species = oak}",
    ],
    ["{#if depth > deep}{/if}", "invalid_comparison", "{#if depth > deep}", "{#if depth}"],
    ["{photo:90cm}", "invalid_size", "{photo:90cm}", "{photo:8cm}"],
    ["{tag:4cm}", "invalid_size", "{tag:4cm}", "{tag}"],
    ["{{species}}", "unmatched_brace", "{{species}}", "{species}"],
    ["Tag: {tag and more", "unmatched_brace", "{tag", "{tag}"],
    ["{#stems}{girth}", "unclosed_block", "{#stems}", "{/stems}"],
    ["{#stems}{#if girth}{/stems}", "unclosed_block", "{#if girth}", "{/if}"],
    ["{/stems}", "unopened_block", "{/stems}", undefined],
  ])("%s gives %s", async (text, code, placeholder, suggestion) => {
    const issues = await listIssues(await buildWordFile(buildParagraphs(text)));

    expect(issues).toEqual([{ code, placeholder, location: "body", suggestion }]);
  });

  test.each([
    ["outside its table", buildTable(["{#stems}", "{girth}"]) + buildParagraphs("{/stems}")],
    ["in the column where it starts", buildTable(["{#stems}", "{girth}"], ["{/stems}", ""])],
  ])("finds a loop that ends %s", async (_position, body) => {
    expect(await listIssues(await buildWordFile(body))).toEqual([
      { code: "misplaced_block_end", placeholder: "{#stems}", location: "table", suggestion: "{/stems}" },
    ]);
  });

  test("finds the issues of every part at once, and each once", async () => {
    const template = await buildWordFile(buildParagraphs("{aaa}", "{aaa}") + buildTable(["{bbb}"]), {
      header: buildParagraphs("{#stems}"),
      footer: buildParagraphs("{ccc}"),
      footnotes: buildParagraphs("{tag}"),
    });

    const issues = await listIssues(template);

    expect(issues.map(({ placeholder, location }) => [placeholder, location])).toEqual([
      ["{#stems}", "header"],
      ["{tag}", "footnote"],
      ["{aaa}", "body"],
      ["{bbb}", "table"],
      ["{ccc}", "footer"],
    ]);
  });

  test("points an answer in a summary to the loop over responses", async () => {
    const issues = await listIssues(await buildWordFile(buildParagraphs("{species}")), "summary");

    expect(issues).toMatchObject([{ code: "outside_loop", suggestion: "{#@responses}" }]);
  });
});
