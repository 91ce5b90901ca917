import type { ReactNode } from "react";
import type { DatePickerProps } from "@/lib/device/date-picker";

/** The browser's own date input. */
export function FakeDatePicker({
  value,
  accentColor,
  isDark,
  onChange,
  confirmButton,
}: DatePickerProps): ReactNode {
  return (
    <>
      <input
        type="date"
        aria-label="Date picker"
        autoFocus
        defaultValue={value}
        max="9999-12-31"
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
