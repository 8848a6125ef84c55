import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import type { AlertResponse } from "../../api/generated";
import { Card } from "../../components/Card";
import { Row } from "../../components/Row";
import { SeverityIcon } from "../../components/SeverityIcon";
import { Tag } from "../../components/Tag";
import { Text } from "../../components/Text";
import { ALERT_STATES, SEVERITIES } from "../../domain/statusLabels";
import { useCurrentUser } from "../../services/CurrentUserProvider";
import { createStylesHook } from "../../theme/createStylesHook";
import { RADII, SPACING } from "../../theme/layout";
import { formatTime } from "../../utils/instants";

type Props = { alert: AlertResponse };

export const AlertCard = memo(function AlertCard({ alert }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isUnread = !alert.readBy[useCurrentUser().id];
  return (
    <Card
      variant="list"
      onPress={() => navigation.navigate("AlertDetail", { alertId: alert.id })}
      style={styles.card}
    >
      <SeverityIcon severity={alert.severity} state={alert.state} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text
            variant="headline"
            weight={isUnread ? "800" : "500"}
            numberOfLines={3}
            style={styles.title}
          >
            {alert.message}
          </Text>
          {isUnread && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
        </View>
        <Text variant="footnote" color="textSecondary" numberOfLines={2}>
          {alert.siteName}
        </Text>
        <Row gap={6} style={styles.tags}>
          <Tag {...SEVERITIES[alert.severity]} icon={null} />
          <Tag {...ALERT_STATES[alert.state]} icon={null} />
          <Text variant="footnote" color="textSecondary" style={styles.time}>
            {formatTime(alert.createdAt, alert.siteTimezone)}
          </Text>
        </Row>
      </View>
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: "row", marginBottom: SPACING.listGap, paddingVertical: 12 },
  body: { flex: 1 },
  titleRow: { flexDirection: "row", gap: 8 },
  title: { flex: 1 },
  unreadDot: {
    width: 9,
    height: 9,
    marginTop: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentStroke,
  },
  tags: { alignItems: "center", marginTop: 6 },
  time: { marginLeft: "auto" },
}));
