import { addCalendarDays, getWeekStart } from "../../utils/calendarDates";

export type WeekSelectionProps = {
  /** 0 is the current week, and -1 the previous one. */
  weekOffset: number;
  onWeekOffsetChange: (weekOffset: number) => void;
};

export function getOffsetWeekStart(today: string, weekOffset: number): string {
  return addCalendarDays(getWeekStart(today), weekOffset * 7);
}
