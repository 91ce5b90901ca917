import { downloadSurvey } from "@/store/surveys-slice";
import { useAppDispatch, useAppSelector } from "./use-store";
import { useToast } from "./use-toast";

interface SurveyDownload {
  isDownloading: boolean;
  startDownload: () => void;
}

export function useSurveyDownload(surveyId: string): SurveyDownload {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const isDownloading = useAppSelector((state) => state.surveys.downloadingSurveyIds.includes(surveyId));
  return { isDownloading, startDownload: () => void dispatch(downloadSurvey(surveyId)).catch(showError) };
}
