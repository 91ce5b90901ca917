import { getLanguageAbbreviation, getSurveyLanguageName } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ScreenHeader } from "@/components/shared/screen-header";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Panel } from "@/components/ui/panel";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { radius, size, spacing } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useColors } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useFormPages } from "@/hooks/use-form-pages";
import { useFormLanguage } from "@/hooks/use-survey-text";
import { SaveStatusMark } from "./save-status-mark";

interface FormHeaderProps {
  backLabel: string;
  onBack: () => void;
  onOpenLanguages: () => void;
  onOpenMenu: () => void;
}

export function FormHeader({ backLabel, onBack, onOpenLanguages, onOpenMenu }: FormHeaderProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { definition } = useCompiledSurvey();
  const language = useFormLanguage();
  const { pages, pageIndex } = useFormPages();
  const pageNumber = pageIndex + 1;
  const pageCount = pages.length;
  const pageNumberText = t("form.pageNumber", { pageNumber, pageCount });
  useAnnouncement(pageCount > 0 ? pageNumberText : undefined);

  const actions = (
    <>
      {definition.languages.length > 1 && (
        <Panel
          aria-label={`${t("form.language")}: ${getSurveyLanguageName(t, definition.languages, language)}`}
          onPress={onOpenLanguages}
          style={styles.languageButton}
        >
          <Icon name="language" color={colors.text} />
          <Text variant="secondaryStrong" allowFontScaling={false}>
            {getLanguageAbbreviation(language)}
          </Text>
        </Panel>
      )}
      <IconButton icon="ellipsis-vertical" label={t("form.menu")} onPress={onOpenMenu} />
    </>
  );

  return (
    <ScreenHeader
      title={definition.title}
      subtitle={<SaveStatusMark />}
      actions={actions}
      backLabel={backLabel}
      onBack={onBack}
    >
      {pageCount > 0 && (
        <Row style={styles.progress}>
          <ProgressBar label={t("form.progress")} value={pageNumber} maxValue={pageCount} />
          <Text variant="captionStrong" isMuted>
            {pageNumberText}
          </Text>
        </Row>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  languageButton: {
    minHeight: size.minTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginRight: -spacing.xs,
    paddingVertical: 0,
    borderRadius: radius.full,
  },
  progress: { paddingHorizontal: spacing.xl, paddingBottom: 10 },
});
