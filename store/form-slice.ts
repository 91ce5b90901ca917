import type { FormState } from "@cairnfield/form-engine";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { WorkingResponse } from "@/lib/services/response-service";

/** Answers can change and be autosaved only in `editing`. */
type FormPhase = "editing" | "finishing" | "finished";
export type SaveStatus = "unchanged" | "pending" | "saved" | "failed";
/** `needs_resubmit`: an edit has turned a failed response into a draft, which is no longer sent by itself. */
export type LeaveBlocker = "finishing" | "unsaved" | "needs_resubmit";

interface FormSliceState {
  response: WorkingResponse | null;
  phase: FormPhase;
  saveStatus: SaveStatus;
  /** Set by a refused Submit. Until then an unanswered required question shows no error. */
  isSubmitAttempted: boolean;
}

const initialState: FormSliceState = {
  response: null,
  phase: "editing",
  saveStatus: "unchanged",
  isSubmitAttempted: false,
};

function updateResponse(state: FormSliceState, changes: Partial<WorkingResponse>): void {
  if (state.response) Object.assign(state.response, changes);
}

/** A failure stays visible until a write succeeds. */
function markUnsaved(state: FormSliceState): void {
  if (state.saveStatus !== "failed") state.saveStatus = "pending";
}

function getLeaveBlocker({ response, phase, saveStatus }: FormSliceState): LeaveBlocker | undefined {
  if (phase === "finishing") return "finishing";
  if (phase === "finished" || saveStatus === "unchanged") return undefined;
  if (saveStatus !== "saved") return "unsaved";
  return response?.submittedAt ? "needs_resubmit" : undefined;
}

export const formSlice = createSlice({
  name: "form",
  initialState,
  reducers: {
    formOpened: (
      _state,
      action: PayloadAction<{ response: WorkingResponse; isStoredDraft: boolean }>,
    ): FormSliceState => ({
      ...initialState,
      response: action.payload.response,
      saveStatus: action.payload.isStoredDraft ? "saved" : "unchanged",
    }),
    formClosed: () => initialState,
    answersChanged: (state, action: PayloadAction<FormState>) => {
      updateResponse(state, { formState: action.payload });
      markUnsaved(state);
    },
    pageChanged: (state, action: PayloadAction<string>) => {
      updateResponse(state, { pageName: action.payload });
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
    selectHasUnsavedChanges: (state) => getLeaveBlocker(state) === "unsaved",
  },
});

export const {
  formOpened,
  formClosed,
  answersChanged,
  pageChanged,
  languageChanged,
  saveStatusChanged,
  phaseChanged,
  submitRefused,
} = formSlice.actions;
export const { selectWorkingResponse, selectHasUnsavedChanges, selectLeaveBlocker } = formSlice.selectors;
