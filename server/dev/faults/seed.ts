import { randomUUID } from "node:crypto";
import type { SurveyDefinition } from "@cairnfield/form-engine";
import { Pool } from "pg";
import { z } from "zod";
import { ApiClient } from "../../bench/api-client.ts";
import { seedResponses } from "../../bench/response-seed.ts";
import { DEFINITION } from "../../bench/workload.ts";
import { createDatabase } from "../../src/db/database.ts";
import { OrganizationService } from "../../src/modules/organizations/service.ts";
import type { Deployment } from "./deployment.ts";

const PHONE_DEFINITION: SurveyDefinition = {
  ...DEFINITION,
  questions: [
    { id: "remark", name: "remark", type: "text", order: 0, labels: { en: "Remark" } },
    { id: "photo_0", name: "photo_0", type: "photo", order: 1, labels: { en: "First photo" } },
    { id: "photo_1", name: "photo_1", type: "photo", order: 2, labels: { en: "Second photo" } },
  ],
};

// Without its repeat the survey exports as one CSV file, not an archive.
const EXPORT_DEFINITION: SurveyDefinition = {
  ...DEFINITION,
  questions: DEFINITION.questions.filter(({ type, parentRepeatId }) => type !== "repeat" && !parentRepeatId),
};

const createdSchema = z.object({ id: z.string() });

export interface SeededData {
  adminToken: string;
  memberToken: string;
  /** The survey that the phones answer. It has a webhook and allows edits. */
  phoneSurveyId: string;
  exportSurveyId: string;
  exportRowCount: number;
}

async function fetchToken(
  baseUrl: string,
  credentials: { email: string; password: string },
): Promise<string> {
  const session = await new ApiClient(baseUrl, "").postJson("/auth/login", credentials);
  return z.object({ token: z.string() }).parse(session).token;
}

async function createPublishedSurvey(admin: ApiClient, definition: SurveyDefinition): Promise<string> {
  const { id } = createdSchema.parse(await admin.postJson("/surveys", { definition }));
  await admin.postJson(`/surveys/${id}/versions`, {});
  return id;
}

export async function seedDeployment(deployment: Deployment, exportRowCount: number): Promise<SeededData> {
  const { baseUrl } = deployment.server.getProcess();
  const password = randomUUID();
  const adminUser = { email: "admin@faults.example", displayName: "Admin", password };
  const memberUser = { email: "member@faults.example", displayName: "Member", password, role: "member" };
  const pool = new Pool({ connectionString: deployment.cluster.databaseUrl });
  try {
    const { id } = await new OrganizationService(createDatabase(pool)).createOrganization(
      "Faults",
      adminUser,
    );
    const adminToken = await fetchToken(baseUrl, { email: adminUser.email, password });
    const admin = new ApiClient(baseUrl, adminToken);
    await admin.postJson("/users", memberUser);
    const memberToken = await fetchToken(baseUrl, { email: memberUser.email, password });

    const phoneSurveyId = await createPublishedSurvey(admin, PHONE_DEFINITION);
    const sharing = { isOrganizationWide: true, userIds: [], groupIds: [] };
    await admin.patchJson(`/surveys/${phoneSurveyId}`, { allowEdit: true, sharing });
    const webhook = { url: deployment.receiver.url, events: ["add", "edit"] };
    await admin.postJson(`/surveys/${phoneSurveyId}/webhooks`, webhook);

    const exportSurveyId = await createPublishedSurvey(admin, EXPORT_DEFINITION);
    await seedResponses(pool, exportSurveyId, id, exportRowCount);
    return { adminToken, memberToken, phoneSurveyId, exportSurveyId, exportRowCount };
  } finally {
    await pool.end();
  }
}
