import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { SiteResponse } from "../../api/generated";
import { BottomSheet } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import { Tag } from "../../components/Tag";
import { SITE_STATUSES } from "../../domain/statusLabels";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatRecentTime } from "../../utils/instants";
import { SiteAlertCard } from "./SiteAlertCard";
import { SiteSummaryTiles } from "./SiteSummaryTiles";

type Props = {
  site: SiteResponse;
  /** When `site` was received, in epoch milliseconds. */
  updatedAt: number;
  onHeightChange: (height: number) => void;
  onClose: () => void;
};

export function SiteSheet({ site, updatedAt, onHeightChange, onClose }: Props) {
  const navigation = useNavigation();
  // Sheets are drawn above the navigator, so this one would cover the screens that it opens.
  const isFocused = useIsFocused();
  const now = useCurrentTime();
  const alert = site.mostSevereAlert;
  return (
    <BottomSheet
      isOpen={isFocused}
      hasScrim={false}
      title={site.name}
      subtitle={`Updated ${formatRecentTime(updatedAt, now)}`}
      trailing={<Tag {...SITE_STATUSES[site.status]} />}
      onHeightChange={onHeightChange}
      onClose={onClose}
    >
      <SiteSummaryTiles site={site} now={now} />
      {alert && (
        <SiteAlertCard
          alert={alert}
          formattedTime={formatRecentTime(alert.createdAt, now, site.timezone)}
          onPress={() => navigation.navigate("AlertDetail", { alertId: alert.id })}
        />
      )}
      <Button
        label="Open site"
        onPress={() => navigation.navigate("SiteDetail", { siteId: site.id })}
      />
    </BottomSheet>
  );
}
