import { useTranslation } from "react-i18next";
import type { Survey } from "@/lib/db/repositories/survey-repository";
import { downloadSurvey } from "@/store/surveys-slice";
import { useAppDispatch, useAppSelector } from "./use-store";
import { useToast } from "./use-toast";

interface SurveyDownload {
  isDownloading: boolean;
  startDownload: () => void;
}

export function useSurveyDownload({ id: surveyId, title }: Survey): SurveyDownload {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const isDownloading = useAppSelector((state) => state.surveys.downloadingSurveyIds.includes(surveyId));

  function startDownload(): void {
    dispatch(downloadSurvey(surveyId)).catch((error: unknown) =>
      showError(error, t("surveys.downloadFailed", { title })),
    );
  }

  return { isDownloading, startDownload };
}
