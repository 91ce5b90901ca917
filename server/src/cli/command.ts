import { describeError } from "../logger.ts";

/** A failure that the operator can correct; its message is one line that says how. */
export class CommandError extends Error {}

/** Runs an entry point. On failure, prints the cause and exits with status 1. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : describeError(error));
    process.exit(1);
  }
}
