import { sql } from "drizzle-orm";
import { describe, expect } from "vitest";
import { batchCalls } from "../src/db/batching.ts";
import type { Database } from "../src/db/database.ts";
import { SubmissionService } from "../src/modules/responses/submission-service.ts";
import { createServices } from "../src/services.ts";
import { buildSharing, buildSubmission } from "./support/factories.ts";
import { test } from "./support/fixtures.ts";
import { createPublishedSurvey } from "./support/requests.ts";

describe("batchCalls", () => {
  test("passes simultaneous calls to one batch", async () => {
    const getBatchSize = batchCalls(async (inputs) => inputs.map(() => inputs.length));

    expect(await Promise.all(["a", "b", "a"].map(getBatchSize))).toEqual([3, 3, 3]);
  });

  test("fails only the call whose input PostgreSQL refuses", async ({ database }) => {
    const parseInteger = batchCalls(async (texts) => {
      const { rows } = await database.execute(
        sql`select unnest(${sql.param(texts)}::text[])::integer as value`,
      );
      return rows.map(({ value }) => value);
    });

    const results = await Promise.allSettled(["1", "one", "2"].map(parseInteger));

    expect(results).toMatchObject([{ value: 1 }, { status: "rejected" }, { value: 2 }]);
  });
});

describe("requests that share a batch", () => {
  test("are each authenticated as their own user", async ({ dependencies, admin, member }) => {
    const { authService } = createServices(dependencies);

    const users = await Promise.all(
      [member.token, "unknown", admin.token].map((token) => authService.findTokenUser(token)),
    );

    expect(users).toEqual([member.user, undefined, admin.user]);
  });

  test("are each authorized as their own user", async ({ dependencies, admin, member, otherOrgAdmin }) => {
    const { submissionService } = createServices(dependencies);
    const surveyId = await createPublishedSurvey(admin, { sharing: buildSharing() });

    const results = await Promise.allSettled(
      [otherOrgAdmin, admin, member].map(({ user }) =>
        submissionService.submitResponse({ user, surveyId, submission: buildSubmission() }),
      ),
    );

    expect(results).toMatchObject([
      { reason: { code: "not_found" } },
      { value: { isReplay: false } },
      { reason: { code: "survey_not_shared" } },
    ]);
  });

  test("store the same response once", async ({ dependencies, admin }) => {
    const { submissionService } = createServices(dependencies);
    const request = {
      user: admin.user,
      surveyId: await createPublishedSurvey(admin),
      submission: buildSubmission(),
    };

    const results = await Promise.all(
      [request, request].map((copy) => submissionService.submitResponse(copy)),
    );

    expect(results.map(({ isReplay }) => isReplay)).toEqual([false, true]);
  });

  test("do not acknowledge another revision with the same id", async ({ dependencies, admin }) => {
    const { submissionService } = createServices(dependencies);
    const surveyId = await createPublishedSurvey(admin);
    const first = buildSubmission();

    const results = await Promise.allSettled(
      [first, buildSubmission({ id: first.id })].map((submission) =>
        submissionService.submitResponse({ user: admin.user, surveyId, submission }),
      ),
    );

    expect(results).toMatchObject([
      { value: { isReplay: false } },
      { reason: { code: "revision_conflict" } },
    ]);
  });
});

/** Gives each of `surveyCount` new surveys a webhook. */
async function insertSurveysWithWebhooks(
  database: Database,
  orgId: string,
  surveyCount: number,
): Promise<void> {
  await database.execute(sql`
    with new_surveys as (
      insert into surveys (id, org_id, title, default_lang, languages)
      select gen_random_uuid(), ${orgId}, 'Other', 'en', '{en}' from generate_series(1, ${surveyCount})
      returning id)
    insert into webhooks (id, survey_id, url, secret, events, created_at)
    select gen_random_uuid(), id, 'https://hooks.example.org', 'secret', '{add}', now() from new_surveys`);
  await database.execute(sql`analyze webhooks`);
}

async function countWebhookTableScans(transaction: Database): Promise<unknown> {
  const { rows } = await transaction.execute(
    sql`select seq_scan from pg_stat_xact_user_tables where relname = 'webhooks'`,
  );
  return rows[0].seq_scan;
}

test("a submission does not scan the other surveys' webhooks", async ({ database, clock, admin }) => {
  const surveyId = await createPublishedSurvey(admin);
  await insertSurveysWithWebhooks(database, admin.user.orgId, 2_000);

  await database.transaction(async (transaction) => {
    const earlierScanCount = await countWebhookTableScans(transaction);

    const request = { user: admin.user, surveyId, submission: buildSubmission() };
    await new SubmissionService(transaction, clock).submitResponse(request);

    expect(await countWebhookTableScans(transaction)).toBe(earlierScanCount);
  });
});
