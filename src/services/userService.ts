import { useInfiniteQuery } from "@tanstack/react-query";
import { listUsers } from "../api/generated";
import { useApiClient } from "../api/SessionApiContext";
import { createPagedQueryOptions } from "./queryCache/pagedQueries";
import { getSearchQueryOptions } from "./queryCache/searchQueries";

export function useUsersQuery(search: string) {
  const client = useApiClient();
  return useInfiniteQuery({
    ...createPagedQueryOptions(["users", search], (cursor) =>
      listUsers({ client, query: { search, cursor } }),
    ),
    ...getSearchQueryOptions(search),
  });
}
