import { createMemoryConnection } from "@/test/fake-device";
import { createDatabase } from "./database";
import { migrateDatabase } from "./migrate";
import { createRepositories, type Repositories } from "./repositories/create-repositories";
import type { ResponseFilter } from "./repositories/response-repository";

type RepositoryCall = (repositories: Repositories) => Promise<unknown>;

const ACCOUNT_ID = "account-1";
const QUEUE_SCOPE = { accountId: ACCOUNT_ID, excludedResponseIds: [] };

/** The steps that read `responses` in the plan of the last statement that `callRepository` issues. */
async function explainResponseReads(callRepository: RepositoryCall) {
  const connection = createMemoryConnection();
  const database = await createDatabase(connection);
  await migrateDatabase(database);
  const executeStatement = jest.spyOn(connection, "executeStatement");

  await callRepository(createRepositories(database));

  const [sql, parameters] = executeStatement.mock.lastCall;
  const steps = await connection.executeStatement(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  return steps.map((step) => step.at(-1)).filter((detail) => /^(SCAN|SEARCH) responses\b/.test(detail));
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
