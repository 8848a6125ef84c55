import { useEffect } from "react";
import type { UpdateResponse } from "../../api/generated";
import { useAppDispatch } from "../../redux/store";
import type { StoredPost } from "../../services/postQueue/postStorage";
import { removePost } from "../../services/postQueue/postThunks";
import { useUnsentPosts } from "../../services/postQueue/useUnsentPosts";

/** Returns the user's unsent posts for the site, newest first, followed by `updates`. */
export function useFeedPosts(
  siteId: string,
  updates: UpdateResponse[] = [],
): (StoredPost | UpdateResponse)[] {
  const dispatch = useAppDispatch();
  const queuedPosts = useUnsentPosts().filter((post) => post.siteId === siteId);
  const isDelivered = (post: StoredPost) => updates.some((update) => update.id === post.id);
  // The server can list a post that is still queued, if the response to it was lost.
  const deliveredPost = queuedPosts.find(isDelivered);

  useEffect(() => {
    if (deliveredPost) void dispatch(removePost(deliveredPost));
  }, [dispatch, deliveredPost]);

  return [...queuedPosts.filter((post) => !isDelivered(post)).reverse(), ...updates];
}
