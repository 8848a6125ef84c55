import { endOfDay } from "date-fns/endOfDay";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { DatePickerProps } from "../../domain/dependencies/DatePicker";

// The native pickers work in the phone's time zone, so both conversions are local. `new Date(text)`
// and `toISOString` use UTC, which shifts the date by a day.

type CalendarDates = Pick<DatePickerProps, "value" | "minimumDate" | "maximumDate">;
type PickerDates = { value: Date; minimumDate?: Date; maximumDate?: Date };

export function parsePickerDates({ value, minimumDate, maximumDate }: CalendarDates): PickerDates {
  return {
    value: parseISO(value),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
  };
}

export function formatPickedDate(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd");
}
