import { hashKey, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { isAccessError } from "../../api/errors";

/** Changes a query's data, if it has any, without making it count as freshly fetched. */
export function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data) => Data,
): void {
  const query = queryClient.getQueryCache().get<Data>(hashKey(queryKey));
  if (query?.state.data === undefined) return;
  const { data, dataUpdatedAt, status, error, isInvalidated } = query.state;
  queryClient.setQueryData(queryKey, updateData(data), { updatedAt: dataUpdatedAt });
  // setQueryData resets these fields, as a successful fetch does.
  query.setState({ status, error, isInvalidated });
}

/** Refetches the queries under `queryKey`, discarding responses that are already in flight. */
export async function refetchQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // On its own, invalidateQueries would keep the result of a first fetch that predates the change.
  await queryClient.cancelQueries({ queryKey, type: "active" });
  await queryClient.invalidateQueries({ queryKey });
}

/** Refetches the queries in use whose latest fetch failed, unless access to them was denied. */
export function refetchFailedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({
    type: "active",
    fetchStatus: "idle",
    predicate: ({ state: { error } }) => error !== null && !isAccessError(error),
  });
}
