import type {
  AlertSource,
  AlertState,
  DeviceStatus,
  Role,
  Severity,
  SiteStatus,
} from "../api/generated";
import type { StatusTone } from "../theme/tones";
import { formatCount } from "../utils/text";

type StatusLabel = { label: string; tone: StatusTone };

/** Worst first. */
export const SITE_STATUSES: Record<SiteStatus, StatusLabel> = {
  critical: { label: "Critical", tone: "critical" },
  warning: { label: "Warning", tone: "warning" },
  normal: { label: "Normal", tone: "success" },
  closed: { label: "Closed", tone: "neutral" },
};

/** Most severe first. */
export const SEVERITIES: Record<Severity, StatusLabel> = {
  critical: { label: "Critical", tone: "critical" },
  warning: { label: "Warning", tone: "warning" },
  info: { label: "Info", tone: "info" },
};

export const ALERT_STATES: Record<AlertState, StatusLabel> = {
  open: { label: "Open", tone: "neutral" },
  acknowledged: { label: "Acknowledged", tone: "neutral" },
  resolved: { label: "Resolved", tone: "success" },
};

export const DEVICE_STATUSES: Record<DeviceStatus, StatusLabel> = {
  available: { label: "Available", tone: "success" },
  issued: { label: "Issued", tone: "info" },
  repair: { label: "Repair", tone: "warning" },
  retired: { label: "Retired", tone: "neutral" },
};

export const ALERT_SOURCE_LABELS: Record<AlertSource, string> = {
  sensor: "Sensor",
  equipment: "Equipment",
  system: "System",
};

export const ROLE_LABELS: Record<Role, string> = {
  worker: "Worker",
  supervisor: "Supervisor",
  storekeeper: "Storekeeper",
};

export function formatOpenAlertCount(count: number): string {
  return count === 0 ? "No open alerts" : formatCount(count, "open alert");
}
