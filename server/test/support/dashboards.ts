import type { ResponseFilter } from "../../src/modules/datasets/schemas.ts";
import type { QuestionSummary } from "../../src/modules/dashboards/schemas.ts";
import type { Client } from "./fixtures.ts";

/** Each of `names` is `QUESTION`, or `TABLE.QUESTION` in a repeat. */
export async function listSummaries(
  admin: Client,
  surveyId: string,
  names: string[],
  options: { filter?: ResponseFilter; language?: string } = {},
): Promise<QuestionSummary[]> {
  const questions = names.map((name) => {
    const [questionName, tableName = "responses"] = name.split(".").reverse();
    return { tableName, questionName };
  });
  const reply = await admin
    .post(`/surveys/${surveyId}/question-summaries`)
    .send({ questions, ...options })
    .expect(200);
  return reply.body.items;
}
