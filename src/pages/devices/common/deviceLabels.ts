import type { DeviceCounts, DeviceStatus, HandoverState } from "../../../api/generated";
import type { IconName } from "../../../components/icons";
import { DEVICE_STATUSES } from "../../../domain/statusLabels";
import type { StatusTone } from "../../../theme/tones";
import { formatDay, type Instant } from "../../../utils/instants";

type TagProps = { label: string; tone: StatusTone; icon: IconName };

export const DEVICE_STATUS_TAGS: Record<DeviceStatus, TagProps> = {
  available: { ...DEVICE_STATUSES.available, icon: "TickCircle" },
  issued: { ...DEVICE_STATUSES.issued, icon: "User" },
  repair: { ...DEVICE_STATUSES.repair, icon: "Setting2" },
  retired: { ...DEVICE_STATUSES.retired, icon: "MinusCircle" },
};

export const HANDOVER_STATES: Record<HandoverState, TagProps> = {
  pending: { label: "Pending", tone: "neutral", icon: "Clock" },
  approved: { label: "Approved", tone: "success", icon: "TickCircle" },
  rejected: { label: "Rejected", tone: "critical", icon: "CloseCircle" },
  cancelled: { label: "Cancelled", tone: "neutral", icon: "MinusCircle" },
};

/** A device's type is free text. These types have an icon, and the form suggests them. */
export const COMMON_DEVICE_TYPES: { label: string; icon: IconName }[] = [
  { label: "Power tool", icon: "Flash" },
  { label: "Radio", icon: "Radio" },
  { label: "Safety", icon: "Speedometer" },
  { label: "Survey", icon: "Radar2" },
  { label: "Measuring", icon: "Ruler" },
  { label: "Inspection", icon: "Camera" },
  { label: "Tablet", icon: "Mobile" },
];

export function sumDeviceCounts(counts: DeviceCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count);
}

/** Like `formatDay`, for the middle of a sentence: "today", "yesterday" or "7 May". */
export function formatDayInSentence(instant: Instant, now: Instant): string {
  return formatDay(instant, now).replace(/^./, (initial) => initial.toLowerCase());
}
