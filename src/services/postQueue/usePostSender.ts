import { useEffect, useEffectEvent } from "react";
import type { UpdateResponse } from "../../api/generated";
import { useApiClient } from "../../api/SessionApiContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useAppDispatch } from "../../redux/store";
import { useCurrentUser } from "../CurrentUserProvider";
import { handleNewUpdate, useResponseContext } from "../updateCache";
import { restorePosts } from "./postThunks";
import { sendPost } from "./sendPost";
import { useUnsentPosts } from "./useUnsentPosts";

/** Restores the current user's posts, and sends the pending ones in order while online. */
export function usePostSender(onPostFailed: () => void): void {
  const dispatch = useAppDispatch();
  const client = useApiClient();
  const responseContext = useResponseContext();
  const isOnline = useIsOnline();
  const userId = useCurrentUser().id;
  const nextPostId = useUnsentPosts().find((post) => post.syncState === "pending")?.id;
  const reportSent = useEffectEvent((update: UpdateResponse) =>
    handleNewUpdate(update, responseContext),
  );
  const reportFailed = useEffectEvent(onPostFailed);

  useEffect(() => {
    void dispatch(restorePosts(userId));
  }, [dispatch, userId]);

  useEffect(() => {
    if (!isOnline || !nextPostId) return;
    const controller = new AbortController();
    void dispatch(
      sendPost(nextPostId, {
        client,
        signal: controller.signal,
        onSent: (update) => reportSent(update),
        onFailed: () => reportFailed(),
      }),
    );
    return () => controller.abort();
  }, [dispatch, client, isOnline, nextPostId]);
}
