import { existsSync } from "node:fs";
import { join } from "node:path";
import { CommandError } from "../../cli/command.ts";
import { runWithConnection } from "../../db/database.ts";
import { attachmentFiles } from "../../db/schema/attachments.ts";
import { STAGING_DIRECTORY_NAME } from "../../storage/directory-storage.ts";

const SAMPLE_FILE_COUNT = 100;

/**
 * Refuses a directory that no server has used while the database lists files, such as the mount point of an
 * unmounted volume: mounting the volume would hide every file stored there meanwhile.
 */
export async function assertMediaDirectoryPresent(
  databaseUrl: string,
  mediaDirectory: string,
): Promise<void> {
  const stagingDirectory = join(mediaDirectory, STAGING_DIRECTORY_NAME);
  if (existsSync(stagingDirectory)) return;

  // A restored backup may lack the staging directory, but has the files.
  const files = await runWithConnection(databaseUrl, (database) =>
    database.select({ key: attachmentFiles.storageKey }).from(attachmentFiles).limit(SAMPLE_FILE_COUNT),
  );
  if (files.length === 0 || files.some(({ key }) => existsSync(join(mediaDirectory, key)))) return;
  throw new CommandError(
    `MEDIA_DIRECTORY ${mediaDirectory} lacks the files that the database lists. Mount its volume or restore ` +
      `them. To start without them, create the directory ${stagingDirectory}.`,
  );
}
