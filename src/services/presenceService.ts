import { useQuery } from "@tanstack/react-query";
import { getPresence } from "../api/generated";
import { useApiClient } from "../api/SessionApiContext";
import { MINUTE_MS } from "../utils/instants";

export function usePresenceQuery(siteId: string) {
  const client = useApiClient();
  return useQuery({
    queryKey: ["presence", siteId],
    queryFn: async () => (await getPresence({ client, path: { site_id: siteId } })).data,
    // Clock-ins and positions expire without a live event.
    refetchInterval: MINUTE_MS,
  });
}
