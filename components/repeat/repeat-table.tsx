import {
  getGenericLabel,
  getQuestionState,
  listRowQuestions,
  type Question,
  type QuestionType,
} from "@cairnfield/form-engine";
import { findRowErrorText, formatAnswer } from "@cairnfield/form-text";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Text, type TextProps } from "@/components/ui/text";
import { size, spacing } from "@/constants/design-tokens";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useColors } from "@/contexts/theme-context";
import { useFontScale } from "@/hooks/use-font-scale";
import { useFormSelector } from "@/hooks/use-form-selector";
import { useFormLanguage } from "@/hooks/use-survey-text";
import { RowChevron, type RepeatRowProps } from "./row-card";

const MAX_COLUMN_COUNT = 12;
const NUMERIC_TYPES: QuestionType[] = ["integer", "decimal", "range", "calculate"];
// Minimum widths at the default text size. The table scrolls sideways when they do not fit.
const INDEX_COLUMN_WIDTH_DP = 44;
const NUMERIC_COLUMN_WIDTH_DP = 84;
const TEXT_COLUMN_WIDTH_DP = 104;
const CHEVRON_COLUMN_WIDTH_DP = 30;

interface RepeatTableProps {
  repeatName: string;
  /** The rows to draw, which end with the repeat's last. Not empty. */
  rowIds: readonly string[];
  rowCount: number;
  hint: string;
  onOpenRow: (rowId: string) => void;
}

interface TableRowProps extends RepeatRowProps {
  columns: Question[];
  headings: string[];
}

function getColumnWidth({ type }: Question): number {
  return NUMERIC_TYPES.includes(type) ? NUMERIC_COLUMN_WIDTH_DP : TEXT_COLUMN_WIDTH_DP;
}

function TableCell({ column, ...textProps }: TextProps & { column: Question }): ReactNode {
  return (
    <View style={{ flex: getColumnWidth(column) }}>
      <Text
        {...textProps}
        numberOfLines={3}
        style={[styles.cell, NUMERIC_TYPES.includes(column.type) && styles.numericCell]}
      />
    </View>
  );
}

function TableRow({ rowId, rowNumber, columns, headings, onOpenRow }: TableRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const errorText = useFormSelector((form) => findRowErrorText(form, rowId));
  const cells = useFormSelector((form) =>
    columns.map(({ name }) =>
      getQuestionState(form.formState, { name, rowId }).isRelevant ? formatAnswer(form, { name, rowId }) : "",
    ),
  );
  const spokenCells = headings.map(
    (heading, index) => `${heading}: ${cells[index] || t("form.notAnswered")}`,
  );
  const backgroundColor = errorText ? colors.tones.error.container : colors.background;

  return (
    <View style={[styles.divider, { backgroundColor, borderColor: colors.border }]}>
      <ScalePressable
        aria-label={[t("repeat.rowNumber", { rowNumber }), ...spokenCells, errorText]
          .filter(Boolean)
          .join(", ")}
        onPress={() => onOpenRow(rowId)}
        style={styles.row}
      >
        <View style={styles.indexCell}>
          {errorText !== undefined && (
            <Icon name="alert-circle" size={18} color={colors.tones.error.foreground} />
          )}
          <Text variant="secondaryStrong" isMuted>
            {rowNumber}
          </Text>
        </View>
        {columns.map((column, index) => (
          <TableCell key={column.name} column={column} isMuted={!cells[index]}>
            {cells[index] || t("repeat.emptyCell")}
          </TableCell>
        ))}
        <View style={styles.chevronCell}>
          <RowChevron />
        </View>
      </ScalePressable>
    </View>
  );
}

export function RepeatTable({ repeatName, rowIds, rowCount, hint, onOpenRow }: RepeatTableProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const fontScale = useFontScale();
  const survey = useCompiledSurvey();
  const language = useFormLanguage();
  const columns = listRowQuestions(survey, repeatName)
    .filter(({ type }) => type !== "note")
    .slice(0, MAX_COLUMN_COUNT);
  const headings = columns.map(({ name }) => getGenericLabel(survey, name, language) || name);
  const cellsWidthDp = columns.reduce(
    (total, column) => total + getColumnWidth(column),
    INDEX_COLUMN_WIDTH_DP,
  );
  const tableWidthDp = cellsWidthDp * fontScale + CHEVRON_COLUMN_WIDTH_DP;
  const [visibleWidthDp, setVisibleWidthDp] = useState(Infinity);
  const headingProps: TextProps = { variant: "secondaryStrong", color: colors.tones.primary.foreground };

  return (
    <Panel style={styles.table}>
      {tableWidthDp > visibleWidthDp && (
        <Row gap="sm" style={styles.scrollHint}>
          <Icon name="swap-horizontal" size={18} color={colors.secondaryText} />
          <Text variant="caption" isMuted>
            {t("repeat.scrollHint")}
          </Text>
        </Row>
      )}
      <ScrollView
        testID="repeat-table"
        onLayout={({ nativeEvent }) => setVisibleWidthDp(nativeEvent.layout.width)}
        horizontal
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View style={[styles.grow, { width: tableWidthDp }]}>
          <View aria-hidden style={[styles.row, { backgroundColor: colors.tones.primary.container }]}>
            <View style={styles.indexCell}>
              <Text {...headingProps}>{t("repeat.indexHeading")}</Text>
            </View>
            {columns.map((column, index) => (
              <TableCell key={column.name} column={column} {...headingProps}>
                {headings[index]}
              </TableCell>
            ))}
            <View style={styles.chevronCell} />
          </View>
          {rowIds.map((rowId, index) => (
            <TableRow
              key={rowId}
              rowId={rowId}
              rowNumber={rowCount - rowIds.length + index + 1}
              columns={columns}
              headings={headings}
              onOpenRow={onOpenRow}
            />
          ))}
        </View>
      </ScrollView>
      <Row
        justify="space-between"
        isWrapping
        style={[styles.divider, styles.footer, { borderColor: colors.border }]}
      >
        <Text variant="secondaryStrong">{t("repeat.rowCount", { count: rowCount })}</Text>
        <Text variant="secondary" isMuted>
          {hint}
        </Text>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, padding: 0, overflow: "hidden" },
  scrollHint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  grow: { flexGrow: 1 },
  row: { minHeight: size.control, flexDirection: "row", alignItems: "center", paddingVertical: spacing.sm },
  divider: { borderTopWidth: 1 },
  indexCell: { flex: INDEX_COLUMN_WIDTH_DP, alignItems: "center" },
  cell: { paddingStart: spacing.md },
  numericCell: { paddingStart: 0, paddingEnd: spacing.md, textAlign: "right", fontVariant: ["tabular-nums"] },
  chevronCell: { width: CHEVRON_COLUMN_WIDTH_DP },
  footer: { rowGap: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
