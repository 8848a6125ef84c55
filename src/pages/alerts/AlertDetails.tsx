import { useNavigation } from "@react-navigation/native";
import type { AlertResponse } from "../../api/generated";
import { DetailRow } from "../../components/DetailRow";
import { IconContainer } from "../../components/IconContainer";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { ALERT_SOURCE_LABELS } from "../../domain/statusLabels";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useSiteQuery } from "../../services/siteService";
import { SPACING } from "../../theme/layout";
import { formatDayAndTime } from "../../utils/instants";
import { AlertSummaryCard } from "./AlertSummaryCard";

type Props = { alert: AlertResponse };

export function AlertDetails({ alert }: Props) {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { siteId, sensorId } = alert;
  const site = useSiteQuery(siteId).data;
  const latestReading = site?.latestReadings.find((reading) => reading.sensorId === sensorId);
  const formatSiteTime = (instant: string) => formatDayAndTime(instant, now, alert.siteTimezone);

  return (
    <>
      <AlertSummaryCard alert={alert} latestReading={latestReading} now={now} />
      {alert.ackAt && (
        <ListGroup>
          {alert.resolvedAt && alert.resolutionNote && (
            <ListRow
              leading={<IconContainer icon="ClipboardTick" tone="success" />}
              title={alert.resolutionNote}
              subtitle={`Resolved by ${alert.resolvedByName} · ${formatSiteTime(alert.resolvedAt)}`}
            />
          )}
          <ListRow
            leading={<IconContainer icon="User" tone="neutral" />}
            title={`Acknowledged by ${alert.ackByName}`}
            subtitle={formatSiteTime(alert.ackAt)}
          />
        </ListGroup>
      )}
      <ListGroup dividerInset={SPACING.cardPadding}>
        <DetailRow label="Source" value={ALERT_SOURCE_LABELS[alert.source]} />
        <DetailRow
          label="Site"
          value={alert.siteName}
          onPress={() => navigation.navigate("SiteDetail", { siteId })}
        />
        <DetailRow label="Time" value={formatSiteTime(alert.createdAt)} />
      </ListGroup>
      {sensorId && site?.features.includes("environment") && (
        <ListGroup>
          <ListRow
            leading={<IconContainer icon="Activity" />}
            title="View readings"
            subtitle="Last 24 hours"
            onPress={() =>
              navigation.navigate("SiteDetail", { siteId, tab: "environment", sensorId })
            }
          />
        </ListGroup>
      )}
    </>
  );
}
