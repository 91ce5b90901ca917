import { AdminClient } from "@/dev/admin-client";
import { DEMO_ADMIN } from "@/dev/demo/logins";
import type { WebsiteDriver } from "../support/website-driver";

/** Signs `visitor` in as the demo organization's admin, whose surveys have responses. Resolves to a survey's id. */
export async function signInToDemoSurvey(visitor: WebsiteDriver, title: string): Promise<string> {
  const demoAdmin = await AdminClient.signIn(process.env.SERVER_URL, DEMO_ADMIN);
  const survey = (await demoAdmin.listSurveys()).find((candidate) => candidate.title === title);
  if (!survey) throw new Error(`demo organization has no survey with title "${title}"`);
  await visitor.startSession(DEMO_ADMIN);
  return survey.id;
}
