import { useQueryClient, type InfiniteData, type QueryKey } from "@tanstack/react-query";
import type { CommentPayload, PageCommentResponse, UpdateResponse } from "../api/generated";
import { patchQueryData, refetchQueries } from "./queryCache/cacheUpdates";
import { hasPagedItem, prependPagedItem, updatePagedItems } from "./queryCache/pagedQueries";
import type { LiveEventContext } from "./realtime/LiveEventContext";

export const FEEDS_QUERY_KEY = ["updates", "feed"] as const;
export const getFeedQueryKey = (siteId: string) => [...FEEDS_QUERY_KEY, siteId];
/** Followed by the update's id. */
export const UPDATE_DETAILS_QUERY_KEY = ["updates", "detail"] as const;
export const getCommentsQueryKey = (updateId: string) => ["updates", "comments", updateId];

/** Lets a handler of live events apply the response to the user's own request. */
export function useResponseContext(): LiveEventContext {
  const queryClient = useQueryClient();
  return { queryClient, scheduleRefetch: (key) => void refetchQueries(queryClient, key) };
}

export function handleNewUpdate(update: UpdateResponse, context: LiveEventContext): void {
  const feedKey = getFeedQueryKey(update.siteId);
  prependPagedItem(context.queryClient, feedKey, update);
  restartRunningFetches([feedKey], context);
}

export function handleNewComment(comment: CommentPayload, context: LiveEventContext): void {
  const { queryClient } = context;
  const feedKey = getFeedQueryKey(comment.siteId);
  const updateKey = [...UPDATE_DETAILS_QUERY_KEY, comment.updateId];
  const commentsKey = getCommentsQueryKey(comment.updateId);
  const applyCount = (update: UpdateResponse) =>
    update.id === comment.updateId && update.commentCount < comment.commentCount
      ? { ...update, commentCount: comment.commentCount }
      : update;

  updatePagedItems(queryClient, feedKey, applyCount);
  patchQueryData(queryClient, updateKey, applyCount);
  if (!hasPagedItem(queryClient, commentsKey, comment.id)) {
    patchQueryData<InfiniteData<PageCommentResponse>>(queryClient, commentsKey, (data) => ({
      ...data,
      // If the last page is not loaded yet, the comment arrives with it.
      pages: data.pages.map((page) =>
        page.nextCursor ? page : { ...page, items: [...page.items, comment] },
      ),
    }));
  }
  restartRunningFetches([feedKey, updateKey, commentsKey], context);
}

/** The response to a running fetch may predate a change, and would overwrite it in the cache. */
function restartRunningFetches(queryKeys: QueryKey[], context: LiveEventContext): void {
  for (const queryKey of queryKeys) {
    if (context.queryClient.isFetching({ queryKey })) context.scheduleRefetch(queryKey);
  }
}
