// To search further: MALFORMED_SEED=2 MALFORMED_ROUND_COUNT=20 npx vitest run malformed-requests

import { expect } from "vitest";
import { PUBLIC_URL, test as baseTest } from "./support/fixtures.ts";
import { encodeRequest, type EncodedRequest } from "./support/malformed/encoding.ts";
import {
  listInputFields,
  listNullCharacterMutations,
  mutateEncoding,
  mutateField,
} from "./support/malformed/mutations.ts";
import { OPERATIONS, type Operation } from "./support/malformed/operations.ts";
import { createRandomPicker, pickFirstItem } from "./support/malformed/random.ts";
import { createRecords } from "./support/malformed/records.ts";
import { generateValidInput } from "./support/malformed/valid-input.ts";

const SEED = process.env.MALFORMED_SEED ?? "1";
/** A round mutates each field once, and the encoding once. */
const ROUND_COUNT = Number(process.env.MALFORMED_ROUND_COUNT ?? 1);
const TIMEOUT_MS = ROUND_COUNT * 60_000;
const MIN_SUCCESS_FRACTION = 0.1;
/** Documented, but never a correct reply to bad input. */
const FAULT_STATUSES = [500, 503];

/** These look up a single-use code or a failed export, and find none. Every other valid request succeeds. */
const EXPECTED_REFUSAL_STATUSES: Record<string, number> = {
  handleSingleSignOnCallback: 400,
  exchangeSingleSignOnCode: 401,
  createWebsiteSessionFromSingleSignOn: 401,
  retryExport: 409,
};

const CASES = OPERATIONS.flatMap((operation) =>
  operation.callers.map((caller) => ({ ...operation, caller })),
);

type Case = (typeof CASES)[number];

interface Outcome {
  description: string;
  status: number;
  /** Undefined unless the reply is problem JSON. */
  code: string | undefined;
  /** The problem's detail, or for a 5xx its cause in the server's log. */
  detail: string | undefined;
}

/** Across the file's tests. */
const mutationStatuses: number[] = [];

function isSuccess(status: number): boolean {
  return status < 400;
}

function isDocumented({ responses }: Operation, { status, code }: Outcome): boolean {
  const response = responses[status];
  if (!response || FAULT_STATUSES.includes(status)) return false;
  if (code) return response.description.split(", ").includes(code);
  return isSuccess(status) || "text/html" in (response.content ?? {});
}

/** `sendRequests` sends an operation's valid request, then its mutations. */
const test = baseTest.extend<{ sendRequests: (testCase: Case) => Promise<Outcome[]> }>({
  sendRequests: ({ admin, anonymous, runJobs, pool, logLines }, provide) =>
    provide(async (testCase) => {
      const pickItem = createRandomPicker(`${SEED}:${testCase.operationId}:${testCase.caller}`);
      const authorization = testCase.caller === "admin" ? { authorization: `Bearer ${admin.token}` } : {};
      const outcomes: Outcome[] = [];
      let records = createRecords(admin, anonymous, runJobs);

      async function sendRequest(description: string, { path, query, headers, body }: EncodedRequest) {
        const reply = await fetch(`${admin.baseUrl}${path}?${query}`, {
          method: testCase.method,
          headers: { ...headers, ...authorization, origin: PUBLIC_URL },
          body,
          redirect: "manual",
        });
        const text = await reply.text();
        const isProblem = reply.headers.get("content-type")?.startsWith("application/problem+json");
        const { code, detail } = isProblem ? JSON.parse(text) : {};
        const errorLogLine = logLines.splice(0).find((line) => line.includes("request failed"));
        outcomes.push({ description, status: reply.status, code, detail: errorLogLine ?? detail });
        // What the request created, used or deleted could make every later one fail before its queries.
        if (reply.status === 429) await pool.query("delete from rate_limits; delete from export_jobs");
        if (reply.status > 200 && reply.status < 300) records = createRecords(admin, anonymous, runJobs);
      }

      const validInput = await generateValidInput(testCase, records, pickFirstItem);
      await sendRequest("valid", await encodeRequest(testCase, validInput));
      for (const { description, request } of await listNullCharacterMutations(testCase, validInput)) {
        await sendRequest(description, request);
      }
      const fieldCount = listInputFields(validInput).length;
      for (let index = 0; fieldCount > 0 && index < ROUND_COUNT * (fieldCount + 1); index++) {
        const input = await generateValidInput(testCase, records, pickItem);
        const { description, request } =
          index < ROUND_COUNT
            ? await mutateEncoding(testCase, input, pickItem)
            : await mutateField(testCase, input, index, pickItem);
        await sendRequest(description, request);
      }
      return outcomes;
    }),
});

test.for(CASES)(
  "$operationId gives only documented replies, and no 500, to $caller",
  { timeout: TIMEOUT_MS },
  async (testCase, { sendRequests }) => {
    const [validOutcome, ...outcomes] = await sendRequests(testCase);
    mutationStatuses.push(...outcomes.map(({ status }) => status));

    // A failure here means that VALUE_FACTORIES lacks a value that the operation needs.
    const refusalStatus = isSuccess(validOutcome.status) ? undefined : validOutcome.status;
    expect.soft(refusalStatus, validOutcome.detail).toBe(EXPECTED_REFUSAL_STATUSES[testCase.operationId]);
    expect([validOutcome, ...outcomes].filter((outcome) => !isDocumented(testCase, outcome))).toEqual([]);
  },
);

test("mutations get past validation often enough to exercise the queries", async ({ annotate }) => {
  const successCount = mutationStatuses.filter(isSuccess).length;

  await annotate(`${successCount} of ${mutationStatuses.length} mutated requests succeeded`);
  expect(successCount / mutationStatuses.length).toBeGreaterThan(MIN_SUCCESS_FRACTION);
});
