import type { CompiledSurvey } from "@cairnfield/form-engine";
import { useEffect, useState } from "react";
import { closeForm, openForm, type FormTarget } from "@/store/form-thunks";
import { useAppDispatch } from "./use-store";

type FormLoadState =
  { status: "loading" | "failed" | "not_editable" } | { status: "open"; survey: CompiledSurvey };

/** Keeps the response open in the store while the calling component is mounted. */
export function useOpenForm({ surveyId, responseId }: FormTarget): FormLoadState {
  const dispatch = useAppDispatch();
  const [loadState, setLoadState] = useState<FormLoadState>({ status: "loading" });

  useEffect(() => {
    const controller = new AbortController();
    dispatch(openForm({ surveyId, responseId }, controller.signal)).then(
      (survey) => {
        if (!controller.signal.aborted)
          setLoadState(survey ? { status: "open", survey } : { status: "not_editable" });
      },
      (error: unknown) => {
        console.warn(`opening the form failed for surveyId ${surveyId}`, error);
        setLoadState({ status: "failed" });
      },
    );
    return () => {
      setLoadState({ status: "loading" });
      controller.abort();
      void dispatch(closeForm({ surveyId, responseId }));
    };
  }, [dispatch, surveyId, responseId]);

  return loadState;
}
