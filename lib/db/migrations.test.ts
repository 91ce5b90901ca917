import { sql } from "drizzle-orm";
import { EMPTY_SURVEY_MAP } from "@/lib/api/web-maps";
import { createMemoryConnection } from "@/test/libsql-connection";
import { createDatabase } from "./database";
import { migrateDatabase } from "./migrate";
import migrationBundle from "./migrations/migrations";
import { ResponseQueueRepository } from "./repositories/response-queue-repository";
import { ResponseRepository } from "./repositories/response-repository";
import { SurveyRepository } from "./repositories/survey-repository";

const FORMAT_1_ROWS = [
  `insert into accounts values ('account', 'cloud', 'https://cloud.example', 'user', 'a@b.example', 'A', 'member', 'org', 'Org')`,
  `insert into surveys values ('account', 'survey', 'Site visit', 'org', 1, 1, null)`,
  `insert into survey_versions values ('account', 'survey', 1, '2027-01-04T09:00:00.000Z', '{}')`,
  `insert into responses (id, account_id, survey_id, survey_version, status, page_name, created_at, updated_at, draft_answers, submission)
    values ('draft', 'account', 'survey', 1, 'draft', 'remarks', '2027-01-05T09:00:00.000Z', '2027-01-05T09:00:00.000Z', '{"site_name":"Mill pond"}', null),
      ('sent', 'account', 'survey', 1, 'sent', null, '2027-01-04T10:00:00.000Z', '2027-01-04T10:00:00.000Z', '{}', '{"id":"sent"}'),
      ('queued', 'account', 'survey', 1, 'outbox', null, '2027-01-05T10:00:00.000Z', '2027-01-05T10:00:00.000Z', '{"site_name":"Weir"}',
        '{"id":"queued","answers":{"site_name":"Weir"},"attachments":[]}')`,
];

const FORMAT_3_ROWS = [
  FORMAT_1_ROWS[0],
  `insert into surveys values ('account', 'survey', 'Site visit', 'org', 1, 1, 'es', 1, 0, null)`,
  FORMAT_1_ROWS[2],
  `insert into responses (id, account_id, survey_id, survey_version, status, created_at, updated_at, draft_answers, submission)
    values ('located', 'account', 'survey', 1, 'sent', '', '', '{}', '{"geometry":{"lat":51.5,"lon":0},"answers":{"site_name":"Weir"}}'),
      ('answered', 'account', 'survey', 1, 'sent', '', '', '{}',
        '{"geometry":{"lat":51.5,"lon":0},"answers":{"site_name":"Weir","site_location":{"lon":0,"lat":51.5}}}'),
      ('unlocated', 'account', 'survey', 1, 'outbox', '', '', '{}', '{"geometry":null}'),
      ('draft', 'account', 'survey', 1, 'draft', '', '', '{}', null)`,
];

async function upgradeFormat3Database() {
  const { m0000, m0001, m0002 } = migrationBundle.migrations;
  const database = await createDatabase(createMemoryConnection());
  await migrateDatabase(database, [m0000, m0001, m0002]);
  for (const statement of FORMAT_3_ROWS) await database.runQuery((db) => db.run(sql.raw(statement)));
  await migrateDatabase(database);
  return database;
}

async function upgradeFormat1Database() {
  const database = await createDatabase(createMemoryConnection());
  await migrateDatabase(database, [migrationBundle.migrations.m0000]);
  for (const statement of FORMAT_1_ROWS) await database.runQuery((db) => db.run(sql.raw(statement)));
  await migrateDatabase(database);
  return database;
}

test("a draft of format 1 opens whole", async () => {
  const repository = new ResponseRepository(await upgradeFormat1Database());

  expect(await repository.findResponseById("draft")).toMatchObject({
    status: "draft",
    pageName: "remarks",
    rowId: null,
    remoteId: null,
    draftAnswers: { site_name: "Mill pond" },
  });
});

test("a sent response of format 1 gets its remoteId", async () => {
  const repository = new ResponseRepository(await upgradeFormat1Database());

  expect((await repository.findResponseById("sent")).remoteId).toBe("sent");
});

test("a queued response of format 1 is still due", async () => {
  const repository = new ResponseQueueRepository(await upgradeFormat1Database());

  const response = await repository.claimNextResponse(
    { accountId: "account", excludedResponseIds: [] },
    new Date(),
  );

  expect(response.submission).toEqual({ id: "queued", answers: { site_name: "Weir" }, attachments: [] });
});

test.each([
  ["located", { lat: 51.5, lon: 0 }],
  ["unlocated", { lat: null, lon: null }],
  ["draft", { lat: null, lon: null }],
])("the %s response of format 3 gets the position %j", async (responseId, expectedPosition) => {
  const repository = new ResponseRepository(await upgradeFormat3Database());

  expect(await repository.findResponseById(responseId)).toMatchObject(expectedPosition);
});

test.each([
  ["located", { lat: 51.5, lon: 0 }],
  ["answered", null],
  ["unlocated", null],
])("the %s response of format 3 gets the capturedGeometry %j", async (responseId, expectedGeometry) => {
  const repository = new ResponseRepository(await upgradeFormat3Database());

  expect((await repository.findResponseById(responseId)).capturedGeometry).toEqual(expectedGeometry);
});

test("a survey of format 3 opens whole, with an empty web map", async () => {
  const repository = new SurveyRepository(await upgradeFormat3Database());

  expect(await repository.getSurvey({ accountId: "account", surveyId: "survey" })).toMatchObject({
    title: "Site visit",
    language: "es",
    allowEdit: true,
    downloadedVersion: 1,
    webMap: EMPTY_SURVEY_MAP,
    layerVisibility: {},
  });
});
