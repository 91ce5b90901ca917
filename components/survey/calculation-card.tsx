import type { QuestionPath } from "@cairnfield/form-engine";
import { formatAnswer, getPlainText } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FieldError } from "@/components/ui/field-error";
import { IconTile } from "@/components/ui/icon-tile";
import { GradientPanel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useFormSelector } from "@/hooks/use-form-selector";
import { useQuestionError } from "@/hooks/use-question-error";
import { useQuestionTexts } from "@/hooks/use-survey-text";
import { RichText } from "./rich-text";

const MAX_FIGURE_LENGTH = 12;
const EMPTY_FIGURE = "–";

interface CalculationCardProps {
  path: QuestionPath;
}

export function CalculationCard({ path }: CalculationCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { label, hint } = useQuestionTexts(path);
  const result = useFormSelector((form) => formatAnswer(form, path));
  const error = useQuestionError(path);

  return (
    <View style={styles.question}>
      <GradientPanel
        role="status"
        accessible
        aria-label={`${getPlainText(label)}: ${result || t("form.notCalculated")}`}
        style={styles.card}
      >
        <IconTile icon="calculator-outline" size={size.minTarget} backgroundColor={colors.background} />
        <Row gap="sm" justify="space-between" isWrapping style={styles.content}>
          <View style={styles.texts}>
            <RichText segments={label} variant="label" />
            <Text variant="secondary" isMuted>
              {getPlainText(hint) || t(result ? "form.calculated" : "form.notCalculated")}
            </Text>
          </View>
          <Text
            variant={result.length > MAX_FIGURE_LENGTH ? "title" : "figure"}
            color={colors.tones.primary.foreground}
          >
            {result || EMPTY_FIGURE}
          </Text>
        </Row>
      </GradientPanel>
      {error && <FieldError {...error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.sm },
  card: { flexDirection: "row", alignItems: "center", padding: spacing.lg },
  content: { flex: 1 },
  texts: { maxWidth: "100%" },
});
