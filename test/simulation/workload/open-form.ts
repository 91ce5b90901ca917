import {
  ATTACHMENT_KINDS,
  getDraftAnswers,
  setAnswer,
  type Answers,
  type AttachmentKind,
  type CompiledSurvey,
} from "@cairnfield/form-engine";
import type { AppServices } from "@/lib/services/app-services";
import type { OpenedResponse } from "@/lib/services/response-loader";
import type { WorkingResponse } from "@/lib/services/working-response";
import type { Simulation } from "../simulation";
import { FILE_FORMATS } from "./file-formats";

const MAX_FILE_BYTES = 100_000;

/** A response in the form. It reports each write to the model. */
export class OpenForm {
  /** What the user has entered, tracked apart from the app's `formState`. */
  answers: Answers;
  private readonly survey: CompiledSurvey;
  private response: WorkingResponse;

  constructor(
    private readonly simulation: Simulation,
    private readonly services: AppServices,
    { survey, response }: OpenedResponse,
  ) {
    this.survey = survey;
    this.response = response;
    this.answers = { ...getDraftAnswers(survey, response.formState) };
  }

  /** An undefined `value` clears the answer. */
  enterAnswer(name: string, value: string | undefined): void {
    const formState = setAnswer(this.survey, this.response.formState, { name }, value);
    this.response = { ...this.response, formState };
    const { [name]: previousValue, ...otherAnswers } = this.answers;
    this.answers = value === undefined ? otherAnswers : { ...otherAnswers, [name]: value };
  }

  /** Enters a new revision name, and adds, replaces, removes or keeps each file. */
  async changeAnswers(): Promise<void> {
    const { random, model } = this.simulation;
    this.enterAnswer("revision", model.createRevisionName());
    for (const kind of ATTACHMENT_KINDS) {
      if (random.drawBoolean(0.3)) await this.captureFile(kind);
      else if (random.drawBoolean(0.2)) this.enterAnswer(kind, undefined);
    }
  }

  async saveDraft(): Promise<void> {
    const { answers } = this;
    this.logAction("saveDraft");
    const write = this.services.responseService.saveDraft(this.response);
    await this.simulation.model.trackWrite(answers, write, () => ({ draft: answers }));
  }

  async submitResponse(): Promise<void> {
    const { answers } = this;
    this.logAction("submitResponse");
    const write = this.services.responseService.submitResponse(this.response);
    await this.simulation.model.trackWrite(answers, write, () => ({ draft: undefined, submitted: answers }));
  }

  /** After a submitted edit is discarded, the server must hold the answers of the sent response again. */
  async discardResponse(): Promise<void> {
    const { responseService, sentResponseRepository } = this.services;
    const { id, accountId, remoteId } = this.response.identity;
    const isSubmittedEdit = remoteId !== null && this.response.lastSubmission?.baseRevisionIds;
    const sent = isSubmittedEdit && (await sentResponseRepository.findSentResponse(accountId, remoteId));
    this.logAction(sent ? "discardSubmittedEdit" : "discardDraft");
    await this.simulation.model.trackWrite(this.answers, responseService.discardResponse(id), (state) => ({
      draft: undefined,
      submitted: sent ? sent.draftAnswers : state.submitted,
    }));
  }

  closeForm(): Promise<void> {
    return this.services.attachmentService.deleteUnusedFiles(Object.values(this.response.attachments));
  }

  private async captureFile(kind: AttachmentKind): Promise<void> {
    const { random, phone, model } = this.simulation;
    const { mime, magicBytes } = FILE_FORMATS[kind];
    const content = Buffer.concat([magicBytes, random.drawBytes(random.drawLogUniform(MAX_FILE_BYTES))]);
    phone.storage.temporaryFiles.set(kind, content);
    const attachment = await this.services.attachmentService.importAttachment(kind, { uri: kind, mime });
    model.contentsByAttachmentId.set(attachment.id, content);
    const attachments = { ...this.response.attachments, [attachment.id]: attachment };
    this.response = { ...this.response, attachments };
    this.enterAnswer(kind, attachment.id);
  }

  private logAction(name: string): void {
    const detail = JSON.stringify({ id: this.response.identity.id, ...this.answers });
    this.simulation.log.recordEvent("action", name, detail);
  }
}
