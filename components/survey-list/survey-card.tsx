import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CountPills } from "@/components/responses/count-pills";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Panel } from "@/components/ui/panel";
import { Pill } from "@/components/ui/pill";
import { Row, RowContent } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useIsTextLarge } from "@/hooks/use-font-scale";
import { useResponseCounts } from "@/hooks/use-response-counts";
import { useSurveyDownload } from "@/hooks/use-survey-download";
import { useHasQuickCapture } from "@/hooks/use-survey-features";
import type { Survey } from "@/lib/db/repositories/survey-repository";
import { countUnsentResponses } from "@/lib/services/response-counts";
import { acceptsNewResponses, hasUpdate } from "@/lib/services/survey-service";
import { SurveyVersionLine } from "./survey-version-line";

interface SurveyCardProps {
  survey: Survey;
  onOpen: () => void;
}

function getSurveyIcon(isPublic: boolean, hasQuickCapture: boolean): IconName {
  if (isPublic) return "globe-outline";
  return hasQuickCapture ? "flash-outline" : "clipboard-outline";
}

export function SurveyCard({ survey, onOpen }: SurveyCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const counts = useResponseCounts(survey.id);
  const { isDownloading, startDownload } = useSurveyDownload(survey);
  const hasQuickCapture = useHasQuickCapture(survey);
  const isDownloaded = survey.downloadedVersion !== null;
  const isPublic = survey.access === "public";
  const hasPills =
    countUnsentResponses(counts) > 0 || hasUpdate(survey) || isPublic || !acceptsNewResponses(survey);

  function handlePress(): void {
    if (!isDownloaded) startDownload();
    onOpen();
  }

  return (
    <View style={styles.card}>
      <Panel onPress={handlePress} style={styles.card}>
        <Row style={[styles.heading, !isDownloaded && styles.headingBesideButton]}>
          {!isTextLarge && (
            <IconTile
              icon={getSurveyIcon(isPublic, hasQuickCapture)}
              tone={isDownloaded ? "primary" : "neutral"}
            />
          )}
          <RowContent>
            <Text variant="label">{survey.title}</Text>
            <SurveyVersionLine survey={survey} variant="secondary" />
          </RowContent>
          {isDownloaded && <Icon name="chevron-forward" color={colors.secondaryText} />}
        </Row>
        {hasPills && (
          <Row gap="sm" isWrapping>
            <CountPills counts={counts} />
            {hasUpdate(survey) && (
              <Pill tone="primary" icon="arrow-down-circle-outline" label={t("surveys.updateAvailable")} />
            )}
            {isPublic && <Pill tone="neutral" icon="people-outline" label={t("surveys.public")} />}
            {!acceptsNewResponses(survey) && (
              <Pill
                tone="neutral"
                icon="lock-closed-outline"
                label={t(survey.isShared ? "surveys.closed" : "surveys.notShared")}
              />
            )}
          </Row>
        )}
      </Panel>
      {/* A sibling of the panel, because screen readers cannot reach a button inside a button. */}
      {!isDownloaded && (
        <View style={styles.downloadButton}>
          <IconButton
            icon="download-outline"
            variant="tonal"
            label={t("surveys.downloadNamed", { title: survey.title })}
            isBusy={isDownloading}
            onPress={startDownload}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  heading: { minHeight: size.minTarget },
  headingBesideButton: { paddingRight: size.minTarget + spacing.sm },
  downloadButton: { position: "absolute", top: spacing.md + 1, right: spacing.md + 1 },
});
