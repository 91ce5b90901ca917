import { sql } from "drizzle-orm";
import { z } from "zod";
import { CommandError } from "../cli/command.ts";
import type { Database } from "./database.ts";

const MIN_POSTGRES_VERSION = 15;
const REQUIRED_ENCODING = "UTF8";

const databasePropertiesSchema = z.object({ majorVersion: z.int(), encoding: z.string() });

type DatabaseProperties = z.output<typeof databasePropertiesSchema>;

export async function getDatabaseProperties(database: Database): Promise<DatabaseProperties> {
  const { rows } = await database.execute(sql`
    select current_setting('server_version_num')::integer / 10000 as "majorVersion",
      current_setting('server_encoding') as encoding`);
  return databasePropertiesSchema.parse(rows[0]);
}

export function assertDatabaseSupported({ majorVersion, encoding }: DatabaseProperties): void {
  if (majorVersion < MIN_POSTGRES_VERSION) {
    throw new CommandError(
      `The database at DATABASE_URL runs on PostgreSQL ${majorVersion}; expected ${MIN_POSTGRES_VERSION} or later.`,
    );
  }
  if (encoding !== REQUIRED_ENCODING) {
    throw new CommandError(
      `The database at DATABASE_URL is encoded in ${encoding}; expected ${REQUIRED_ENCODING}. ` +
        `Create one with \`createdb --template template0 --encoding ${REQUIRED_ENCODING}\`.`,
    );
  }
}
