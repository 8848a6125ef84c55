import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import type { DatePickerProps } from "../../domain/dependencies/DatePicker";
import { useTheme } from "../../theme/ThemeProvider";
import { DatePickerDialog } from "./DatePickerDialog";
import { formatPickedDate, parsePickerDates } from "./pickerDates";

/** The calendar also reports a value when its month or year changes, so "Done" confirms it. */
export function IosDatePicker({ onSelect, onDismiss, ...dates }: DatePickerProps) {
  const { colorScheme, colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(dates.value);

  return (
    <DatePickerDialog onConfirm={() => onSelect(selectedDate)} onDismiss={onDismiss}>
      <DateTimePicker
        {...parsePickerDates({ ...dates, value: selectedDate })}
        testID="calendar"
        mode="date"
        display="inline"
        themeVariant={colorScheme}
        accentColor={colors.accentText}
        onValueChange={(_event, date) => setSelectedDate(formatPickedDate(date))}
      />
    </DatePickerDialog>
  );
}
