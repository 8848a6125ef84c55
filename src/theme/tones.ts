import type { ColorName } from "./colors";

export type StatusTone = "success" | "warning" | "critical" | "neutral" | "info";

/** `accent` marks icons and actions, never a status. */
export type Tone = StatusTone | "accent";

type ToneColors = Record<"text" | "tint" | "fill" | "onFill", ColorName>;

export const TONES: Record<Tone, ToneColors> = {
  success: { text: "success", tint: "successSurface", fill: "successFill", onFill: "onFill" },
  warning: {
    text: "warning",
    tint: "warningSurface",
    fill: "warningFill",
    onFill: "onWarningFill",
  },
  critical: { text: "critical", tint: "criticalSurface", fill: "criticalFill", onFill: "onFill" },
  neutral: { text: "neutral", tint: "neutralSurface", fill: "neutralFill", onFill: "onFill" },
  info: { text: "info", tint: "infoSurface", fill: "infoFill", onFill: "onFill" },
  accent: { text: "accentText", tint: "accentSurface", fill: "accent", onFill: "onAccent" },
};
