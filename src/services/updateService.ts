import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import {
  createComment,
  getUpdate,
  listComments,
  listUpdates,
  type CreateCommentRequest,
  type UpdateResponse,
} from "../api/generated";
import { useApiClient } from "../api/SessionApiContext";
import { createPagedQueryOptions, getInitialItemOptions } from "./queryCache/pagedQueries";
import {
  FEEDS_QUERY_KEY,
  getCommentsQueryKey,
  getFeedQueryKey,
  getUpdateQueryKey,
  handleNewComment,
  useResponseContext,
} from "./updateCache";

const FEED_PAGE_SIZE = 20;
const COMMENT_PAGE_SIZE = 200;

export function useUpdatesQuery(siteId: string) {
  const client = useApiClient();
  return useInfiniteQuery(
    createPagedQueryOptions(getFeedQueryKey(siteId), (cursor) =>
      listUpdates({ client, path: { site_id: siteId }, query: { cursor, limit: FEED_PAGE_SIZE } }),
    ),
  );
}

export function useUpdateQuery(updateId: string) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getUpdateQueryKey(updateId),
    queryFn: async () => (await getUpdate({ client, path: { update_id: updateId } })).data,
    ...getInitialItemOptions<UpdateResponse>(queryClient, FEEDS_QUERY_KEY, updateId),
  });
}

export function useCommentsQuery(updateId: string) {
  const client = useApiClient();
  const path = { update_id: updateId };
  return useInfiniteQuery(
    createPagedQueryOptions(getCommentsQueryKey(updateId), (cursor) =>
      listComments({ client, path, query: { cursor, limit: COMMENT_PAGE_SIZE } }),
    ),
  );
}

export function useCreateCommentMutation(updateId: string) {
  const client = useApiClient();
  const responseContext = useResponseContext();
  return useMutation({
    mutationFn: (body: CreateCommentRequest) =>
      createComment({ client, path: { update_id: updateId }, body }),
    onSuccess: ({ data: comment }) => handleNewComment(comment, responseContext),
  });
}
