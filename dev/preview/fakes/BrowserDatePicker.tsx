import { useRef } from "react";
import type { DatePickerProps } from "../../../src/domain/dependencies/DatePicker";
import { DatePickerDialog } from "../../../src/infrastructure/datePicker/DatePickerDialog";
import { useTheme } from "../../../src/theme/ThemeProvider";

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const { colorScheme } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate(): void {
    if (inputRef.current?.reportValidity()) onSelect(inputRef.current.value);
  }

  return (
    <DatePickerDialog onConfirm={confirmDate} onDismiss={onDismiss}>
      <input
        ref={inputRef}
        type="date"
        aria-label="Selected date"
        required
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        style={{ colorScheme, marginTop: 16, padding: 12, fontSize: 18 }}
      />
    </DatePickerDialog>
  );
}
