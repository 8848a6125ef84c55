import { getErrorMessage } from "../../api/errorMessages";
import { getErrorCode, getErrorStatus, isAccessError, isConnectionError } from "../../api/errors";
import type { StoredPost } from "./postStorage";

const MAX_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 2000;
const BACKOFF_FACTOR = 4;
const TRANSIENT_CLIENT_STATUSES = [408, 429];

type AttemptState = Pick<StoredPost, "syncState" | "failedAttemptCount" | "failureMessage">;

/** Returns the state of a pending post after an attempt that failed with `error`. */
export function getStateAfterFailure(previousFailureCount: number, error: unknown): AttemptState {
  if (isSessionError(error)) {
    return { syncState: "pending", failedAttemptCount: previousFailureCount, failureMessage: null };
  }
  const canRetry = previousFailureCount < MAX_RETRY_COUNT && isTransientError(error);
  return {
    syncState: canRetry ? "pending" : "failed",
    failedAttemptCount: previousFailureCount + 1,
    failureMessage: getFailureMessage(error),
  };
}

export function getRetryDelayMs(failedAttemptCount: number): number {
  return FIRST_RETRY_DELAY_MS * BACKOFF_FACTOR ** Math.max(failedAttemptCount - 1, 0);
}

function isSessionError(error: unknown): boolean {
  return getErrorStatus(error) === 401 || getErrorCode(error) === "account_inactive";
}

function isTransientError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === undefined || status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(status);
}

function getFailureMessage(error: unknown): string {
  if (isConnectionError(error)) return "The server couldn’t be reached. Check your signal.";
  if (isAccessError(error)) return "You can no longer post to this site. Ask your administrator.";
  return getErrorMessage(error);
}
