import { useIsFocused } from "@react-navigation/native";
import { queryOptions, useQueries, useQuery } from "@tanstack/react-query";
import { getTimesheet } from "../api/generated";
import type { Client } from "../api/generated/client";
import { useApiClient } from "../api/SessionApiContext";
import { addCalendarDays } from "../utils/calendarDates";

function createTimesheetQueryOptions(client: Client, weekStart: string, siteId?: string) {
  const query = { from: weekStart, to: addCalendarDays(weekStart, 6), siteId };
  return queryOptions({
    queryKey: ["timesheets", query],
    queryFn: async () => (await getTimesheet({ client, query })).data,
  });
}

/** Loads the user's own week or, with `siteId`, the week of that site's crew. */
export function useTimesheetQuery(weekStart: string, siteId?: string) {
  return useQuery({
    ...createTimesheetQueryOptions(useApiClient(), weekStart, siteId),
    // Timesheets have no live event, so stale data is refetched when the tab regains focus.
    subscribed: useIsFocused(),
  });
}

/** Keeps the user's own weeks in the cache, and refreshes them on reconnect and on foreground. */
export function useOwnTimesheetQueries(weekStarts: string[]) {
  const client = useApiClient();
  return useQueries({
    queries: weekStarts.map((weekStart) => createTimesheetQueryOptions(client, weekStart)),
  });
}
