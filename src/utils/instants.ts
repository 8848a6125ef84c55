// The only module that converts between time zones. Without `timeZone`, the phone's zone applies.
import { formatRelativeDate } from "./calendarDates";

/** An ISO 8601 timestamp with an offset, or epoch milliseconds. */
export type Instant = string | number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

// Constructing a formatter takes milliseconds on Hermes.
const formatters = new Map<string | undefined, Intl.DateTimeFormat>();

function getWallClock(instant: Instant, timeZone?: string): { date: string; time: string } {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat("en-GB", {
      timeZone,
      day: "2-digit",
      month: "2-digit",
      year: "numeric",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
  formatters.set(timeZone, formatter);
  const [day, month, year, hour, minute] = formatter.format(new Date(instant)).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function getCalendarDate(instant: Instant, timeZone?: string): string {
  return getWallClock(instant, timeZone).date;
}

/** Returns "14:08". */
export function formatTime(instant: Instant, timeZone?: string): string {
  return getWallClock(instant, timeZone).time;
}

/** Returns "Today", "Yesterday" or the date. */
export function formatDay(instant: Instant, now: Instant, timeZone?: string): string {
  return formatRelativeDate(getCalendarDate(instant, timeZone), getCalendarDate(now, timeZone));
}

/** Returns "Today, 14:08" or "7 May, 14:08". */
export function formatDayAndTime(instant: Instant, now: Instant, timeZone?: string): string {
  return `${formatDay(instant, now, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** Returns "14:08" for today, and adds the day otherwise. */
export function formatRecentTime(instant: Instant, now: Instant, timeZone?: string): string {
  const isToday = getCalendarDate(instant, timeZone) === getCalendarDate(now, timeZone);
  return isToday ? formatTime(instant, timeZone) : formatDayAndTime(instant, now, timeZone);
}

/** Returns "just now", "12 min ago", "3 h ago" or "2 days ago". */
export function formatAge(instant: Instant, now: number): string {
  const minutes = Math.floor((now - new Date(instant).getTime()) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return "just now";
  if (hours < 1) return `${minutes} min ago`;
  return hours < 48 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`;
}
