import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/icon";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Text } from "@/components/ui/text";
import { size, spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import type { QuestionInputProps } from "./question-input-props";

interface ClearAnswerButtonProps extends QuestionInputProps {
  /** With no other choice to change to, even a required answer can be cleared. */
  hasOneChoice?: boolean;
}

/** Empties an optional answer whose own control cannot be emptied, such as a radio group or a date. */
export function ClearAnswerButton({
  question,
  label,
  value,
  hasError,
  isReadOnly,
  onChange,
  hasOneChoice,
}: ClearAnswerButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  // A default can put a value in a required question that its control cannot show or remove.
  if (value === undefined || isReadOnly || (question.required && !hasError && !hasOneChoice)) return null;

  return (
    <ScalePressable
      aria-label={`${t("form.clearAnswer")}: ${label}`}
      onPress={() => onChange(undefined)}
      style={styles.button}
    >
      <Icon name="close-circle-outline" color={colors.secondaryText} />
      <Text variant="secondaryStrong" isMuted>
        {t("form.clearAnswer")}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.minTarget,
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
});
