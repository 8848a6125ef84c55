import type { SiteResponse } from "../../api/generated";
import { EntryRow } from "./EntryRow";
import { TimesheetList } from "./TimesheetList";
import { useLatestSiteDate } from "./useLatestSiteDate";
import { getOffsetWeekStart, type WeekSelectionProps } from "./weeks";
import { WeekSummary } from "./WeekSummary";

type Props = WeekSelectionProps & { sites: SiteResponse[] };

export function MyHoursView({ sites, ...weekProps }: Props) {
  const today = useLatestSiteDate(sites);
  const weekStart = getOffsetWeekStart(today, weekProps.weekOffset);
  return (
    <TimesheetList
      {...weekProps}
      weekStart={weekStart}
      title="Entries"
      emptyMessage="Your shifts appear here once you clock in."
      summarySkeletonHeight={107}
      renderSummary={(timesheet) => <WeekSummary timesheet={timesheet} weekStart={weekStart} />}
      listRows={(timesheet) => timesheet.items}
      renderRow={(entry) => <EntryRow entry={entry} isToday={entry.date === today} />}
    />
  );
}
