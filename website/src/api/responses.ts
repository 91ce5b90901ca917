import { client, readReply } from "./client";

/** Resolves to how many were deleted. */
export async function deleteResponses(surveyId: string, responseIds: string[]): Promise<number> {
  const request = { params: { path: { id: surveyId } }, body: { responseIds } };
  return (await readReply(client.POST("/surveys/{id}/responses/delete", request))).changedCount;
}

/** Resolves to how many were restored, which excludes those deleted more than 30 days ago. */
export async function restoreResponses(surveyId: string, responseIds: string[]): Promise<number> {
  const request = { params: { path: { id: surveyId } }, body: { responseIds } };
  return (await readReply(client.POST("/surveys/{id}/responses/restore", request))).changedCount;
}
