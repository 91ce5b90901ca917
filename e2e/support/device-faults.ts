import type { Page } from "@playwright/test";

/** Matches the read of one survey, which starts a form and quick capture. */
export const SURVEY_QUERY_PATTERN = /from "surveys" .*"surveys"."id" = \?/;

/** Makes the preview's SQLite statements that match `sqlPattern` fail, or never finish, until the page reloads. */
export function setQueryFault(page: Page, sqlPattern: RegExp, fault: "failure" | "no_reply") {
  return page.evaluate(
    ([sqlPattern, fault]) => {
      const connection = globalThis.previewConnection;
      const executeStatement = connection.executeStatement.bind(connection);
      connection.executeStatement = (sql, parameters) => {
        if (!sqlPattern.test(sql)) return executeStatement(sql, parameters);
        if (fault === "no_reply") return new Promise(() => undefined);
        return Promise.reject(new Error("SQLITE_IOERR: disk I/O error"));
      };
    },
    [sqlPattern, fault] as const,
  );
}
