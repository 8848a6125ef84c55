import { useQuery, useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useEffect } from "react";
import { findNewestItem } from "./pagedQueries";

type Options<Item> = {
  id: string;
  /** A constant. The query's key is `detailsKey` followed by `id`. */
  detailsKey: QueryKey;
  /** A constant. The key of the paged lists that may hold the record. */
  listsKey: QueryKey;
  fetchItem: () => Promise<{ data: Item }>;
};

/** Fetches one record, and meanwhile returns its newest cached copy, which may be a list's. */
export function useDetailQuery<Item extends { id: string }>(options: Options<Item>) {
  const { id, detailsKey, listsKey, fetchItem } = options;
  const queryClient = useQueryClient();

  // `initialData` applies only the first time that a record is opened.
  useEffect(() => {
    const queryKey = [...detailsKey, id];
    const listCopy = findNewestItem(queryClient, listsKey, id);
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    if (!listCopy || listCopy.updatedAt <= updatedAt) return;
    queryClient.setQueryData(queryKey, listCopy.item, { updatedAt: listCopy.updatedAt });
  }, [queryClient, detailsKey, listsKey, id]);

  return useQuery({
    queryKey: [...detailsKey, id],
    queryFn: async () => (await fetchItem()).data,
    initialData: () => findNewestItem<Item>(queryClient, listsKey, id)?.item,
    initialDataUpdatedAt: () => findNewestItem(queryClient, listsKey, id)?.updatedAt,
    // A row that came from a live event lacks the fields that depend on the caller.
    refetchOnMount: "always",
  });
}
