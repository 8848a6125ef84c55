import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import {
  createComment,
  getUpdate,
  listComments,
  listUpdates,
  type CreateCommentRequest,
} from "../api/generated";
import { useApiClient } from "../api/SessionApiContext";
import { createPagedQueryOptions } from "./queryCache/pagedQueries";
import { useDetailQuery } from "./queryCache/useDetailQuery";
import {
  FEEDS_QUERY_KEY,
  getCommentsQueryKey,
  getFeedQueryKey,
  handleNewComment,
  UPDATE_DETAILS_QUERY_KEY,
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
  return useDetailQuery({
    id: updateId,
    detailsKey: UPDATE_DETAILS_QUERY_KEY,
    listsKey: FEEDS_QUERY_KEY,
    fetchItem: () => getUpdate({ client, path: { update_id: updateId } }),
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
