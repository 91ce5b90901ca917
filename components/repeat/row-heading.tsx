import type { RowPosition } from "@cairnfield/form-engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DeleteButton } from "@/components/shared/delete-button";
import { RichText } from "@/components/survey/rich-text";
import { GradientPanel } from "@/components/ui/panel";
import { RowContent } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useColors } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useRepeat } from "@/hooks/use-repeat";
import { useQuestionTexts } from "@/hooks/use-survey-text";

interface RowHeadingProps {
  row: RowPosition;
  /** Called once the user has confirmed. */
  onDelete: () => void;
}

export function RowHeading({ row: { repeatPath, index }, onDelete }: RowHeadingProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { label } = useQuestionTexts(repeatPath);
  const { rowIds, canDeleteRow } = useRepeat(repeatPath);
  const rowNumber = index + 1;
  const title = t("repeat.rowPosition", { rowNumber, rowCount: rowIds.length });
  useAnnouncement(title);

  return (
    <GradientPanel style={styles.heading}>
      <RowContent>
        <RichText segments={label} variant="secondaryStrong" color={colors.tones.primary.foreground} />
        <Text role="heading" variant="title">
          {title}
        </Text>
      </RowContent>
      {canDeleteRow && (
        <DeleteButton
          label={t("repeat.deleteRow")}
          confirmationTitle={t("repeat.confirmDelete", { rowNumber })}
          onDelete={onDelete}
        />
      )}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: spacing.sm,
    paddingStart: spacing.lg,
  },
});
