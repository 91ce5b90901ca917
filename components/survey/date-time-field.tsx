import { formatCalendarDate, formatClockTime, splitDatetime } from "@cairnfield/form-text";
import { formatISO, isMatch } from "date-fns";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { PickerField } from "@/components/ui/picker-field";
import { Row } from "@/components/ui/row";
import { radius } from "@/constants/design-tokens";
import { useDeviceServices } from "@/contexts/services-context";
import { useColors } from "@/contexts/theme-context";

const MODES = {
  date: { icon: "calendar-outline", pattern: "yyyy-MM-dd", formatValue: formatCalendarDate },
  time: { icon: "time-outline", pattern: "HH:mm", formatValue: formatClockTime },
} as const;

interface DateTimeFieldProps {
  mode: keyof typeof MODES;
  label: string;
  /** In the mode's pattern, or "" when unanswered. */
  value: string;
  hasError: boolean;
  isReadOnly: boolean;
  onChange: (value: string) => void;
  /** Adds the "Today" or "Now" chip. */
  onUseCurrent?: () => void;
}

export function DateTimeField({
  mode,
  label,
  value,
  hasError,
  isReadOnly,
  onChange,
  onUseCurrent,
}: DateTimeFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const { DatePicker, clock } = useDeviceServices();
  // The date or time at which the picker was opened, or undefined while it is closed.
  const [openedAt, setOpenedAt] = useState<string>();
  const { icon, pattern, formatValue } = MODES[mode];
  const pickerValue = openedAt !== undefined && isMatch(value, pattern) ? value : openedAt;

  function togglePicker(): void {
    Keyboard.dismiss();
    setOpenedAt(openedAt === undefined ? splitDatetime(formatISO(clock.getCurrentTime()))[mode] : undefined);
  }

  function confirmValue(confirmedValue: string): void {
    if (confirmedValue !== value) onChange(confirmedValue);
    setOpenedAt(undefined);
  }

  return (
    <>
      <Row gap="sm" isWrapping>
        <View style={styles.field}>
          <PickerField
            label={label}
            icon={icon}
            value={formatValue(t, value)}
            placeholder={t(`form.${mode}Placeholder`)}
            isOpen={pickerValue !== undefined}
            hasError={hasError}
            isReadOnly={isReadOnly}
            onPress={togglePicker}
          />
        </View>
        {onUseCurrent && !isReadOnly && (
          <Button
            label={t(mode === "date" ? "form.today" : "form.now")}
            variant="tonal"
            isCompact
            onPress={onUseCurrent}
            style={styles.chip}
          />
        )}
      </Row>
      {pickerValue !== undefined && (
        <DatePicker
          mode={mode}
          value={pickerValue}
          confirmButton={
            <Button
              label={t("common.done")}
              variant="tonal"
              isCompact
              onPress={() => confirmValue(pickerValue)}
            />
          }
          language={i18n.language}
          accentColor={colors.primary}
          isDark={colors.isDark}
          onChange={onChange}
          onClose={() => setOpenedAt(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: "100%" },
  chip: { borderRadius: radius.full },
});
