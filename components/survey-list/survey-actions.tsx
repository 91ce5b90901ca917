import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Grid } from "@/components/ui/grid";
import { Notice } from "@/components/ui/notice";
import { spacing } from "@/constants/design-tokens";
import { useSurveyDownload } from "@/hooks/use-survey-download";
import type { Survey } from "@/lib/db/repositories/survey-repository";
import { acceptsNewResponses, hasUpdate } from "@/lib/services/survey-service";
import { SurveyActionTile } from "./survey-action-tile";

interface SurveyActionsProps {
  survey: Survey;
  onStartResponse: () => void;
  /** Given for a survey that has quick capture. */
  onStartQuickCapture?: () => void;
}

/** What the user can do with a survey in its current state: download it, update it or answer it. */
export function SurveyActions({
  survey,
  onStartResponse,
  onStartQuickCapture,
}: SurveyActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isDownloading, startDownload } = useSurveyDownload(survey);

  if (!acceptsNewResponses(survey)) {
    const reason = survey.isShared ? "closed" : "notShared";
    return (
      <Notice
        tone="warning"
        icon="lock-closed-outline"
        title={t(`surveyHome.${reason}.title`)}
        message={t("surveyHome.notShared.message")}
      />
    );
  }
  if (survey.downloadedVersion === null) {
    return (
      <SurveyActionTile
        icon="download-outline"
        title={t(isDownloading ? "surveys.downloading" : "surveyHome.download.title")}
        description={t("surveyHome.download.description")}
        isBusy={isDownloading}
        onPress={startDownload}
      />
    );
  }
  return (
    <>
      {hasUpdate(survey) && (
        <Notice
          tone="primary"
          icon="arrow-down-circle-outline"
          title={t("surveys.updateAvailable")}
          message={t("surveyHome.update.message", { version: survey.latestVersion })}
          action={{ label: t("surveyHome.update.action"), isBusy: isDownloading, onPress: startDownload }}
        />
      )}
      <Grid columnCounts={[2]} minColumnWidthDp={138} gapDp={spacing.md}>
        <SurveyActionTile
          isNarrow={onStartQuickCapture !== undefined}
          icon="add"
          title={t("surveyHome.newResponse.title")}
          description={t("surveyHome.newResponse.description")}
          onPress={onStartResponse}
        />
        {onStartQuickCapture && (
          <SurveyActionTile
            icon="flash"
            title={t("quickCapture.title")}
            description={t("quickCapture.description")}
            isSecondary
            isNarrow
            onPress={onStartQuickCapture}
          />
        )}
      </Grid>
    </>
  );
}
