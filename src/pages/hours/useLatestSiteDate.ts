import type { SiteResponse } from "../../api/generated";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { getCalendarDate } from "../../utils/instants";

/** Returns today's date at whichever of `sites` is furthest ahead, or on the phone without sites. */
export function useLatestSiteDate(sites: SiteResponse[]): string {
  const now = useCurrentTime();
  const timezones = new Set(sites.map((site) => site.timezone));
  const dates = [...timezones].map((timezone) => getCalendarDate(now, timezone));
  return dates.sort().at(-1) ?? getCalendarDate(now);
}
