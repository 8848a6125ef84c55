import type { QueryClient, QueryKey } from "@tanstack/react-query";

/** Changes a query's data, if it has any, without making it count as freshly fetched. */
export function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data) => Data,
): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (state?.data === undefined) return;
  queryClient.setQueryData(queryKey, updateData(state.data), { updatedAt: state.dataUpdatedAt });
  if (state.isInvalidated) {
    void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: "none" });
  }
}

/** Refetches the queries under `queryKey`, discarding responses that are already in flight. */
export async function refetchQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // On its own, invalidateQueries would keep the result of a first fetch that predates the change.
  await queryClient.cancelQueries({ queryKey, type: "active" });
  await queryClient.invalidateQueries({ queryKey });
}
