import { hasAppearance } from "@cairnfield/form-engine";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RepeatTable } from "@/components/repeat/repeat-table";
import { RowCard } from "@/components/repeat/row-card";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { Panel } from "@/components/ui/panel";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useTextDirection } from "@/contexts/text-direction-context";
import { useRepeat } from "@/hooks/use-repeat";
import { useAppDispatch } from "@/hooks/use-store";
import { addRow } from "@/store/answer-thunks";
import { positionChanged } from "@/store/form-slice";
import type { QuestionInputProps } from "./question-input-props";

// The page shows the newest rows, which keeps "Add" within reach. A sheet lists them all.
const MAX_INLINE_ROW_COUNT = 20;

export function RepeatQuestion({ question, path, label }: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const survey = useCompiledSurvey();
  const direction = useTextDirection();
  const { rowIds, canAddRow, canDeleteRow } = useRepeat(path);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const inlineRowIds = rowIds.slice(-MAX_INLINE_ROW_COUNT);
  const omittedRowCount = rowIds.length - inlineRowIds.length;
  const isTable = hasAppearance(question, "table");

  function openRow(rowId: string): void {
    dispatch(positionChanged({ rowId }));
  }

  return (
    <View style={styles.question}>
      {rowIds.length === 0 && (
        <Panel style={styles.emptyPanel}>
          <IconTile icon={isTable ? "grid-outline" : "albums-outline"} />
          <Text isMuted isCentered>
            {t(canAddRow ? "repeat.empty" : "repeat.emptyFixed")}
          </Text>
        </Panel>
      )}
      {omittedRowCount > 0 && (
        <Button
          label={t("repeat.showAll", { rowCount: rowIds.length })}
          icon="list-outline"
          variant="outline"
          isCompact
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isTable && rowIds.length > 0 && (
        <RepeatTable
          repeatName={path.name}
          rowIds={inlineRowIds}
          rowCount={rowIds.length}
          hint={t(canDeleteRow ? "repeat.editOrDeleteHint" : "repeat.editHint")}
          onOpenRow={openRow}
        />
      )}
      {!isTable &&
        inlineRowIds.map((rowId, index) => (
          <RowCard key={rowId} rowId={rowId} rowNumber={omittedRowCount + index + 1} onOpenRow={openRow} />
        ))}
      {canAddRow && (
        <Button
          label={t("repeat.add")}
          icon="add-circle-outline"
          variant="tonal"
          onPress={() => dispatch(addRow(survey, path))}
        />
      )}
      {canDeleteRow && !canAddRow && (
        <Text variant="secondary" isMuted>
          {t("repeat.limitReached")}
        </Text>
      )}
      {isSheetOpen && (
        <BottomSheet title={label} isFullHeight onClose={() => setIsSheetOpen(false)}>
          <FlashList
            data={rowIds}
            renderItem={({ item: rowId, index }) => (
              <View style={[styles.sheetCell, { direction }]}>
                <RowCard rowId={rowId} rowNumber={index + 1} onOpenRow={openRow} />
              </View>
            )}
          />
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.md },
  emptyPanel: { alignItems: "center", padding: spacing.xxl },
  sheetCell: { paddingBottom: spacing.sm },
});
