// A calendar date is a `YYYY-MM-DD` string. It has no time zone, and sorts as text.
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";

/** `pattern` uses date-fns tokens, such as "EEEE d MMMM". */
export function formatCalendarDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), "yyyy-MM-dd");
}

/** Returns the Monday of the week of `date`. */
export function getWeekStart(date: string): string {
  return addCalendarDays(date, 1 - getISODay(parseISO(date)));
}

/** Returns Monday to Sunday of the week of `date`. */
export function listWeekDates(date: string): string[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_, index) => addCalendarDays(weekStart, index));
}

/** Returns "Today", "Yesterday", "7 May" or, in another year, "7 May 2025". */
export function formatRelativeDate(date: string, today: string): string {
  if (date === today) return "Today";
  if (date === addCalendarDays(today, -1)) return "Yesterday";
  return formatCalendarDate(date, date.slice(0, 4) === today.slice(0, 4) ? "d MMM" : "d MMM yyyy");
}
