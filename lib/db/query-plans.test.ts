import { createMemoryConnection } from "@/test/libsql-connection";
import { createDatabase } from "./database";
import { migrateDatabase } from "./migrate";
import { createRepositories, type Repositories } from "./repositories/create-repositories";
import type { ResponseFilter } from "./repositories/response-repository";

type RepositoryCall = (repositories: Repositories) => Promise<unknown>;

const ACCOUNT_ID = "account-1";
const TILE_RANGES = [15, 16].map((z) => ({ z, minX: 1, maxX: 4, minY: 1, maxY: 4 }));
const QUEUE_SCOPE = { accountId: ACCOUNT_ID, excludedResponseIds: [] };

/** The steps that read `tableName` in the plans of the statements that `callRepository` issues. */
async function explainReads(tableName: string, callRepository: RepositoryCall) {
  const connection = createMemoryConnection();
  const database = await createDatabase(connection);
  await migrateDatabase(database);
  const executeStatement = jest.spyOn(connection, "executeStatement");

  await callRepository(createRepositories(database));

  const readPattern = new RegExp(`^(SCAN|SEARCH) ${tableName}\\b`);
  return Promise.all(
    [...executeStatement.mock.calls].map(async ([sql, parameters]) => {
      const steps = await connection.executeStatement(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      return steps.map((step) => step.at(-1)).filter((detail) => readPattern.test(detail));
    }),
  );
}

/** The reads of the last statement. */
async function explainResponseReads(callRepository: RepositoryCall) {
  return (await explainReads("responses", callRepository)).at(-1);
}

test.each<[string, RepositoryCall]>([
  ["by status", ({ responseRepository }) => responseRepository.countResponsesByStatus(ACCOUNT_ID)],
  [
    "sent today",
    ({ responseRepository }) => responseRepository.countResponsesSentSince(ACCOUNT_ID, new Date()),
  ],
  ["that are unsent", ({ accountRepository }) => accountRepository.listUnsentWork()],
  [
    "that are scheduled",
    ({ responseQueueRepository }) => responseQueueRepository.hasScheduledResponses(QUEUE_SCOPE),
  ],
])("counting responses %s reads an index and no answers", async (_description, callRepository) => {
  const reads = await explainResponseReads(callRepository);

  expect(reads).toEqual([expect.stringContaining("SEARCH responses USING COVERING INDEX")]);
});

test.each<[Partial<ResponseFilter>, string]>([
  [{ statuses: ["sent"] }, "responses_by_status (account_id=? AND status=?"],
  [{ statuses: ["outbox", "sending"] }, "responses_by_status (account_id=? AND status=?"],
  [{ surveyId: "survey-1" }, "responses_by_survey (account_id=? AND survey_id=?"],
  [
    { surveyId: "survey-1", statuses: ["sent"] },
    "responses_by_survey_and_status (account_id=? AND survey_id=? AND status=?",
  ],
  [
    { surveyId: "survey-1", statuses: ["outbox", "sending"] },
    "responses_by_survey_and_status (account_id=? AND survey_id=? AND status=?",
  ],
])("the list %j reads no response outside its filter", async (filter, expectedSearch) => {
  const reads = await explainResponseReads(({ responseRepository }) =>
    responseRepository.listSummaries({ ...filter, accountId: ACCOUNT_ID }, 50),
  );

  expect(reads).toEqual([expect.stringContaining(expectedSearch)]);
});

test("claiming a response reads the queue in index order", async () => {
  const reads = await explainResponseReads(({ responseQueueRepository }) =>
    responseQueueRepository.claimNextResponse(QUEUE_SCOPE, new Date()),
  );

  expect(reads).toContainEqual(
    expect.stringContaining("COVERING INDEX responses_by_queue_order (account_id=? AND status=?)"),
  );
});

test("listing response locations reads an index and no answers", async () => {
  const reads = await explainResponseReads(({ responseLocationRepository }) =>
    responseLocationRepository.listLocations({ accountId: ACCOUNT_ID, surveyId: "survey-1" }),
  );

  expect(reads).toEqual([expect.stringContaining("COVERING INDEX responses_by_location")]);
});

test.each<[string, RepositoryCall]>([
  ["listing a viewport", ({ tileRepository }) => tileRepository.listStoredTiles(1, TILE_RANGES)],
  ["recording a viewport's use", ({ tileRepository }) => tileRepository.markTilesUsed(1, TILE_RANGES, "")],
  ["counting an area", ({ offlineAreaRepository }) => offlineAreaRepository.recountArea("area-1")],
  ["deleting an area", ({ offlineAreaRepository }) => offlineAreaRepository.deleteArea("area-1")],
])("%s reads no tile outside its columns", async (_description, callRepository) => {
  const reads = (await explainReads("tiles", callRepository)).flat();

  expect(reads).not.toEqual([]);
  expect(reads.filter((read) => !/z=\? AND x[>=]\?|rowid=\?/.test(read))).toEqual([]);
});
