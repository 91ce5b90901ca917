import { basename } from "node:path";
import type { SurveyDefinition } from "@cairnfield/form-engine";
import { ProblemError } from "../http/problem.ts";
import { convertXlsformWithinLimit } from "../modules/xlsforms/limited-conversion.ts";
import type { XlsformIssue } from "../modules/xlsforms/schemas.ts";
import { InputFileError, readInputFiles } from "./input-files.ts";

const USAGE = "Usage: npm run --silent convert-xlsform -- FILE [CSV...]";

interface CommandOutput {
  definition: SurveyDefinition | null;
  issues: XlsformIssue[];
}

function reportRefusal(fileName: string, message: string): CommandOutput {
  console.error(`${fileName}: ${message}`);
  return { definition: null, issues: [{ severity: "error", sheet: fileName, row: 1, message }] };
}

async function convertFiles(workbookPath: string, csvPaths: string[]): Promise<CommandOutput> {
  try {
    const files = await readInputFiles([workbookPath, ...csvPaths]);
    const { definition, issues } = await convertXlsformWithinLimit(files);
    return { definition, issues };
  } catch (error) {
    if (error instanceof InputFileError) return reportRefusal(error.fileName, error.message);
    if (error instanceof ProblemError) return reportRefusal(basename(workbookPath), error.message);
    throw error;
  }
}

// A reader such as `head` closes the pipe before the output ends.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") throw error;
});

// Not runCommand(): it loads the database's packages, and its process.exit() cuts off output to a pipe.
const [workbookPath, ...csvPaths] = process.argv.slice(2);
if (workbookPath === undefined) {
  console.error(USAGE);
  process.exitCode = 1;
} else {
  const output = await convertFiles(workbookPath, csvPaths);
  console.log(JSON.stringify(output, null, 2));
  process.exitCode = output.issues.some(({ severity }) => severity === "error") ? 1 : 0;
}
