import type { ComponentType } from "react";
import type { SiteResponse } from "../../api/generated";
import type { IconName } from "../../components/icons";
import { EquipmentTab } from "../devices/equipment/EquipmentTab";
import { DiaryTab } from "../diary/DiaryTab";
import { EnvironmentTab } from "../environment/EnvironmentTab";
import type { SiteTab, SiteTabProps } from "../SiteTabProps";
import { UpdatesTab } from "../updates/UpdatesTab";
import { OverviewTab } from "./OverviewTab";

type SiteTabDefinition = {
  value: SiteTab;
  label: string;
  icon: IconName;
  Content: ComponentType<SiteTabProps>;
};

const SITE_TABS: SiteTabDefinition[] = [
  { value: "overview", label: "Overview", icon: "Category", Content: OverviewTab },
  { value: "updates", label: "Updates", icon: "Gallery", Content: UpdatesTab },
  { value: "diary", label: "Diary", icon: "Book1", Content: DiaryTab },
  { value: "environment", label: "Environment", icon: "Wind", Content: EnvironmentTab },
  { value: "equipment", label: "Equipment", icon: "Box", Content: EquipmentTab },
];

/** The server has already limited `site.features` to those that the user's role may use. */
export function listSiteTabs(site: SiteResponse): SiteTabDefinition[] {
  return SITE_TABS.filter(({ value }) => value === "overview" || site.features.includes(value));
}
