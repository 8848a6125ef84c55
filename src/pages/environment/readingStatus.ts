import type { LatestReading } from "../../api/generated";
import type { IconName } from "../../components/icons";
import { isReadingStale } from "../../domain/readings";
import type { ColorName } from "../../theme/colors";
import type { StatusTone, Tone } from "../../theme/tones";
import { formatAge, formatRecentTime } from "../../utils/instants";

type ReadingStatus = {
  tone: Tone;
  valueColor: ColorName;
  tag?: { label: string; tone: StatusTone; icon: IconName };
};

const STATUSES = {
  normal: { tone: "accent", valueColor: "textPrimary" },
  warning: {
    tone: "warning",
    valueColor: "warning",
    tag: { label: "High", tone: "warning", icon: "Danger" },
  },
  critical: {
    tone: "critical",
    valueColor: "critical",
    tag: { label: "Above limit", tone: "critical", icon: "Warning2" },
  },
  stale: {
    tone: "neutral",
    valueColor: "textSecondary",
    tag: { label: "stale", tone: "warning", icon: "Clock" },
  },
  missing: { tone: "neutral", valueColor: "textSecondary" },
} satisfies Record<string, ReadingStatus>;

export function getReadingStatus(reading: LatestReading | null, now: number): ReadingStatus {
  if (!reading) return STATUSES.missing;
  return STATUSES[isReadingStale(reading, now) ? "stale" : reading.level];
}

export function formatReadingAge(
  reading: LatestReading | null,
  now: number,
  timeZone: string,
): string {
  if (!reading) return "No readings yet";
  return isReadingStale(reading, now)
    ? `Last reading ${formatRecentTime(reading.at, now, timeZone)}`
    : formatAge(reading.at, now);
}
