import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import {
  approveHandover,
  cancelHandover,
  countPendingHandovers,
  createHandover,
  listHandovers,
  rejectHandover,
  type CreateHandoverRequest,
  type HandoverAction,
  type HandoverResponse,
} from "../api/generated";
import { useApiClient } from "../api/SessionApiContext";
import { DEVICES_QUERY_KEY } from "./deviceCache";
import { useCustodyMutation } from "./deviceService";
import { createPagedQueryOptions, updatePagedItems } from "./queryCache/pagedQueries";

export const HANDOVERS_QUERY_KEY = [...DEVICES_QUERY_KEY, "handovers"] as const;
const HANDOVER_LISTS_QUERY_KEY = [...HANDOVERS_QUERY_KEY, "list"] as const;

const ACTION_REQUESTS = {
  approve: approveHandover,
  reject: rejectHandover,
  cancel: cancelHandover,
};

export function useHandoversQuery(filters: { state: "pending" } | { decided: true }) {
  const client = useApiClient();
  return useInfiniteQuery(
    createPagedQueryOptions([...HANDOVER_LISTS_QUERY_KEY, filters], (cursor) =>
      listHandovers({ client, query: { ...filters, cursor } }),
    ),
  );
}

export function usePendingHandoverCountQuery() {
  const client = useApiClient();
  return useQuery({
    queryKey: [...HANDOVERS_QUERY_KEY, "pendingCount"],
    queryFn: async () => (await countPendingHandovers({ client })).data.count,
  });
}

export function useCreateHandoverMutation() {
  const client = useApiClient();
  return useCustodyMutation((body: CreateHandoverRequest) => createHandover({ client, body }));
}

export function useDecideHandoverMutation(handoverId: string) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useCustodyMutation(async (action: HandoverAction) => {
    const { data } = await ACTION_REQUESTS[action]({ client, path: { handover_id: handoverId } });
    updatePagedItems<HandoverResponse>(queryClient, HANDOVER_LISTS_QUERY_KEY, (handover) =>
      handover.id === handoverId ? data : handover,
    );
  });
}
