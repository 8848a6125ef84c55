import { useQuery, useQueryClient } from "@tanstack/react-query";
import { getErrorCode } from "../api/errors";
import { getDiaryEntry, listRecentDiaryDays } from "../api/generated";
import { useApiClient } from "../api/SessionApiContext";
import { useSitesQuery } from "./siteService";

function getDiaryQueryKey(siteId: string, date: string) {
  return ["diary", siteId, date] as const;
}

/** `data` is null if the date has no entry. */
export function useDiaryEntryQuery(siteId: string, date: string) {
  const client = useApiClient();
  return useQuery({
    queryKey: getDiaryQueryKey(siteId, date),
    async queryFn() {
      try {
        return (await getDiaryEntry({ client, path: { site_id: siteId }, query: { date } })).data;
      } catch (error) {
        if (getErrorCode(error) === "diary_entry_not_found") return null;
        throw error;
      }
    },
  });
}

/** Caches the last 7 days of the user's diaries with one request. */
export function useDiaryPrefetch(): void {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const sites = useSitesQuery().data ?? [];
  useQuery({
    queryKey: ["diary", "prefetch"],
    async queryFn() {
      const days = (await listRecentDiaryDays({ client })).data.items;
      for (const { siteId, date, entry } of days) {
        queryClient.setQueryData(getDiaryQueryKey(siteId, date), entry);
      }
      return days.length;
    },
    enabled: sites.some((site) => site.features.includes("diary")),
    meta: { isTransient: true },
  });
}
