import { isCancel } from "axios";
import { getErrorCode } from "../../api/errors";
import { createUpdate, type UpdateResponse } from "../../api/generated";
import type { Client } from "../../api/generated/client";
import { selectPost } from "../../redux/postQueueSlice";
import type { AppThunk } from "../../redux/store";
import { uploadMedia } from "../mediaService";
import { getPostFilePath, type StoredPost } from "./postStorage";
import { removePost, updatePostProgress } from "./postThunks";
import { getRetryDelayMs, getStateAfterFailure } from "./retryPolicy";

type RequestOptions = {
  /** Must belong to a session of the post's author. */
  client: Client;
  /** Aborting stops the sending and consumes no attempt. */
  signal: AbortSignal;
};

type SendOptions = RequestOptions & {
  /** Called before the post leaves the queue. */
  onSent: (update: UpdateResponse) => void;
  onFailed: () => void;
};

/** Repeats attempts until the post is sent or failed, or `signal` aborts. */
export function sendPost(id: string, { onSent, onFailed, ...options }: SendOptions): AppThunk {
  return async (dispatch, getState) => {
    while (!options.signal.aborted) {
      const post = selectPost(getState(), id);
      if (!post) return;
      try {
        onSent(await dispatch(runAttempt(post, options)));
        return await dispatch(removePost(post));
      } catch (error) {
        if (isCancel(error)) return;
        const state = getStateAfterFailure(post.failedAttemptCount, error);
        await dispatch(updatePostProgress(id, state));
        if (state.syncState === "failed") return onFailed();
        await waitForDelay(getRetryDelayMs(state.failedAttemptCount), options.signal);
      }
    }
  };
}

function runAttempt(post: StoredPost, options: RequestOptions): AppThunk<Promise<UpdateResponse>> {
  return async (dispatch) => {
    try {
      return await dispatch(uploadAndCreateUpdate(post, options));
    } catch (error) {
      if (getErrorCode(error) !== "media_not_found") throw error;
      const photos = post.photos.map((photo) => ({ ...photo, uploadedPath: null }));
      return dispatch(uploadAndCreateUpdate({ ...post, photos }, options));
    }
  };
}

function uploadAndCreateUpdate(
  post: StoredPost,
  options: RequestOptions,
): AppThunk<Promise<UpdateResponse>> {
  return async (dispatch) => {
    const { id, siteId, category, text } = post;
    const photoPaths = await dispatch(uploadPhotos(post, options));
    // The server stores one post per `id`, however often this request is repeated.
    const body = { id, category, text, photoPaths };
    const { data: update } = await createUpdate({ ...options, path: { site_id: siteId }, body });
    // A captive portal can answer with status 200, and the queue holds the only copy of the post.
    if (update.id !== id) throw new Error(`The response has id ${update.id}; expected ${id}.`);
    return update;
  };
}

/** Uploads the photos that have no `uploadedPath`, and resolves to the paths of all. */
function uploadPhotos(post: StoredPost, options: RequestOptions): AppThunk<Promise<string[]>> {
  return async (dispatch, _, { files }) => {
    const photos = [...post.photos];
    for (const [index, { fileName, uploadedPath }] of post.photos.entries()) {
      if (uploadedPath) continue;
      const uri = files.getUri(getPostFilePath(post, fileName));
      const file = { uri, name: fileName, mimeType: "image/jpeg" };
      photos[index] = { fileName, uploadedPath: await uploadMedia({ ...options, files, file }) };
      await dispatch(updatePostProgress(post.id, { photos: [...photos] }));
    }
    return photos.flatMap(({ uploadedPath }) => uploadedPath ?? []);
  };
}

/** Resolves early if `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timeout = setTimeout(resolve, delayMs);
    signal.addEventListener("abort", () => {
      clearTimeout(timeout);
      resolve();
    });
  });
}
