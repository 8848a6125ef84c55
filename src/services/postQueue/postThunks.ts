import {
  postRemoved,
  postSaved,
  postsRestored,
  selectIsRestored,
  selectPost,
} from "../../redux/postQueueSlice";
import type { AppThunk } from "../../redux/store";
import {
  deletePostFiles,
  readPosts,
  writePost,
  type PostKey,
  type StoredPost,
} from "./postStorage";

export function restorePosts(authorId: string): AppThunk {
  return async (dispatch, getState, { files }) => {
    if (selectIsRestored(getState(), authorId)) return;
    dispatch(postsRestored({ authorId, posts: await readPosts(files, authorId) }));
  };
}

/** Rejects and changes nothing if `post` cannot be stored. */
export function savePost(post: StoredPost): AppThunk {
  return async (dispatch, _, { files }) => {
    await writePost(files, post);
    dispatch(postSaved(post));
  };
}

export function enqueuePost(draft: StoredPost): AppThunk {
  const createdAt = new Date().toISOString();
  return savePost({ ...draft, text: draft.text.trim(), syncState: "pending", createdAt });
}

/** Does nothing if the post has been removed. */
export function updatePostProgress(id: string, changes: Partial<StoredPost>): AppThunk {
  return async (dispatch, getState, { files }) => {
    const post = selectPost(getState(), id);
    if (!post) return;
    const changedPost = { ...post, ...changes };
    dispatch(postSaved(changedPost));
    // Full storage must not stop the sending. Unsaved progress is repeated after a restart.
    await writePost(files, changedPost).catch(() => {});
  };
}

export function retryPost(id: string): AppThunk {
  return updatePostProgress(id, {
    syncState: "pending",
    failedAttemptCount: 0,
    failureMessage: null,
  });
}

export function removePost(key: PostKey): AppThunk {
  return async (dispatch, _, { files }) => {
    dispatch(postRemoved(key.id));
    await deletePostFiles(files, key).catch(console.warn);
  };
}
