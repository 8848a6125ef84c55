import type { UpdateCategory } from "../../api/generated";
import type { IconName } from "../../components/icons";

export const CATEGORIES: Record<UpdateCategory, { label: string; icon: IconName }> = {
  progress: { label: "Progress", icon: "TrendUp" },
  safety: { label: "Safety", icon: "ShieldTick" },
  issue: { label: "Issue", icon: "Flag" },
  report: { label: "Report", icon: "ClipboardText" },
};

export const CATEGORY_VALUES = Object.keys(CATEGORIES) as UpdateCategory[];
