import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { getStatistics, type StatisticsPeriod } from "../api/generated";
import { useApiClient } from "../api/SessionApiContext";

export const STATISTICS_QUERY_KEY = ["statistics"] as const;

export function useStatisticsQuery(siteId: string, period: StatisticsPeriod) {
  const client = useApiClient();
  return useQuery({
    queryKey: [...STATISTICS_QUERY_KEY, siteId, period],
    queryFn: async () => (await getStatistics({ client, query: { siteId, period } })).data,
    subscribed: useIsFocused(),
  });
}
