import { isDeepStrictEqual } from "node:util";
import { ATTACHMENT_KINDS, type Answers } from "@cairnfield/form-engine";

interface ResponseState {
  /** What the phone must hold as a draft. */
  draft?: Answers;
  /** What the server must hold after recovery. */
  submitted?: Answers;
  /** Earlier revisions that "Send as new" left on the server as separate responses. */
  detached: Answers[];
}

export interface ExpectedResponse {
  label: string;
  surveyId: string;
  /** Null for a public response. */
  userId: string | null;
  /** More than one after a restart during a write, which may or may not have been committed. */
  possibleStates: ResponseState[];
  /** Every revision that may have been submitted, by the user or the admin. */
  submittedRevisions: Answers[];
  isEditedByAdmin: boolean;
}

export function listAttachmentIds(answers: Answers): string[] {
  return ATTACHMENT_KINDS.map((kind) => answers[kind]).filter((answer) => typeof answer === "string");
}

/** The expected state of each response, independent of the queue, local ids and the protocol. */
export class ResponseModel {
  readonly responses: ExpectedResponse[] = [];
  readonly contentsByAttachmentId = new Map<string, Buffer>();
  /** Files seen in a sent response, which the phone no longer has to hold. */
  readonly sentAttachmentIds = new Set<string>();
  private revisionCount = 0;

  /** Returns the new response's label. */
  addResponse(surveyId: string, userId: string | null): string {
    const label = `response ${this.responses.length + 1}`;
    const history = { possibleStates: [{ detached: [] }], submittedRevisions: [], isEditedByAdmin: false };
    this.responses.push({ label, surveyId, userId, ...history });
    return label;
  }

  getResponse({ label }: Answers): ExpectedResponse {
    const response = this.responses.find((candidate) => candidate.label === label);
    if (!response) throw new Error(`no response has label ${JSON.stringify(label)}`);
    return response;
  }

  createRevisionName(): string {
    this.revisionCount += 1;
    return `revision ${this.revisionCount}`;
  }

  /** Applies `getChanges` if `write` resolves and not if it rejects. If it never settles, both stay possible. */
  async trackWrite(
    answers: Answers,
    write: Promise<unknown>,
    getChanges: (state: ResponseState) => Partial<ResponseState>,
  ): Promise<void> {
    const response = this.getResponse(answers);
    const { possibleStates, submittedRevisions } = response;
    const changedStates = possibleStates.map((state) => ({ ...state, ...getChanges(state) }));
    response.possibleStates = [...possibleStates, ...changedStates];
    response.submittedRevisions = [
      ...new Set([
        ...submittedRevisions,
        ...changedStates.flatMap(({ submitted }) => (submitted ? [submitted] : [])),
      ]),
    ];
    try {
      await write;
      response.possibleStates = changedStates;
    } catch (error) {
      Object.assign(response, { possibleStates, submittedRevisions });
      throw error;
    }
  }

  /** A revision that the user submitted and the admin has not seen still takes precedence. */
  recordAdminEdit(baseAnswers: Answers, editedAnswers: Answers): void {
    const response = this.getResponse(baseAnswers);
    response.isEditedByAdmin = true;
    response.submittedRevisions.push(editedAnswers);
    response.possibleStates = response.possibleStates.map((state) =>
      isDeepStrictEqual(state.submitted, baseAnswers) ? { ...state, submitted: editedAnswers } : state,
    );
  }
}
