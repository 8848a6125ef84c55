import { randomUUID } from "expo-crypto";
import { useFormik } from "formik";
import { useEffect, useEffectEvent, useState } from "react";
import { object } from "yup";
import { triggerHaptic } from "../../feedback/haptics";
import { selectAuthorPosts } from "../../redux/postQueueSlice";
import { useAppStore, type RootState } from "../../redux/store";
import { useCurrentUser } from "../../services/CurrentUserProvider";
import type { StoredPost } from "../../services/postQueue/postStorage";
import { enqueuePost, removePost, savePost } from "../../services/postQueue/postThunks";
import { createTextSchema } from "../../utils/createTextSchema";

export const MAX_TEXT_LENGTH = 2000;
const DRAFT_SCHEMA = object({
  text: createTextSchema({
    minLength: 1,
    maxLength: MAX_TEXT_LENGTH,
    tooShortMessage: "Write a few words about what’s happening",
  }),
});

export type DraftSite = Pick<StoredPost, "siteId" | "siteName" | "siteTimezone">;

/** Edits the user's one draft for `site`, and stores every change. */
export function useDraftForm(site: DraftSite) {
  const store = useAppStore();
  const userId = useCurrentUser().id;
  const [initialDraft] = useState(() => getInitialDraft(store.getState(), userId, site));
  const [status, setStatus] = useState<"editing" | "posted" | "discarded">("editing");
  const [hasStorageError, setHasStorageError] = useState(false);

  const form = useFormik({
    initialValues: initialDraft,
    validationSchema: DRAFT_SCHEMA,
    async onSubmit(draft) {
      try {
        await store.dispatch(enqueuePost(draft));
        setStatus("posted");
        triggerHaptic("success");
      } catch {
        setHasStorageError(true);
        triggerHaptic("error");
      }
    },
  });

  const saveDraft = useEffectEvent((draft: StoredPost) => {
    // A late change, such as an autocorrection, must not turn a queued post back into a draft.
    if (status !== "editing" || form.isSubmitting) return;
    store.dispatch(savePost(draft)).then(
      () => setHasStorageError(false),
      () => setHasStorageError(true),
    );
  });
  useEffect(() => saveDraft(form.values), [form.values]);

  return {
    form,
    hasStorageError,
    isPosted: status === "posted",
    isResumed: hasDraftContent(initialDraft),
    discardDraft(): void {
      setStatus("discarded");
      void store.dispatch(removePost(form.values));
    },
  };
}

export function hasDraftContent({ text, photos }: StoredPost): boolean {
  return text.trim() !== "" || photos.length > 0;
}

function getInitialDraft(state: RootState, authorId: string, site: DraftSite): StoredPost {
  const storedDraft = selectAuthorPosts(state, authorId).find(
    (post) => post.syncState === "draft" && post.siteId === site.siteId,
  );
  return (
    storedDraft ?? {
      ...site,
      id: randomUUID(),
      authorId,
      category: "progress",
      text: "",
      photos: [],
      createdAt: new Date().toISOString(),
      syncState: "draft",
      failedAttemptCount: 0,
      failureMessage: null,
    }
  );
}
