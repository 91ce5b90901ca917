import { compileSurvey, getDraftAnswers, listAttachmentAnswers } from "@cairnfield/form-engine";
import { findBestLanguage } from "@cairnfield/form-text";
import { createStore, type StoreApi } from "zustand";
import { createFormStore, type FormStore } from "~/features/web-form/state/form-store";
import { showQuestion } from "~/features/web-form/state/navigation";
import { replaceSurvey } from "~/features/web-form/state/replace-survey";
import { DraftAutosave } from "./draft-autosave";
import type { Draft, DraftStorage } from "./draft-storage";
import { fetchPublicSurvey, type PublicSurvey } from "./public-api";
import { classifyError, type RequestFailure } from "./request-failure";
import {
  buildSubmission,
  createIdentity,
  sendSubmission,
  type ResponseIdentity,
  type UploadProgress,
} from "./submission";

export type ResponsePhase =
  | { status: "editing"; notice?: "restored" | "carriedOver" | "partlyCarriedOver" }
  | { status: "sending"; progress?: UploadProgress }
  | { status: "failed"; failure: RequestFailure; failureCount: number }
  | { status: "sent" };

/** An anonymous response, from its first answer until the server has it and the local copy is gone. */
export class PublicResponse {
  readonly formStore: FormStore;
  readonly phaseStore: StoreApi<ResponsePhase>;
  readonly autosave: DraftAutosave;
  private readonly stopAutosave: () => void;
  private identity: ResponseIdentity;
  private isTouched: boolean;

  constructor(
    public publicSurvey: PublicSurvey,
    storage: DraftStorage,
    draft?: Draft,
  ) {
    const { languages, defaultLang } = publicSurvey.definition;
    const { responseId, createdAt, submission } = draft?.fields ?? createIdentity();
    this.identity = { responseId, createdAt, submission };
    this.isTouched = draft !== undefined;
    this.phaseStore = createStore<ResponsePhase>(() => ({ status: "editing", notice: draft && "restored" }));
    this.autosave = new DraftAutosave(storage, () => this.buildDraft());
    this.formStore = createFormStore({
      survey: compileSurvey(publicSurvey.definition),
      language:
        draft?.fields.language ?? findBestLanguage(languages, [...navigator.languages]) ?? defaultLang,
      answers: draft?.fields.answers,
      pageName: draft?.fields.pageName,
      openRowId: draft?.fields.openRowId,
      submittedAt: submission?.submittedAt,
      attachments: Object.fromEntries(draft?.attachments.map((file) => [file.id, file]) ?? []),
    });
    this.stopAutosave = this.formStore.subscribe((session, previous) => {
      // An untouched response leaves no draft.
      this.isTouched ||= session.formState !== previous.formState;
      if (this.isTouched && this.phaseStore.getState().status === "editing") void this.autosave.saveDraft();
    });
  }

  /** The form must have passed validation. The revision is stored before it is sent. */
  async submitAnswers(): Promise<void> {
    if (this.phaseStore.getState().status === "sending") return;
    const submission = buildSubmission(this.formStore.getState(), this.publicSurvey, this.identity);
    this.identity = { ...this.identity, submission };
    this.setPhase({ status: "sending" });
    this.formStore.setState({ submittedAt: submission.submittedAt });
    await this.autosave.saveDraft();
    await this.attemptSend(0);
  }

  /** Deletes the local copy. A capture that settles afterwards does not write it again. */
  discardResponse(): Promise<void> {
    this.stopAutosave();
    return this.autosave.deleteDraft();
  }

  /** Sends the stored revision again. */
  async resendSubmission(): Promise<void> {
    const phase = this.phaseStore.getState();
    if (phase.status === "sending" || phase.status === "sent") return;
    this.setPhase({ status: "sending" });
    await this.attemptSend(phase.status === "failed" ? phase.failureCount : 0);
  }

  /** Leaves what the server holds as it is, and adds these answers as a separate response. */
  submitAsNewResponse(): Promise<void> {
    this.identity = { ...createIdentity(), createdAt: this.identity.createdAt };
    return this.submitAnswers();
  }

  resumeEditing(): void {
    const phase = this.phaseStore.getState();
    const refusedPath = phase.status === "failed" ? phase.failure.details.errors?.[0]?.path : undefined;
    this.setPhase({ status: "editing" });
    this.formStore.setState({ scrollRequest: { movesFocus: true } });
    if (refusedPath) showQuestion(this.formStore, refusedPath);
  }

  /** Deletes the local copy and reports the response as sent. */
  async finishResponse(): Promise<void> {
    await this.autosave.deleteDraft();
    this.setPhase({ status: "sent" });
  }

  private async attemptSend(earlierFailureCount: number): Promise<void> {
    try {
      await this.sendOrCarryOver();
    } catch (error) {
      this.setPhase({
        status: "failed",
        failure: classifyError(error),
        failureCount: earlierFailureCount + 1,
      });
    }
  }

  private async sendOrCarryOver(): Promise<void> {
    const { submission, responseId } = this.identity;
    if (!submission) throw new Error(`responseId ${responseId} has not been submitted`);
    try {
      await sendSubmission(
        this.publicSurvey.id,
        submission,
        this.formStore.getState().attachments,
        (progress) => this.setPhase({ status: "sending", progress }),
      );
      await this.finishResponse();
    } catch (error) {
      if (classifyError(error).kind !== "retired") throw error;
      await this.moveToLatestVersion();
    }
  }

  private async moveToLatestVersion(): Promise<void> {
    const latestSurvey = await fetchPublicSurvey(this.publicSurvey.publicCode);
    const { isComplete } = replaceSurvey(this.formStore, compileSurvey(latestSurvey.definition));
    this.publicSurvey = latestSurvey;
    this.setPhase({ status: "editing", notice: isComplete ? "carriedOver" : "partlyCarriedOver" });
    this.formStore.setState({
      pageName: undefined,
      openRowId: undefined,
      scrollRequest: { movesFocus: true },
    });
  }

  private setPhase(phase: ResponsePhase): void {
    this.phaseStore.setState(phase, true);
  }

  private buildDraft(): Draft {
    const { survey, formState, attachments, language, pageName, openRowId } = this.formStore.getState();
    const answers = getDraftAnswers(survey, formState);
    const isQueued = this.phaseStore.getState().status !== "editing";
    return {
      fields: { ...this.identity, answers, language, pageName, openRowId, isQueued },
      publicSurvey: this.publicSurvey,
      attachments: listAttachmentAnswers(survey, answers).flatMap(({ id }) => attachments[id] ?? []),
    };
  }
}
