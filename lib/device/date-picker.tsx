import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";

type PickerMode = "date" | "time";

export interface DatePickerProps {
  mode: PickerMode;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  language: string;
  accentColor: string;
  isDark: boolean;
  onChange: (value: string) => void;
  /** Called when a dialog closes. */
  onClose: () => void;
  /** Shown under an inline picker, which reports nothing for the value that it opens on. */
  confirmButton: ReactNode;
}

// The pickers exchange instants. Fixing their zone keeps the value independent of the device's.
const PICKER_TIME_ZONE = "UTC";
// Any day would do, except 1970-01-01: a timestamp of 0 counts as no value.
const TIME_MODE_DAY = "2001-01-15";

function convertToInstant(value: string, mode: PickerMode): Date {
  return new Date(mode === "date" ? `${value}T12:00:00Z` : `${TIME_MODE_DAY}T${value}:00Z`);
}

function convertToValue(instant: Date, mode: PickerMode): string {
  const timestamp = instant.toISOString();
  return mode === "date"
    ? timestamp.slice(0, "YYYY-MM-DD".length)
    : timestamp.slice("YYYY-MM-DDT".length, "YYYY-MM-DDTHH:mm".length);
}

function AndroidPickerDialog({ mode, value, onChange, onClose }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: convertToInstant(value, mode),
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, instant) => {
        onChange(convertToValue(instant, mode));
        onClose();
      },
      onDismiss: onClose,
      onError: (error) => {
        console.warn(`opening the ${mode} dialog failed`, error);
        onClose();
      },
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosInlinePicker({
  mode,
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
        style={styles.picker}
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={convertToInstant(value, mode)}
        timeZoneName={PICKER_TIME_ZONE}
        // An explicit locale overrides the device's 12/24-hour setting.
        locale={mode === "date" ? language : undefined}
        accentColor={accentColor}
        themeVariant={isDark ? "dark" : "light"}
        onValueChange={(_event, instant) => onChange(convertToValue(instant, mode))}
      />
      {confirmButton}
    </>
  );
}

export const NativeDatePicker = Platform.OS === "android" ? AndroidPickerDialog : IosInlinePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
