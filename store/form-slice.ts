import type { FormState, QuestionPath } from "@cairnfield/form-engine";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Attachment } from "@/lib/db/repositories/attachment-repository";
import type { ResponseIdentity } from "@/lib/db/repositories/response-repository";
import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import type { FormPosition, WorkingResponse } from "@/lib/services/working-response";

/** Answers can change and be autosaved only in `editing`. */
type FormPhase = "editing" | "finishing" | "finished";
export type SaveStatus = "unchanged" | "pending" | "saved" | "failed";
/** `needs_resubmit`: an edit has turned a failed response into a draft, which is no longer sent by itself. */
export type LeaveBlocker = "finishing" | "unsaved" | "capturing" | "needs_resubmit";

export interface FormTarget extends SurveyKey {
  /** Undefined for a new response. */
  responseId?: string;
  /** The question whose photo was being taken when the app was killed. */
  pendingPhotoPath?: QuestionPath;
}

export function getFormTarget({ accountId, surveyId, id }: ResponseIdentity): FormTarget {
  return { accountId, surveyId, responseId: id };
}

interface FormSliceState {
  target: FormTarget | null;
  response: WorkingResponse | null;
  phase: FormPhase;
  saveStatus: SaveStatus;
  /** Set by a refused Submit. Until then an unanswered required question shows no error. */
  isSubmitAttempted: boolean;
  /** The question whose photo, recording or signature is being captured or stored. */
  capturePath: QuestionPath | null;
}

const initialState: FormSliceState = {
  target: null,
  response: null,
  phase: "editing",
  saveStatus: "unchanged",
  isSubmitAttempted: false,
  capturePath: null,
};

function updateResponse(state: FormSliceState, changes: Partial<WorkingResponse>): void {
  if (state.response) Object.assign(state.response, changes);
}

/** A failure stays visible until a write succeeds. */
function markUnsaved(state: FormSliceState): void {
  if (state.saveStatus !== "failed") state.saveStatus = "pending";
}

function getLeaveBlocker({
  response,
  phase,
  saveStatus,
  capturePath,
}: FormSliceState): LeaveBlocker | undefined {
  if (phase === "finishing") return "finishing";
  if (phase === "finished") return undefined;
  if (saveStatus === "pending" || saveStatus === "failed") return "unsaved";
  if (capturePath) return "capturing";
  return saveStatus === "saved" && response?.lastSubmission ? "needs_resubmit" : undefined;
}

export const formSlice = createSlice({
  name: "form",
  initialState,
  reducers: {
    formOpened: (
      _state,
      action: PayloadAction<{ target: FormTarget; response: WorkingResponse; isStoredDraft: boolean }>,
    ): FormSliceState => ({
      ...initialState,
      target: action.payload.target,
      response: action.payload.response,
      saveStatus: action.payload.isStoredDraft ? "saved" : "unchanged",
    }),
    formClosed: () => initialState,
    answersChanged: (state, action: PayloadAction<FormState>) => {
      updateResponse(state, { formState: action.payload });
      markUnsaved(state);
    },
    attachmentAdded: (state, action: PayloadAction<Attachment>) => {
      if (state.response) state.response.attachments[action.payload.id] = action.payload;
    },
    capturePathChanged: (state, action: PayloadAction<QuestionPath | null>) => {
      state.capturePath = action.payload;
    },
    positionChanged: (state, action: PayloadAction<Partial<FormPosition>>) => {
      updateResponse(state, action.payload);
      // Paging through an untouched response must not create a draft.
      if (state.saveStatus !== "unchanged") markUnsaved(state);
    },
    languageChanged: (state, action: PayloadAction<string>) =>
      updateResponse(state, { language: action.payload }),
    saveStatusChanged: (state, action: PayloadAction<SaveStatus>) => {
      state.saveStatus = action.payload;
    },
    phaseChanged: (state, action: PayloadAction<FormPhase>) => {
      state.phase = action.payload;
    },
    submitRefused: (state, action: PayloadAction<FormState>) => {
      updateResponse(state, { formState: action.payload });
      state.isSubmitAttempted = true;
    },
  },
  selectors: {
    /** For components that are mounted only while a form is open. */
    selectWorkingResponse: ({ response }) => {
      if (!response) throw new Error("selectWorkingResponse was called while form.response is null");
      return response;
    },
    selectLeaveBlocker: getLeaveBlocker,
    selectIsCapturing: ({ capturePath }, path: QuestionPath) =>
      capturePath?.name === path.name && capturePath.rowId === path.rowId,
    selectHasUnsavedChanges: (state) => getLeaveBlocker(state) === "unsaved",
  },
});

export const {
  formOpened,
  formClosed,
  answersChanged,
  attachmentAdded,
  capturePathChanged,
  positionChanged,
  languageChanged,
  saveStatusChanged,
  phaseChanged,
  submitRefused,
} = formSlice.actions;
export const { selectWorkingResponse, selectHasUnsavedChanges, selectIsCapturing, selectLeaveBlocker } =
  formSlice.selectors;
