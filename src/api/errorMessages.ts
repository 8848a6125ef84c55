import { getErrorCode, getErrorStatus, isConnectionError } from "./errors";

export const ACCOUNT_INACTIVE_MESSAGE = "Account not authorized";
export const FILE_TOO_LARGE_MESSAGE = "File over 10 MB";
export const NEEDS_CONNECTION_MESSAGE = "Needs a connection";
export const RESTRICTED_MESSAGE = "Not available for your role";

const MESSAGES_BY_CODE: Record<string, string> = {
  account_inactive: ACCOUNT_INACTIVE_MESSAGE,
  alert_state_conflict: "Someone else has already updated this alert",
  asset_tag_in_use: "This asset tag is already in use",
  device_not_available: "This device is no longer available",
  device_not_deletable: "This device now has a history, so it can’t be deleted",
  device_not_in_repair: "This device is no longer in repair",
  device_not_issued: "This device has already been returned",
  device_not_retirable: "This device has just been issued or retired",
  handover_not_pending: "This request has already been decided or cancelled",
  handover_pending: "A request is already pending",
  holder_changed: "Someone else holds this device now",
  image_too_large: "This photo is too large. Use one under 100 megapixels.",
  insufficient_storage: "The server is out of storage. Tell your administrator.",
  invalid_code: "That code is wrong or has expired",
  invalid_recipient: "This person’s account is no longer active",
  recipient_inactive: "The recipient’s account is no longer active",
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
