import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { createTemporaryDirectory } from "./temporary-directory.ts";

/** Opens `content` as `fileName` and saves it with `filter`. Returns the directory that holds the result. */
export async function convertWithLibreOffice(
  content: Buffer,
  fileName: string,
  filter: string,
): Promise<string> {
  const directory = await createTemporaryDirectory();
  await writeFile(join(directory, fileName), content);
  const profileOption = `-env:UserInstallation=${pathToFileURL(join(directory, "profile")).href}`;
  const options = [profileOption, "--headless", "--convert-to", filter, fileName];
  await promisify(execFile)("soffice", options, { cwd: directory });
  return directory;
}
