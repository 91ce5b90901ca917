import { hash } from "node:crypto";
import LibsqlDatabase from "libsql";
import type { FileStore } from "@/lib/device/file-store";
import type { SecureStore } from "@/lib/device/secure-store";
import type { SqliteConnection } from "@/lib/device/sqlite-connection";
import type { FaultKind } from "../runtime/fault-injector";
import type { Runtime } from "../runtime/runtime";
import type { AppProcess } from "./app-process";
import { createLibsqlConnection } from "@/test/libsql-connection";

const MAX_LATENCY_MS = 100;
const LOGGED_STATEMENT_LENGTH = 50;
const FAULT_KINDS_BY_STATEMENT: Record<string, FaultKind> = {
  commit: "failedCommit",
  rollback: "failedRollback",
};

export class InjectedStorageError extends Error {}

/** What outlives an app process: SQLite, the files and the secure store. A file's URI is its name. */
export class FaultyStorage {
  readonly database = new LibsqlDatabase(":memory:");
  readonly storedFiles = new Map<string, Buffer>();
  readonly temporaryFiles = new Map<string, Buffer>();
  private readonly secureItems = new Map<string, string>();

  constructor(private readonly runtime: Runtime) {}

  discardOpenTransaction(): void {
    if (this.database.inTransaction) this.database.exec("rollback");
  }

  createConnection(appProcess: AppProcess): SqliteConnection {
    const { faults, random } = this.runtime;
    const connection = createLibsqlConnection(this.database);
    return {
      executeStatement: async (sql, parameters) => {
        const description = sql.slice(0, LOGGED_STATEMENT_LENGTH);
        const restartKind = sql === "commit" ? "restartAtCommit" : "restartAtStatement";
        await appProcess.waitForDuration(random.drawLogUniform(MAX_LATENCY_MS));
        return appProcess.runOperation(restartKind, description, () => {
          const faultKind = FAULT_KINDS_BY_STATEMENT[sql] ?? "failedStatement";
          if (!faults.drawFault(faultKind, description)) return connection.executeStatement(sql, parameters);
          // After SQLITE_FULL or SQLITE_IOERR, SQLite may or may not roll the transaction back by itself.
          if (random.drawBoolean()) this.discardOpenTransaction();
          throw new InjectedStorageError(faultKind);
        });
      },
    };
  }

  createFileStore(appProcess: AppProcess): FileStore {
    return {
      importFile: (sourceUri, fileName) =>
        this.runWrite(appProcess, "failedFileImport", () => {
          const content = this.temporaryFiles.get(sourceUri);
          if (!content) throw new Error(`sourceUri ${sourceUri} does not exist`);
          this.temporaryFiles.delete(sourceUri);
          this.storedFiles.set(fileName, content);
          return { sizeBytes: content.length, sha256: hash("sha256", content) };
        }),
      findFileUri: (fileName) => (this.storedFiles.has(fileName) ? fileName : undefined),
      listFileNames: () => [...this.storedFiles.keys()],
      deleteFile: (fileName) =>
        this.runWrite(appProcess, "failedFileDelete", () => void this.storedFiles.delete(fileName)),
    };
  }

  createSecureStore(appProcess: AppProcess): SecureStore {
    return {
      getItem: async (key) => this.secureItems.get(key) ?? null,
      setItem: (key, value) =>
        this.runWrite(appProcess, "failedSecureStoreWrite", () => void this.secureItems.set(key, value)),
      deleteItem: (key) =>
        this.runWrite(appProcess, "failedSecureStoreWrite", () => void this.secureItems.delete(key)),
    };
  }

  private async runWrite<Result>(
    appProcess: AppProcess,
    faultKind: FaultKind,
    applyWrite: () => Result,
  ): Promise<Result> {
    const { faults, random } = this.runtime;
    await appProcess.waitForDuration(random.drawLogUniform(MAX_LATENCY_MS));
    return appProcess.runOperation("restartAtFileOperation", faultKind.replace("failed", ""), () => {
      if (faults.drawFault(faultKind)) throw new InjectedStorageError(faultKind);
      return applyWrite();
    });
  }
}
