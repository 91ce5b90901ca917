// A connection exception, insufficient resources, a shutdown or start-up, and a write to a standby.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08...|53...|57P0[123]|25006)$/;
const CONNECTION_SYSCALLS = new Set<unknown>(["connect", "getaddrinfo"]);
const SOCKET_ERROR_CODES = new Set([
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "EPIPE",
  "ETIMEDOUT",
]);
// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGES = new Set([
  "Client has encountered a connection error and is not queryable",
  "Connection terminated due to connection timeout",
  "Connection terminated unexpectedly",
  "Query read timeout",
  "timeout exceeded when trying to connect",
  "timeout expired",
]);

/** Whether `error`, or one of its causes, means that PostgreSQL cannot serve any query at present. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = "code" in error ? String(error.code) : "";
  // The media store and outbound requests fail with the same socket errors.
  if (code === "storage_unavailable" || "isAxiosError" in error) return false;
  return (
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    SOCKET_ERROR_CODES.has(code) ||
    ("syscall" in error && CONNECTION_SYSCALLS.has(error.syscall)) ||
    CONNECTION_ERROR_MESSAGES.has(error.message) ||
    isDatabaseOutage(error.cause)
  );
}
