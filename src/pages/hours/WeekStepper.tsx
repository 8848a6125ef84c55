import { Stepper } from "../../components/Stepper";
import { addCalendarDays, formatCalendarDate } from "../../utils/calendarDates";
import { formatDateRange } from "./formatting";
import type { WeekSelectionProps } from "./weeks";

const RECENT_WEEK_LABELS = ["This week", "Last week"];

type Props = WeekSelectionProps & { weekStart: string };

export function WeekStepper({ weekStart, weekOffset, onWeekOffsetChange }: Props) {
  return (
    <Stepper
      unit="week"
      title={formatDateRange(weekStart, addCalendarDays(weekStart, 6))}
      subtitle={RECENT_WEEK_LABELS[-weekOffset] ?? formatCalendarDate(weekStart, "'Week' I, RRRR")}
      isNextDisabled={weekOffset === 0}
      onPrevious={() => onWeekOffsetChange(weekOffset - 1)}
      onNext={() => onWeekOffsetChange(weekOffset + 1)}
    />
  );
}
