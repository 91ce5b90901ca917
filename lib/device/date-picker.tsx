import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";

export interface DatePickerProps {
  /** `YYYY-MM-DD` */
  value: string;
  language: string;
  accentColor: string;
  isDark: boolean;
  onChange: (value: string) => void;
  /** Called when a dialog closes. */
  onClose: () => void;
  /** Shown under an inline picker, which reports nothing for the date that it opens on. */
  confirmButton: ReactNode;
}

// The pickers exchange instants. Fixing their zone keeps the calendar date independent of the device's.
const PICKER_TIME_ZONE = "UTC";

function convertToInstant(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00Z`);
}

function convertToCalendarDate(instant: Date): string {
  return instant.toISOString().slice(0, "YYYY-MM-DD".length);
}

function AndroidDateDialog({ value, onChange, onClose }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value: convertToInstant(value),
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, instant) => {
        onChange(convertToCalendarDate(instant));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosInlineCalendar({
  value,
  language,
  accentColor,
  isDark,
  onChange,
  confirmButton,
}: DatePickerProps): ReactNode {
  return (
    <>
      <DateTimePicker
        style={styles.calendar}
        mode="date"
        display="inline"
        value={convertToInstant(value)}
        timeZoneName={PICKER_TIME_ZONE}
        locale={language}
        accentColor={accentColor}
        themeVariant={isDark ? "dark" : "light"}
        onValueChange={(_event, instant) => onChange(convertToCalendarDate(instant))}
      />
      {confirmButton}
    </>
  );
}

export const NativeDatePicker = Platform.OS === "android" ? AndroidDateDialog : IosInlineCalendar;

const styles = StyleSheet.create({
  calendar: { alignSelf: "center" },
});
