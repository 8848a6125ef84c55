import type { IconName } from "../../components/icons";
import type { AppearancePreference } from "../../redux/preferencesSlice";

type AppearanceOption = {
  value: AppearancePreference;
  label: string;
  detail: string;
  icon: IconName;
};

export const APPEARANCE_OPTIONS: AppearanceOption[] = [
  { value: "system", label: "System", detail: "Follows your phone’s setting", icon: "Mobile" },
  { value: "light", label: "Light", detail: "Easiest to read in sunlight", icon: "Sun1" },
  { value: "dark", label: "Dark", detail: "Less glare on night shifts", icon: "Moon" },
];
