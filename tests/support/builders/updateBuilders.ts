import { randomUUID } from "node:crypto";
import type { CommentPayload, UpdateResponse } from "../../../src/api/generated";
import type { StoredPost } from "../../../src/services/postQueue/postStorage";
import { buildUserSummary } from "./coreBuilders";

function buildPostFields() {
  return {
    id: randomUUID(),
    siteId: randomUUID(),
    siteName: "North Quay",
    siteTimezone: "Europe/Helsinki",
    category: "progress",
    text: "Slab poured",
    createdAt: new Date().toISOString(),
  } as const;
}

export function buildUpdate({
  author = buildUserSummary(),
  ...overrides
}: Partial<UpdateResponse> = {}): UpdateResponse {
  return {
    ...buildPostFields(),
    authorId: author.id,
    author,
    photoPaths: [],
    commentCount: 0,
    syncState: "sent",
    ...overrides,
  };
}

export function buildStoredPost(overrides: Partial<StoredPost> = {}): StoredPost {
  return {
    ...buildPostFields(),
    authorId: randomUUID(),
    photos: [],
    syncState: "pending",
    failedAttemptCount: 0,
    failureMessage: null,
    ...overrides,
  };
}

export function buildComment(
  update: UpdateResponse,
  overrides: Partial<CommentPayload> = {},
): CommentPayload {
  const author = buildUserSummary();
  return {
    id: randomUUID(),
    updateId: update.id,
    siteId: update.siteId,
    authorId: author.id,
    author,
    text: "On my way",
    createdAt: new Date().toISOString(),
    commentCount: update.commentCount + 1,
    ...overrides,
  };
}
