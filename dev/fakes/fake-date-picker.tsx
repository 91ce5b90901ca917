import type { ReactNode } from "react";
import type { DatePickerProps } from "@/lib/device/date-picker";

/** The browser's own date or time input. */
export function FakeDatePicker({
  mode,
  value,
  accentColor,
  isDark,
  onChange,
  confirmButton,
}: DatePickerProps): ReactNode {
  return (
    <>
      <input
        type={mode}
        aria-label={mode === "date" ? "Date picker" : "Time picker"}
        autoFocus
        defaultValue={value}
        max={mode === "date" ? "9999-12-31" : undefined}
        onChange={(event) => {
          if (event.target.value) onChange(event.target.value);
        }}
        style={{
          padding: 16,
          border: `1px dashed ${accentColor}`,
          borderRadius: 14,
          font: "16px system-ui, sans-serif",
          colorScheme: isDark ? "dark" : "light",
        }}
      />
      {confirmButton}
    </>
  );
}
