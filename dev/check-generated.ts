import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";

// A journal changes whenever its schema needs a new migration.
const GENERATED_PATHS = [
  "server/openapi.json",
  "packages/api-types/index.d.ts",
  "lib/db/migrations/meta/_journal.json",
  "server/migrations/meta/_journal.json",
];

const contentsBefore = GENERATED_PATHS.map((path) => readFileSync(path, "utf8"));
execSync("npm run generate:api && npm run generate:migrations");
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, "utf8") !== contentsBefore[index],
);

if (stalePaths.length > 0) {
  console.error(
    `These generated files were stale and have been rewritten; commit them: ${stalePaths.join(", ")}`,
  );
  process.exit(1);
}
console.log("Generated files are current.");
