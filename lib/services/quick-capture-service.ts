import {
  applyQuickCapture,
  findQuickCaptureName,
  getDraftAnswers,
  getSubmissionAnswers,
  listChoices,
  listValidationErrors,
  type CompiledSurvey,
  type Geopoint,
} from "@cairnfield/form-engine";
import { getChoiceLabel } from "@cairnfield/form-text";
import { addMilliseconds } from "date-fns";
import type { HeldCapture, QuickCaptureRepository } from "@/lib/db/repositories/quick-capture-repository";
import type { ResponseRepository } from "@/lib/db/repositories/response-repository";
import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import type { Clock } from "@/lib/device/clock";
import type { ResponseLoader } from "./response-loader";
import type { ServiceEvents } from "./service-events";
import type { SyncService } from "./sync-service";
import { buildResponseContent, buildSubmission, type WorkingResponse } from "./working-response";

/** How long a capture waits in the outbox, which allows Undo. */
export const CAPTURE_HOLD_MS = 30_000;

export interface QuickCaptureChoice {
  value: string;
  label: string;
}

export interface QuickCaptureSetup {
  questionName: string;
  choices: QuickCaptureChoice[];
}

/** A capture that the form's rules refuse, such as one outside a constraint's area, is kept as a draft. */
export type CaptureResult = ({ status: "queued" } & HeldCapture) | { status: "draft"; responseId: string };

interface QuickCaptureDependencies {
  responseLoader: ResponseLoader;
  syncService: SyncService;
  responseRepository: ResponseRepository;
  quickCaptureRepository: QuickCaptureRepository;
  clock: Clock;
  events: ServiceEvents;
  createUuid: () => string;
}

export class QuickCaptureService {
  constructor(private readonly dependencies: QuickCaptureDependencies) {}

  /** The buttons of the newest downloaded version. Undefined when it has no quick capture. */
  async findSetup(key: SurveyKey): Promise<QuickCaptureSetup | undefined> {
    const { survey, response } = await this.dependencies.responseLoader.startResponse(key);
    const questionName = findQuickCaptureName(survey);
    if (questionName === undefined) return undefined;
    const { formState, language } = response;
    const path = { name: questionName };
    const choices = listChoices(survey, formState, path).map((choice) => ({
      value: choice.value,
      label: getChoiceLabel({ survey, formState, language }, path, choice),
    }));
    return { questionName, choices };
  }

  /** Resolves once the response is committed. Calls may overlap: each one stores its own response. */
  async captureResponse(key: SurveyKey, choiceValue: string, geopoint: Geopoint): Promise<CaptureResult> {
    const { responseLoader, events } = this.dependencies;
    const { survey, response: newResponse } = await responseLoader.startResponse(key);
    const formState = applyQuickCapture(survey, newResponse.formState, choiceValue, geopoint);
    const response = { ...newResponse, formState, capturedGeometry: geopoint };

    const isValid = listValidationErrors(survey, formState).length === 0;
    const result = await (isValid ? this.queueCapture(survey, response) : this.saveDraft(survey, response));
    events.emit("responsesChanged");
    return result;
  }

  /** Resolves to false when sending has already started. */
  async undoCapture(capture: HeldCapture): Promise<boolean> {
    const isDeleted = await this.dependencies.quickCaptureRepository.deleteHeldCapture(capture);
    this.dependencies.events.emit("responsesChanged");
    return isDeleted;
  }

  private async queueCapture(survey: CompiledSurvey, response: WorkingResponse): Promise<CaptureResult> {
    const { quickCaptureRepository, syncService, clock, createUuid } = this.dependencies;
    const now = clock.getCurrentTime();
    const content = buildResponseContent(
      survey,
      response,
      getSubmissionAnswers(survey, response.formState),
      now,
    );
    const submission = buildSubmission(survey, content, response.formState.context, createUuid());
    const heldUntil = addMilliseconds(now, CAPTURE_HOLD_MS).toISOString();
    await quickCaptureRepository.insertCapture(content, submission, heldUntil);
    // The run finds nothing due yet, and schedules the next one for `heldUntil`.
    void syncService.sendQueuedResponses();
    return { status: "queued", responseId: content.id, heldUntil };
  }

  private async saveDraft(survey: CompiledSurvey, response: WorkingResponse): Promise<CaptureResult> {
    const { responseRepository, clock } = this.dependencies;
    const answers = getDraftAnswers(survey, response.formState);
    await responseRepository.saveDraft(
      buildResponseContent(survey, response, answers, clock.getCurrentTime()),
    );
    return { status: "draft", responseId: response.identity.id };
  }
}
