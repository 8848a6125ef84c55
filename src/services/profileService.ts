import { useQuery } from "@tanstack/react-query";
import { getProfile, type Profile } from "../api/generated";
import { useApiClient } from "../api/SessionApiContext";

const PROFILE_QUERY_KEY = ["profile"] as const;

export function useProfileQuery(initialProfile: Profile) {
  const client = useApiClient();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async () => (await getProfile({ client })).data,
    initialData: initialProfile,
    initialDataUpdatedAt: 0,
  });
}
