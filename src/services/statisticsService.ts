import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { getStatistics, type StatisticsPeriod } from "../api/generated";
import { useApiClient } from "../api/SessionApiContext";

export function useStatisticsQuery(siteId: string, period: StatisticsPeriod) {
  const client = useApiClient();
  return useQuery({
    queryKey: ["statistics", siteId, period],
    queryFn: async () => (await getStatistics({ client, query: { siteId, period } })).data,
    subscribed: useIsFocused(),
  });
}
