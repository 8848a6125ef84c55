import { useEffect, useEffectEvent } from "react";
import type { DatePickerProps } from "../../../src/domain/dependencies/DatePicker";

/** The picker answers as soon as it opens, and rejects a date that a user could not select. */
export function createFakeDatePicker() {
  let nextDate: string | null = null;

  function DatePicker({ minimumDate, maximumDate, onSelect, onDismiss }: DatePickerProps) {
    const submitSelection = useEffectEvent(() => {
      if (nextDate === null) return onDismiss();
      if ((minimumDate && nextDate < minimumDate) || (maximumDate && nextDate > maximumDate)) {
        throw new Error(`Date ${nextDate} is outside the range ${minimumDate} to ${maximumDate}.`);
      }
      onSelect(nextDate);
    });
    useEffect(() => void submitSelection(), []);
    return null;
  }

  return {
    DatePicker,
    /** Sets the date that the user selects. Null, the default, dismisses the picker. */
    setNextDate(date: string | null): void {
      nextDate = date;
    },
  };
}
