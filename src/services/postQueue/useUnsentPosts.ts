import { shallowEqual } from "react-redux";
import { selectAuthorPosts } from "../../redux/postQueueSlice";
import { useAppSelector } from "../../redux/store";
import { useCurrentUser } from "../CurrentUserProvider";
import type { StoredPost } from "./postStorage";

/** Returns the current user's pending and failed posts, oldest first. */
export function useUnsentPosts(): StoredPost[] {
  const userId = useCurrentUser().id;
  return useAppSelector(
    (state) => selectAuthorPosts(state, userId).filter((post) => post.syncState !== "draft"),
    shallowEqual,
  );
}
