import { parseArgs } from "node:util";
import promptForPassword from "@inquirer/password";
import { z } from "zod";
import { parseDatabaseUrl, parseSettings } from "../config.ts";
import { runWithConnection } from "../db/database.ts";
import { assertMigrationsApplied } from "../db/migrator.ts";
import { ProblemError } from "../http/problem.ts";
import { nameSchema } from "../http/schemas.ts";
import { describeError } from "../logger.ts";
import { OrganizationService } from "../modules/organizations/service.ts";
import { newUserSchema } from "../modules/users/schemas.ts";
import { CommandError, runCommand } from "./command.ts";

const USAGE = "npm run create-organization -- --name NAME --email EMAIL [--display-name NAME]";

const optionsSchema = z.object({
  name: nameSchema,
  email: newUserSchema.shape.email,
  "display-name": nameSchema.default("Administrator"),
});
const passwordSettingSchema = z.object({ ADMIN_PASSWORD: newUserSchema.shape.password });

function readOptions(): Record<string, string | undefined> {
  try {
    return parseArgs({
      options: { name: { type: "string" }, email: { type: "string" }, "display-name": { type: "string" } },
    }).values;
  } catch (error) {
    throw new CommandError(`${describeError(error).message}. Usage: ${USAGE}`);
  }
}

async function readPassword(): Promise<string> {
  if (process.env.ADMIN_PASSWORD || !process.stdin.isTTY) {
    return parseSettings(passwordSettingSchema, process.env).ADMIN_PASSWORD;
  }
  try {
    const password = await promptForPassword({
      message: "Admin password:",
      validate: (input) => newUserSchema.shape.password.safeParse(input).error?.issues[0]?.message ?? true,
    });
    await promptForPassword({
      message: "Repeat the password:",
      validate: (input) => input === password || "The passwords differ.",
    });
    return password;
  } catch (error) {
    throw new CommandError(`No password was entered (${describeError(error).message}).`);
  }
}

await runCommand(async () => {
  const databaseUrl = parseDatabaseUrl(process.env);
  const { name, email, "display-name": displayName } = parseSettings(optionsSchema, readOptions());
  await assertMigrationsApplied(databaseUrl);
  const password = await readPassword();

  try {
    const admin = await runWithConnection(databaseUrl, (database) =>
      new OrganizationService(database).createOrganization(name, { email, displayName, password }),
    );
    console.log(`Created organization "${admin.orgName}" (${admin.orgId}) with admin ${admin.email}.`);
  } catch (error) {
    throw error instanceof ProblemError ? new CommandError(`${error.code}: ${error.message}`) : error;
  }
});
