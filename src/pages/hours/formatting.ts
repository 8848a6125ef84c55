import type { TimesheetEntryResponse } from "../../api/generated";
import { formatCalendarDate } from "../../utils/calendarDates";
import { getCalendarDate, formatTime } from "../../utils/instants";

export const IN_PROGRESS_LABEL = "In progress";

const HOURS_FORMAT = new Intl.NumberFormat("en", { minimumFractionDigits: 2 });

/** Returns "8.00" or "1,250.75". */
export function formatHours(hours: number): string {
  return HOURS_FORMAT.format(hours);
}

export function formatOvertime(overtimeHours: number): string {
  return `${formatHours(overtimeHours)} overtime`;
}

/** Returns "07:00–17:30", "22:00–Sat 06:00" or "From 07:02", in the site's time zone. */
export function formatClockTimes(entry: TimesheetEntryResponse): string {
  const { date, clockIn, clockOut, siteTimezone } = entry;
  const startTime = formatTime(clockIn, siteTimezone);
  if (!clockOut) return `From ${startTime}`;

  const endDate = getCalendarDate(clockOut, siteTimezone);
  const endDay = endDate === date ? "" : `${formatCalendarDate(endDate, "EEE")} `;
  return `${startTime}–${endDay}${formatTime(clockOut, siteTimezone)}`;
}

/** Returns "10–16 May" or "26 Apr – 2 May". */
export function formatDateRange(firstDate: string, lastDate: string): string {
  const end = formatCalendarDate(lastDate, "d MMM");
  if (firstDate === lastDate) return end;
  const isSameMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
  return isSameMonth
    ? `${formatCalendarDate(firstDate, "d")}–${end}`
    : `${formatCalendarDate(firstDate, "d MMM")} – ${end}`;
}

/** Returns "10.00 hours, 2.00 overtime", for screen readers. */
export function describeHours(hours: number, overtimeHours: number | null): string {
  const total = `${formatHours(hours)} hours`;
  return overtimeHours ? `${total}, ${formatOvertime(overtimeHours)}` : total;
}

/** Returns a whole row as one sentence, for screen readers. */
export function describeEntry(entry: TimesheetEntryResponse): string {
  const result =
    entry.hours === null
      ? IN_PROGRESS_LABEL
      : `${entry.breakMinutes} minute break, ${describeHours(entry.hours, entry.overtimeHours)}`;
  const day = formatCalendarDate(entry.date, "EEEE d MMMM");
  return [day, entry.siteName, formatClockTimes(entry), result].join(", ");
}
