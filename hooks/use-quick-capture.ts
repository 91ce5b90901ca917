import type { Geopoint } from "@cairnfield/form-engine";
import { useEffect, useState } from "react";
import { useDeviceServices } from "@/contexts/services-context";
import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import type { CaptureResult, QuickCaptureChoice } from "@/lib/services/quick-capture-service";
import { captureResponse, undoCapture } from "@/store/location-thunks";
import { useLocationTracker } from "./use-location";
import { useAppDispatch } from "./use-store";

const FEEDBACK_DURATION_MS = 8000;

/** What became of the last tap. */
export type CaptureFeedback = { choice: QuickCaptureChoice } & (
  | (CaptureResult & { geopoint: Geopoint; capturedAt: Date })
  | { status: "noFix" | "notSaved" | "undone" | "alreadySending" | "notUndone" }
);

interface QuickCapture {
  feedback: CaptureFeedback | undefined;
  captureChoice: (choice: QuickCaptureChoice) => void;
  undoLastCapture: () => void;
}

/** Every tap is its own response, so nothing here ignores a tap while an earlier one is being saved. */
export function useQuickCapture(key: SurveyKey): QuickCapture {
  const dispatch = useAppDispatch();
  const tracker = useLocationTracker();
  const { haptics, clock } = useDeviceServices();
  const [feedback, setFeedback] = useState<CaptureFeedback>();

  useEffect(() => {
    // A capture that was not saved stays on screen until the next tap.
    if (!feedback || feedback.status === "notSaved") return undefined;
    return clock.startTimer(() => setFeedback(undefined), FEEDBACK_DURATION_MS);
  }, [clock, feedback]);

  function showFeedback(newFeedback: CaptureFeedback): void {
    haptics.playFeedback(newFeedback.status === "queued" ? "success" : "error");
    setFeedback(newFeedback);
  }

  function captureChoice(choice: QuickCaptureChoice): void {
    const geopoint = tracker.findFreshGeopoint();
    if (!geopoint) {
      showFeedback({ choice, status: "noFix" });
      return;
    }
    const capturedAt = clock.getCurrentTime();
    dispatch(captureResponse(key, choice.value, geopoint)).then(
      (result) => showFeedback({ ...result, choice, geopoint, capturedAt }),
      (error: unknown) => {
        console.warn(`quick capture of choice "${choice.value}" failed`, error);
        showFeedback({ choice, status: "notSaved" });
      },
    );
  }

  function undoLastCapture(): void {
    if (feedback?.status !== "queued") return;
    const { choice } = feedback;
    setFeedback(undefined);
    dispatch(undoCapture(feedback)).then(
      (isDeleted) =>
        setFeedback((newer) => newer ?? { choice, status: isDeleted ? "undone" : "alreadySending" }),
      (error: unknown) => {
        console.warn(`undoing response ${feedback.responseId} failed`, error);
        showFeedback({ choice, status: "notUndone" });
      },
    );
  }

  return { feedback, captureChoice, undoLastCapture };
}
