import { getErrorCode, getErrorStatus, isConnectionError } from "./errors";

export const ACCOUNT_INACTIVE_MESSAGE = "Account not authorized";
export const FILE_TOO_LARGE_MESSAGE = "File over 10 MB";
export const NEEDS_CONNECTION_MESSAGE = "Needs a connection";
export const RESTRICTED_MESSAGE = "Not available for your role";

const MESSAGES_BY_CODE: Record<string, string> = {
  account_inactive: ACCOUNT_INACTIVE_MESSAGE,
  alert_state_conflict: "Someone else has already updated this alert",
  image_too_large: "This photo is too large. Use one under 100 megapixels.",
  insufficient_storage: "The server is out of storage. Tell your administrator.",
  invalid_code: "That code is wrong or has expired",
  unsupported_media_type: "This file can’t be read. Use a photo or a PDF.",
};

/** Also covers responses without a `code`, such as those of a proxy. */
const MESSAGES_BY_STATUS: Record<number, string> = {
  403: RESTRICTED_MESSAGE,
  404: "This is no longer available",
  413: FILE_TOO_LARGE_MESSAGE,
  422: "Check what you entered and try again",
  429: "Too many attempts. Try again later, or ask your administrator.",
};

/** Returns the text that users see for a failed request. */
export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error)) return NEEDS_CONNECTION_MESSAGE;
  return (
    MESSAGES_BY_CODE[getErrorCode(error) ?? ""] ??
    MESSAGES_BY_STATUS[getErrorStatus(error) ?? 0] ??
    "Something went wrong. Try again in a moment."
  );
}
