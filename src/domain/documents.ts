import type { DocumentResponse } from "../api/generated";
import { addCalendarDays } from "../utils/calendarDates";

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;
const EXPIRY_WARNING_DAYS = 30;

export const MAX_DOCUMENT_BYTES = 10 * BYTES_PER_MB;

type ExpiryState = "valid" | "expiring" | "expired";

/** Computed on the phone, so that it follows the local date and stays correct offline. */
export function getExpiryState(expiresOn: string | null, today: string): ExpiryState {
  if (expiresOn === null || expiresOn > addCalendarDays(today, EXPIRY_WARNING_DAYS)) return "valid";
  return expiresOn < today ? "expired" : "expiring";
}

/** Returns the earliest expiry first, and documents without one last. */
export function sortByExpiry(documents: DocumentResponse[]): DocumentResponse[] {
  const getSortKey = ({ expiresOn }: DocumentResponse) => expiresOn ?? "9999-12-31";
  return [...documents].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second)),
  );
}

/** Rounds up, so that a file over the limit never appears as "10 MB". */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_MB) return `${Math.ceil(sizeBytes / BYTES_PER_KB)} KB`;
  return `${Math.ceil((sizeBytes * 10) / BYTES_PER_MB) / 10} MB`;
}
