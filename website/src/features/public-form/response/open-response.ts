import { DraftStorage, type Draft } from "./draft-storage";
import { fetchPublicSurvey } from "./public-api";
import { PublicResponse } from "./public-response";
import { classifyError, RequestFailure } from "./request-failure";

/** The code of a `/s/CODE` path, which ignores case, spaces and dashes. */
export function parsePublicCode(pathname: string): string {
  const [, , code = ""] = pathname.split("/");
  return code.replace(/%20|-/g, "").toUpperCase();
}

/** The first save shows the user that storage is unavailable. */
async function findDraft(storage: DraftStorage): Promise<Draft | undefined> {
  try {
    return await storage.loadDraft();
  } catch (error) {
    console.warn("loading the draft failed", error);
    return undefined;
  }
}

/**
 * Continues this browser's draft, or starts a new response. A draft opens without the server unless the
 * survey is gone, and one that was submitted opens even then, because its replay can still succeed.
 */
export async function openResponse(
  code: string,
  resumesDraft: boolean,
): Promise<PublicResponse | RequestFailure> {
  const storage = new DraftStorage(code);
  const [latestSurvey, draft] = await Promise.all([
    fetchPublicSurvey(code).catch(classifyError),
    resumesDraft ? findDraft(storage) : undefined,
  ]);
  const isFailure = latestSurvey instanceof RequestFailure;
  if (!draft) return isFailure ? latestSurvey : new PublicResponse(latestSurvey, storage);
  if (isFailure && ["closed", "unknown"].includes(latestSurvey.kind) && !draft.fields.submission)
    return latestSurvey;

  const { webMap } = isFailure ? draft.publicSurvey : latestSurvey;
  const response = new PublicResponse({ ...draft.publicSurvey, webMap }, storage, draft);
  if (draft.fields.isQueued) void response.resendSubmission();
  return response;
}
