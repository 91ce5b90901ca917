import { createHash, randomUUID } from "node:crypto";
import type { components } from "@cairnfield/api-types";
import { faker } from "@faker-js/faker/locale/en";
import { formatISO, subMinutes } from "date-fns";
import { AdminClient } from "./admin-client";
import { DEMO_CREW } from "./demo/logins";
import type { DemoResponse } from "./demo/responses/demo-response";
import { DEMO_SURVEYS } from "./demo/surveys";
import { queryDatabase } from "./query-database";

const RANDOM_SEED = 7;
const FORM_DURATION_MINUTES = 7;

// The API stamps a response with the present time, so the history is written afterwards.
const BACKDATE_SQL = `
  with backdated as (
    update responses set received_at = created_at + interval '12 minutes',
      completed_at = case when completed_at is not null then created_at + interval '12 minutes' end,
      revised_at = created_at + case when revised_at = received_at then interval '12 minutes' else interval '50 minutes' end
    where user_id = any($1) returning id, received_at
  ), revisions as (
    update response_revisions set revised_at = backdated.received_at from backdated where response_id = backdated.id
  )
  update attachment_files set received_at = backdated.received_at from backdated where response_id = backdated.id`;

type SurveySummary = components["schemas"]["SurveySummary"];

async function submitDemoResponse(
  author: AdminClient,
  admin: AdminClient,
  survey: SurveySummary,
  { submittedAt, answers, files, correction }: DemoResponse,
): Promise<void> {
  const id = randomUUID();
  const identifiedFiles = files.map((file) => ({ ...file, id: randomUUID() }));
  await author.submitResponse(survey.id, {
    id,
    revisionId: randomUUID(),
    surveyVersion: survey.version ?? 1,
    answers: {
      ...answers,
      ...Object.fromEntries(identifiedFiles.map((file) => [file.questionName, file.id])),
    },
    createdAt: formatISO(subMinutes(submittedAt, FORM_DURATION_MINUTES)),
    submittedAt: formatISO(submittedAt),
    attachments: identifiedFiles.map(({ content, ...file }) => ({
      ...file,
      sizeBytes: content.length,
      sha256: createHash("sha256").update(content).digest("hex"),
    })),
  });
  for (const file of identifiedFiles) {
    if (!file.isMissing) await author.uploadAttachment(id, file.id, file.content);
  }
  if (correction) await admin.editResponse(id, correction);
}

/** Adds `DEMO_CREW` to the group, with their responses. Does nothing once any of them exists. */
export async function seedDemoResponses(
  admin: AdminClient,
  group: components["schemas"]["Group"],
  { serverUrl, databaseUrl }: { serverUrl: string; databaseUrl: string },
): Promise<void> {
  const users = await admin.listUsers();
  if (users.some(({ email }) => DEMO_CREW.some((login) => login.email === email))) return;
  const userIds = await Promise.all(DEMO_CREW.map(async (login) => (await admin.createMember(login)).id));
  await admin.setGroupMembers(group.id, [...group.memberIds, ...userIds]);

  faker.seed(RANDOM_SEED);
  const surveys = await admin.listSurveys();
  const surveyResponses: { survey: SurveySummary; response: DemoResponse }[] = [];
  for (const demoSurvey of DEMO_SURVEYS) {
    const survey = surveys.find(({ title }) => title === demoSurvey.definition.title);
    if (!survey || !("buildResponses" in demoSurvey)) continue;
    surveyResponses.push(
      ...(await demoSurvey.buildResponses(faker)).map((response) => ({ survey, response })),
    );
  }
  await Promise.all(
    DEMO_CREW.map(async (login, crewIndex) => {
      const author = await AdminClient.signIn(serverUrl, login);
      if (!author) throw new Error(`sign-in as ${login.email} failed after its creation`);
      for (const { survey, response } of surveyResponses.filter(
        (_, index) => index % DEMO_CREW.length === crewIndex,
      )) {
        await submitDemoResponse(author, admin, survey, response);
      }
    }),
  );
  await queryDatabase(databaseUrl, BACKDATE_SQL, [userIds]);
}
