import { useQueryClient } from "@tanstack/react-query";
import { CachedDataBanner } from "../../components/CachedDataBanner";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { useHasPermission } from "../../services/CurrentUserProvider";
import { useSitesQuery } from "../../services/siteService";
import { OpenAlertsSection } from "../alerts/OpenAlertsSection";
import { LatestReadingsSection } from "../environment/LatestReadingsSection";
import { PresenceCard } from "../presence/PresenceCard";
import type { SiteTabProps } from "../SiteTabProps";
import { LatestUpdateSection } from "../updates/LatestUpdateSection";

export function OverviewTab({ site }: SiteTabProps) {
  const queryClient = useQueryClient();
  const sitesQuery = useSitesQuery();
  const canReadPresence = useHasPermission("read_presence");
  return (
    <>
      <CachedDataBanner query={sitesQuery} />
      <ScreenScrollView onRefresh={() => queryClient.refetchQueries({ type: "active" })}>
        {canReadPresence && <PresenceCard siteId={site.id} />}
        <OpenAlertsSection site={site} />
        <LatestReadingsSection site={site} />
        {site.features.includes("updates") && <LatestUpdateSection site={site} />}
      </ScreenScrollView>
    </>
  );
}
