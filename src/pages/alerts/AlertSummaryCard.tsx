import { StyleSheet, View } from "react-native";
import type { AlertResponse, LatestReading } from "../../api/generated";
import { Card } from "../../components/Card";
import { Divider } from "../../components/Divider";
import { SeverityIcon } from "../../components/SeverityIcon";
import { Tag } from "../../components/Tag";
import { Text } from "../../components/Text";
import { formatMetricValue } from "../../domain/readings";
import { SEVERITIES } from "../../domain/statusLabels";
import { formatRecentTime } from "../../utils/instants";
import { AlertSteps } from "./AlertSteps";

const MAX_SHORT_MESSAGE_LENGTH = 60;

type Props = { alert: AlertResponse; latestReading: LatestReading | undefined; now: number };

export function AlertSummaryCard({ alert, latestReading, now }: Props) {
  const messageVariant = alert.message.length > MAX_SHORT_MESSAGE_LENGTH ? "title3" : "title2";
  return (
    <Card>
      <View style={styles.summary}>
        <SeverityIcon severity={alert.severity} state={alert.state} size={56} />
        <Text role="heading" variant={messageVariant} align="center">
          {alert.message}
        </Text>
        {latestReading && alert.state !== "resolved" && (
          <Text color="textSecondary" align="center">
            Latest reading {formatMetricValue(latestReading.metric, latestReading.value)}{" "}
            {latestReading.unit} at {formatRecentTime(latestReading.at, now, alert.siteTimezone)}
          </Text>
        )}
        <Tag {...SEVERITIES[alert.severity]} />
      </View>
      <Divider />
      <AlertSteps alert={alert} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: 10, paddingTop: 8, paddingBottom: 4 },
});
