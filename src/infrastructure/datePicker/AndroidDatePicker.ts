import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import type { DatePickerProps } from "../../domain/dependencies/DatePicker";
import { formatPickedDate, parsePickerDates } from "./pickerDates";

/** Uses the imperative API: the library's component resets the dialog when a callback changes. */
export function AndroidDatePicker({ onSelect, onDismiss, ...dates }: DatePickerProps) {
  const [initialDates] = useState(() => parsePickerDates(dates));
  const handleSelect = useEffectEvent((date: Date) => onSelect(formatPickedDate(date)));
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initialDates,
      mode: "date",
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss("date");
  }, [initialDates]);

  return null;
}
