import { randomUUID } from "node:crypto";
import { ATTACHMENT_KINDS } from "@cairnfield/form-engine";
import type { AdminClient } from "@/dev/admin-client";
import { DEMO_FIELD_WORKER } from "@/dev/demo/logins";
import { buildDefinition } from "@/dev/demo/survey-builder";
import type { Credentials } from "@/lib/api/auth";

/**
 * `label` identifies a response whatever ids the app gives it, and `revision` differs after every change.
 * Each attachment question is named after its kind.
 */
export const DEFINITION = buildDefinition({
  questions: [
    { name: "label", type: "text", labels: { en: "Label" } },
    { name: "revision", type: "text", labels: { en: "Revision" } },
    ...ATTACHMENT_KINDS.map((kind) => ({ name: kind, type: kind, labels: { en: kind } })),
  ],
});

export interface Member {
  name: string;
  userId: string;
  credentials: Credentials;
}

/** One seed's own members and surveys on the shared server. */
export interface Scenario {
  baseUrl: string;
  admin: AdminClient;
  members: Member[];
  surveyIds: { editable: string; uneditable: string; public: string };
  publicCode: string;
}

async function createMember(admin: AdminClient, name: string): Promise<Member> {
  const credentials = { email: `${randomUUID()}@alderbay.example`, password: DEMO_FIELD_WORKER.password };
  const { id } = await admin.createMember({ ...credentials, displayName: name });
  return { name, userId: id, credentials };
}

export async function createScenario(baseUrl: string, admin: AdminClient): Promise<Scenario> {
  const members = [await createMember(admin, "member 1"), await createMember(admin, "member 2")];
  const sharing = { userIds: members.map(({ userId }) => userId) };
  const surveyIds = {
    editable: await admin.publishSurvey(DEFINITION, sharing),
    uneditable: await admin.publishSurvey(DEFINITION, sharing),
    public: await admin.publishSurvey(DEFINITION, {}),
  };
  await admin.updateSurvey(surveyIds.editable, { allowEdit: true });
  const { publicCode } = await admin.updateSurvey(surveyIds.public, { access: "public" });
  if (!publicCode) throw new Error(`survey ${surveyIds.public} has no publicCode`);
  return { baseUrl, admin, members, surveyIds, publicCode };
}
