import type { DocumentType } from "../../api/generated";
import type { IconName } from "../../components/icons";
import { getExpiryState } from "../../domain/documents";
import { formatCalendarDate } from "../../utils/calendarDates";
import { getCalendarDate } from "../../utils/instants";

export const DOCUMENT_TYPES: Record<DocumentType, { label: string; icon: IconName }> = {
  certificate: { label: "Certificate", icon: "Medal" },
  license: { label: "Licence", icon: "ShieldTick" },
  id: { label: "ID", icon: "Personalcard" },
  other: { label: "Other", icon: "DocumentText" },
};

const EXPIRY_TAGS = {
  valid: undefined,
  expiring: { label: "Expiring", tone: "warning", icon: "Clock" },
  expired: { label: "Expired", tone: "critical", icon: "Warning2" },
} as const;

export function formatExpiryDate(expiresOn: string): string {
  return formatCalendarDate(expiresOn, "d MMM yyyy");
}

/** `shortText` omits the word that `tag` shows. */
export function describeExpiry(expiresOn: string | null, now: number) {
  if (expiresOn === null) return { text: "No expiry date", shortText: "No expiry date" };
  const state = getExpiryState(expiresOn, getCalendarDate(now));
  const date = formatExpiryDate(expiresOn);
  const text = `${state === "expired" ? "Expired" : "Expires"} ${date}`;
  return { tag: EXPIRY_TAGS[state], text, shortText: state === "valid" ? text : date };
}
