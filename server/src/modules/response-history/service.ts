import type { DataDependencies } from "../../data-services.ts";
import { createNotFoundError } from "../../http/problem.ts";
import { ChoiceLabeler } from "../datasets/choice-labels.ts";
import type { Dataset } from "../datasets/dataset.ts";
import type { User } from "../users/schemas.ts";
import { generateChanges, type LabelledRevision } from "./changes.ts";
import { findResponseSummary, selectRevisions, type StoredRevision } from "./queries.ts";
import type { ResponseChange, ResponseHistory, ResponseRevision } from "./schemas.ts";

const PAGE_REVISION_COUNT = 10;
const MAX_CHANGE_COUNT = 200;
const MAX_CHANGES_JSON_LENGTH = 100_000;

/** Keeps a prefix of whole changes. The one that passes `MAX_CHANGES_JSON_LENGTH` is the last. */
function limitChanges(
  allChanges: Iterable<ResponseChange>,
): Pick<ResponseRevision, "changes" | "omittedChangeCount"> {
  const changes: ResponseChange[] = [];
  let jsonLength = 0;
  let omittedChangeCount = 0;
  for (const change of allChanges) {
    if (changes.length < MAX_CHANGE_COUNT && jsonLength < MAX_CHANGES_JSON_LENGTH) {
      changes.push(change);
      jsonLength += JSON.stringify(change).length;
    } else {
      omittedChangeCount += 1;
    }
  }
  return { changes, omittedChangeCount };
}

function labelRevision(
  { surveyId, surveysByVersion, language }: Dataset,
  revision: StoredRevision,
  userEmail: string | null,
): LabelledRevision {
  const survey = surveysByVersion.get(revision.surveyVersion);
  if (!survey) throw new Error(`dataset of survey ${surveyId} lacks version ${revision.surveyVersion}`);
  return {
    stored: { ...revision, userEmail },
    survey,
    labeler: new ChoiceLabeler(survey, language),
    language,
  };
}

export class ResponseHistoryService {
  constructor(private readonly dependencies: DataDependencies) {}

  async getHistory(user: User, responseId: string, before: number | undefined): Promise<ResponseHistory> {
    const { database, datasetService } = this.dependencies;
    const summary = await findResponseSummary(database, user, responseId);
    if (!summary) throw createNotFoundError("response", responseId);
    const { surveyId, userEmail, deletedAt, deletedByName } = summary;

    // The extra revision is what the page's oldest is compared with.
    const rows = await selectRevisions(database, responseId, { before, limit: PAGE_REVISION_COUNT + 1 });
    // Read after the revisions, so that it has each of their versions.
    const dataset = await datasetService.getDataset(user.orgId, surveyId);
    const labelledRevisions = rows.map((row) => labelRevision(dataset, row, userEmail));

    const revisions = rows.slice(0, PAGE_REVISION_COUNT).map((row, index): ResponseRevision => {
      const [later, earlier] = labelledRevisions.slice(index, index + 2);
      return {
        revisionNumber: row.revisionNumber,
        revisedAt: row.revisedAt.toISOString(),
        revisedByName: row.revisedByName,
        surveyVersion: row.surveyVersion,
        fileCount: row.fileCount,
        ...limitChanges(earlier && later ? generateChanges(earlier, later) : []),
      };
    });
    const oldestNumber = revisions.at(-1)?.revisionNumber ?? 1;
    return {
      revisions,
      nextBefore: oldestNumber > 1 ? oldestNumber : null,
      deletion: deletedAt && { deletedAt: deletedAt.toISOString(), deletedByName },
    };
  }
}
