import { useSitesQuery } from "../../services/siteService";
import { useOwnTimesheetQueries } from "../../services/timesheetService";
import { useLatestSiteDate } from "./useLatestSiteDate";
import { getOffsetWeekStart } from "./weeks";

/** Makes the user's current and previous week readable offline before Hours is ever opened. */
export function useTimesheetPrefetch(): void {
  const sites = useSitesQuery().data?.filter((site) => site.features.includes("timesheets")) ?? [];
  const today = useLatestSiteDate(sites);
  const weekOffsets = sites.length > 0 ? [0, -1] : [];
  useOwnTimesheetQueries(weekOffsets.map((weekOffset) => getOffsetWeekStart(today, weekOffset)));
}
