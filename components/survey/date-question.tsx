import { formatISO, isValid, parseISO } from "date-fns";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { PickerField } from "@/components/ui/picker-field";
import { Row } from "@/components/ui/row";
import { radius, spacing } from "@/constants/design-tokens";
import { useDeviceServices } from "@/contexts/services-context";
import { useColors } from "@/contexts/theme-context";
import type { Clock } from "@/lib/device/clock";
import { formatCalendarDate, getScalarText } from "@/lib/i18n/form-text";
import { ClearAnswerButton } from "./clear-answer-button";
import type { QuestionInputProps } from "./question-input-props";

function getCurrentDate(clock: Clock): string {
  return formatISO(clock.getCurrentTime(), { representation: "date" });
}

export function DateQuestion(props: QuestionInputProps): ReactNode {
  const { label, value, hasError, isReadOnly, onChange } = props;
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const { DatePicker, clock } = useDeviceServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const calendarDate = getScalarText(value);
  const pickerDate = isValid(parseISO(calendarDate)) ? calendarDate : getCurrentDate(clock);

  function confirmPickerDate(): void {
    onChange(pickerDate);
    setIsPickerOpen(false);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View style={styles.question}>
      <Row gap="sm" isWrapping>
        <View style={styles.field}>
          <PickerField
            label={label}
            icon="calendar-outline"
            value={formatCalendarDate(t, calendarDate)}
            placeholder={t("form.datePlaceholder")}
            isOpen={isPickerOpen}
            hasError={hasError}
            isReadOnly={isReadOnly}
            onPress={togglePicker}
          />
        </View>
        {!isReadOnly && (
          <Button
            label={t("form.today")}
            variant="tonal"
            isCompact
            onPress={() => onChange(getCurrentDate(clock))}
            style={styles.todayChip}
          />
        )}
      </Row>
      {isPickerOpen && (
        <DatePicker
          value={pickerDate}
          confirmButton={
            <Button label={t("common.done")} variant="tonal" isCompact onPress={confirmPickerDate} />
          }
          language={i18n.language}
          accentColor={colors.primary}
          isDark={colors.isDark}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <ClearAnswerButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.sm },
  field: { flexGrow: 1, maxWidth: "100%" },
  todayChip: { borderRadius: radius.full },
});
