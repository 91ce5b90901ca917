import type { CompiledSurvey } from "@cairnfield/form-engine";
import { useEffect, useState } from "react";
import { recoverPhoto } from "@/store/capture-thunks";
import type { FormTarget } from "@/store/form-slice";
import { closeForm, openForm } from "@/store/form-thunks";
import { useAppDispatch } from "./use-store";

type FormLoadState =
  { status: "loading" | "failed" | "not_editable" } | { status: "open"; survey: CompiledSurvey };

/** Keeps the response open in the store while the calling component is mounted. `target` must be stable. */
export function useOpenForm(target: FormTarget): FormLoadState {
  const dispatch = useAppDispatch();
  const [loadState, setLoadState] = useState<FormLoadState>({ status: "loading" });

  useEffect(() => {
    const { pendingPhotoPath } = target;
    const controller = new AbortController();
    dispatch(openForm(target, controller.signal)).then(
      (survey) => {
        if (controller.signal.aborted) return;
        setLoadState(survey ? { status: "open", survey } : { status: "not_editable" });
        if (survey && pendingPhotoPath) {
          dispatch(recoverPhoto(survey, pendingPhotoPath)).catch((error: unknown) =>
            console.warn(`recovering the photo of question "${pendingPhotoPath.name}" failed`, error),
          );
        }
      },
      (error: unknown) => {
        console.warn(`opening the form failed for surveyId ${target.surveyId}`, error);
        setLoadState({ status: "failed" });
      },
    );
    return () => {
      setLoadState({ status: "loading" });
      controller.abort();
      void dispatch(closeForm(target));
    };
  }, [dispatch, target]);

  return loadState;
}
