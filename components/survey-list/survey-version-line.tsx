import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useColors } from "@/contexts/theme-context";
import type { Survey } from "@/lib/db/repositories/survey-repository";

interface SurveyVersionLineProps {
  survey: Survey;
  isDownloading?: boolean;
  variant: "secondary" | "caption";
}

export function SurveyVersionLine({ survey, isDownloading, variant }: SurveyVersionLineProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isDownloaded = survey.downloadedVersion !== null;
  const downloadLabel = t(isDownloaded ? "surveys.downloaded" : "surveys.notDownloaded");

  return (
    <Row gap="xs" isWrapping style={styles.line}>
      <Text variant={variant} isMuted>
        {`${t("surveys.version", { version: survey.downloadedVersion ?? survey.latestVersion })} ·`}
      </Text>
      <Row gap="xs" style={styles.downloadState}>
        {isDownloaded && !isDownloading && (
          <Icon name="checkmark-circle" size={15} color={colors.tones.success.foreground} />
        )}
        <Text variant={variant} isMuted>
          {isDownloading ? t("surveys.downloading") : downloadLabel}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  downloadState: { maxWidth: "100%" },
});
