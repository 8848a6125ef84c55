import type { Feature, Permission } from "../../api/generated";
import { useCurrentUser } from "../../services/CurrentUserProvider";
import { useSitesQuery } from "../../services/siteService";

export type HoursView = "mine" | "crew" | "statistics";

const VIEWS: { value: HoursView; label: string; permission: Permission; feature: Feature }[] = [
  { value: "mine", label: "My hours", permission: "read_own_timesheet", feature: "timesheets" },
  { value: "crew", label: "Crew", permission: "read_crew_timesheets", feature: "timesheets" },
  { value: "statistics", label: "Statistics", permission: "read_statistics", feature: "stats" },
];

/** Returns the views that the user may open, with their sites. Until sites load, the role decides. */
export function useHoursViews() {
  const { permissions } = useCurrentUser();
  const assignedSites = useSitesQuery().data;
  return VIEWS.filter(({ permission }) => permissions.includes(permission))
    .map(({ value, label, feature }) => ({
      value,
      label,
      sites: assignedSites?.filter((site) => site.features.includes(feature)) ?? [],
    }))
    .filter(({ sites }) => !assignedSites || sites.length > 0);
}
