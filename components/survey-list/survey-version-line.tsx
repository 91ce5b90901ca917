import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useSurveyDownload } from "@/hooks/use-survey-download";
import type { Survey } from "@/lib/db/repositories/survey-repository";

const DOWNLOAD_APPEARANCE = {
  downloaded: { icon: "checkmark-circle", tone: "success" },
  downloading: { icon: "arrow-down-circle", tone: "info" },
  notDownloaded: { icon: "cloud-outline", tone: "neutral" },
} as const;

interface SurveyVersionLineProps {
  survey: Survey;
  variant: "secondary" | "caption";
}

export function SurveyVersionLine({ survey, variant }: SurveyVersionLineProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { isDownloading } = useSurveyDownload(survey);
  const storedStatus = survey.downloadedVersion === null ? "notDownloaded" : "downloaded";
  const downloadStatus = isDownloading ? "downloading" : storedStatus;
  const { icon, tone } = DOWNLOAD_APPEARANCE[downloadStatus];

  return (
    <View style={styles.line}>
      <Text variant={variant} isMuted>
        {t("surveys.version", { version: survey.downloadedVersion ?? survey.latestVersion })}
      </Text>
      <Row gap="xs" style={styles.downloadStatus}>
        <Icon name={icon} size={15} color={colors.tones[tone].foreground} />
        <Text variant={variant} isMuted>
          {t(`surveys.${downloadStatus}`)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  downloadStatus: { maxWidth: "100%" },
});
