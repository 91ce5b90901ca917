import type { Clock } from "@/lib/device/clock";
import type { FakeReply, Schemas } from "./messages";
import { FakeProblem } from "./problem";
import type { PageQuery } from "./request-schemas";
import { FakeResponse } from "./response";
import type { FakeSurvey } from "./survey";

type ReceiptReply = FakeReply<Schemas["SubmissionReceipt"]>;

function buildReceiptReply(status: 200 | 201, response: FakeResponse, revisionId: string): ReceiptReply {
  const missingAttachmentIds = response.listMissingAttachmentIds();
  return { status, body: { remoteId: response.id, revisionId, missingAttachmentIds } };
}

export class FakeResponseStore {
  private readonly responsesById = new Map<string, FakeResponse>();

  constructor(private readonly clock: Clock) {}

  /** Stores each revision exactly once. `user` is undefined for an anonymous caller. */
  submitResponse(
    user: Schemas["User"] | undefined,
    survey: FakeSurvey,
    submission: Schemas["ResponseSubmission"],
  ): ReceiptReply {
    const { id, revisionId } = submission;
    const storedResponse = this.responsesById.get(id);
    if (!storedResponse) {
      if (user) survey.assertOpenToUser(user, submission);
      else survey.assertOpenToPublic();
      survey.assertVersionNotRetired(submission.surveyVersion);
      const response = new FakeResponse(survey, user, submission, this.clock);
      this.responsesById.set(id, response);
      return buildReceiptReply(201, response, revisionId);
    }

    const isAuthorized = user
      ? storedResponse.isVisibleTo(user)
      : storedResponse.isFromAnonymousAuthor(submission);
    if (storedResponse.survey !== survey || !isAuthorized) {
      throw new FakeProblem("response_id_taken", `id ${id} belongs to another user or survey`);
    }
    if (storedResponse.hasRevision(revisionId)) return buildReceiptReply(200, storedResponse, revisionId);
    storedResponse.replaceRevision(user, submission);
    return buildReceiptReply(201, storedResponse, revisionId);
  }

  editResponse(user: Schemas["User"], id: string, submission: Schemas["ResponseSubmission"]): ReceiptReply {
    const { survey } = this.getVisibleResponse(user, id);
    if (submission.id !== id) throw new FakeProblem("invalid_request", `body.id: expected ${id}`);
    return this.submitResponse(user, survey, submission);
  }

  getResponse(id: string): FakeResponse {
    const response = this.responsesById.get(id);
    if (!response) throw new FakeProblem("not_found", `response ${id} not found`);
    return response;
  }

  getVisibleResponse(user: Schemas["User"], id: string): FakeResponse {
    const response = this.getResponse(id);
    if (response.isVisibleTo(user)) return response;
    throw new FakeProblem("not_found", `response ${id} is not visible to user ${user.id}`);
  }

  /** The responses that are not deleted, in the order of arrival. */
  listResponses(): FakeResponse[] {
    return [...this.responsesById.values()].filter((response) => !response.isDeleted);
  }

  hasOwnResponse(user: Schemas["User"], survey: FakeSurvey): boolean {
    return [...this.responsesById.values()].some(
      (response) => response.survey === survey && response.author === user,
    );
  }

  /** Newest first. A cursor is the id of the previous page's last response. */
  getPage(user: Schemas["User"], survey: FakeSurvey, { limit, cursor }: PageQuery): Schemas["ResponsePage"] {
    const responses = this.listResponses()
      .filter((response) => response.survey === survey && response.isVisibleTo(user))
      .reverse();
    const startIndex = cursor ? responses.findIndex(({ id }) => id === cursor) + 1 : 0;
    const endIndex = startIndex + limit;
    const items = responses.slice(startIndex, endIndex).map((response) => response.getDetail());
    const lastItem = items.at(-1);
    return { items, nextCursor: lastItem && endIndex < responses.length ? lastItem.id : null };
  }
}
