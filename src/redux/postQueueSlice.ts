import { createEntityAdapter, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { StoredPost } from "../services/postQueue/postStorage";

const postAdapter = createEntityAdapter<StoredPost>({
  sortComparer: (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
});
const { selectAll, selectById } = postAdapter.getSelectors();

/** Mirrors the stored drafts and queued posts of each user who has signed in since the start. */
export const postQueueSlice = createSlice({
  name: "postQueue",
  initialState: postAdapter.getInitialState({ restoredAuthorIds: [] as string[] }),
  reducers: {
    postsRestored(state, { payload }: PayloadAction<{ authorId: string; posts: StoredPost[] }>) {
      postAdapter.addMany(state, payload.posts);
      state.restoredAuthorIds.push(payload.authorId);
    },
    postSaved: postAdapter.setOne,
    postRemoved: postAdapter.removeOne,
  },
  selectors: {
    selectPost: (state, id: string): StoredPost | undefined => selectById(state, id),
    /** Oldest first. */
    selectAuthorPosts: (state, authorId: string) =>
      selectAll(state).filter((post) => post.authorId === authorId),
    selectIsRestored: (state, authorId: string) => state.restoredAuthorIds.includes(authorId),
  },
});

export const { postsRestored, postSaved, postRemoved } = postQueueSlice.actions;
export const { selectPost, selectAuthorPosts, selectIsRestored } = postQueueSlice.selectors;
