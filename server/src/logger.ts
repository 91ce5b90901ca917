import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from "pino";
import { createOutageLogThrottle } from "./outage-log-throttle.ts";

const DATA_EXCEPTION_SQLSTATE_CLASS = "22";

interface ErrorDescription {
  message: string;
  code?: unknown;
  stack?: string;
  cause?: ErrorDescription;
}

function getRedactedMessage(error: Error): string {
  // Drizzle appends the query's parameters, and PostgreSQL's data exceptions quote the value.
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  if (error instanceof DatabaseError && error.code?.startsWith(DATA_EXCEPTION_SQLSTATE_CLASS)) {
    return "PostgreSQL data exception";
  }
  return error.message;
}

/** Copies only the fields of an error that cannot hold a token, a password or an answer. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { message: `Thrown value of type ${typeof error}` };
  const message = getRedactedMessage(error);
  return {
    message,
    code: "code" in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, () => message),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Log an error as `logger.error({ error }, "message")`, which passes it through `describeError`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const hooks = { logMethod: createOutageLogThrottle() };
  return pino({ level, errorKey: "error", serializers: { error: describeError }, hooks }, destination);
}
