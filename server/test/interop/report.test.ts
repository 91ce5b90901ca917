import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { expect } from "vitest";
import {
  COMPLETE_SUBMISSION,
  createEdgeCaseSurvey,
  EDGE_CASE_SCALAR_ANSWERS,
} from "../support/edge-case-survey.ts";
import { test } from "../support/fixtures.ts";
import { convertWithLibreOffice } from "../support/libre-office.ts";
import { downloadReport, runReportExport, uploadTemplate } from "../support/reports.ts";

/** Each paragraph and each table cell is a line. */
async function readTextInLibreOffice(content: Buffer): Promise<string> {
  const directory = await convertWithLibreOffice(content, "report.docx", "txt:Text (encoded):UTF8");
  return readFile(join(directory, "report.txt"), "utf8");
}

function expectEdgeCaseAnswers(text: string): void {
  const {
    remarks,
    depth,
    species: _species,
    checked_at: _checkedAt,
    ...plainAnswers
  } = EDGE_CASE_SCALAR_ANSWERS;
  const expectedTextsByLabel = {
    ...plainAnswers,
    // A document has one kind of line break.
    Remarks: remarks.replace("\r\n", "\n"),
    'Depth <m> & "sign"': depth,
    Species: "Ash & elm",
    hazards: "Overhead wires, Busy road",
    checked_at: "2026-03-01 23:45 UTC+5:30",
    location: "51.507218, -0.127586 (±4.5 m)",
    girth: 1.25,
    1: "تجويف 🍄",
    2: "-split",
  };
  for (const [label, answer] of Object.entries(expectedTextsByLabel)) {
    expect(text).toContain(`\n${label}\n${answer}\n`);
  }
}

test("LibreOffice shows every answer of a report", async ({ admin }) => {
  await createEdgeCaseSurvey(admin);

  const text = await readTextInLibreOffice(await downloadReport(admin, COMPLETE_SUBMISSION.id));

  expectEdgeCaseAnswers(text);
});

test("a template that LibreOffice has saved gives every answer", async ({ admin }) => {
  const surveyId = await createEdgeCaseSurvey(admin);
  const starterPath = `/surveys/${surveyId}/report-templates/starter_response/file`;
  const { body: starter } = await admin.get(starterPath).responseType("blob").expect(200);
  // LibreOffice does not overwrite its input, and it tells a format by the content.
  const directory = await convertWithLibreOffice(starter, "starter.doc", "docx:MS Word 2007 XML");
  const savedTemplate = await readFile(join(directory, "starter.docx"));

  const { body: template } = await uploadTemplate(admin, surveyId, savedTemplate).expect(201);

  const report = await downloadReport(admin, COMPLETE_SUBMISSION.id, { templateId: template.id });
  expectEdgeCaseAnswers(await readTextInLibreOffice(report));
});

test("LibreOffice shows a summary's counts", async ({ admin, runJobs }) => {
  const surveyId = await createEdgeCaseSurvey(admin);
  const { content } = await runReportExport(admin, runJobs, surveyId, { templateId: "starter_summary" });

  const text = await readTextInLibreOffice(content);

  expect(text).toContain("\nResponses\n2\n");
  expect(text).toContain("\nAsh & elm\n1\n50%\n");
});
