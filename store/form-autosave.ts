import type { Middleware } from "@reduxjs/toolkit";
import type { Clock } from "@/lib/device/clock";
import { answersChanged, languageChanged, phaseChanged, positionChanged } from "./form-slice";
import { saveDraft } from "./form-thunks";
import type { AppDispatch, RootState } from "./store";

const AUTOSAVE_DELAY_MS = 300;

/** Saves the draft shortly after an answer changes, and immediately on any other change of the form. */
export function createAutosaveMiddleware(clock: Clock): Middleware<object, RootState, AppDispatch> {
  let isSaveScheduled = false;

  return (store) => (next) => (action) => {
    const result = next(action);
    if (positionChanged.match(action) || languageChanged.match(action) || phaseChanged.match(action)) {
      void store.dispatch(saveDraft());
    }
    // A later change does not restart the timer, so continuous typing is saved too.
    if (answersChanged.match(action) && !isSaveScheduled) {
      isSaveScheduled = true;
      clock.startTimer(() => {
        isSaveScheduled = false;
        void store.dispatch(saveDraft());
      }, AUTOSAVE_DELAY_MS);
    }
    return result;
  };
}
