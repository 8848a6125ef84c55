import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { HandoverResponse, UserSummary } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { Tag } from "../../../components/Tag";
import { Text } from "../../../components/Text";
import { UserAvatar } from "../../../components/UserAvatar";
import { useCurrentUser } from "../../../services/CurrentUserProvider";
import { formatDayAndTime } from "../../../utils/instants";
import { CardHeader } from "../common/CardHeader";
import { DeviceIcon } from "../common/DeviceIcon";
import { HANDOVER_STATES } from "../common/deviceLabels";
import { HandoverActions } from "./HandoverActions";

/** At font scale 1. In a narrower window, the names need the avatars’ width. */
const MIN_WINDOW_WIDTH_FOR_AVATARS = 350;

type Props = { handover: HandoverResponse; now: number };

export const HandoverCard = memo(function HandoverCard({ handover, now }: Props) {
  const hasActions = handover.allowedActions.length > 0;
  return (
    <Card>
      <CardHeader>
        <ListRow
          accessible
          title={handover.deviceName}
          subtitle={`${handover.assetTag} · ${formatDayAndTime(handover.createdAt, now)}`}
          leading={<DeviceIcon type={handover.deviceType} />}
          trailing={<Tag {...HANDOVER_STATES[handover.state]} />}
        />
      </CardHeader>
      <Card variant="panel" style={styles.parties}>
        <Party label="From" user={handover.fromUser} />
        <Icon name="ArrowRight" size={18} />
        <Party label="To" user={handover.toUser} />
      </Card>
      <Text>{handover.reason}</Text>
      {hasActions ? (
        // The list recycles cards, and a running request belongs to one handover.
        <HandoverActions key={handover.id} handover={handover} />
      ) : (
        <Text variant="footnote" color="textSecondary">
          {describeOutcome(handover, now)}
        </Text>
      )}
    </Card>
  );
});

function Party({ label, user }: { label: string; user: UserSummary }) {
  const isCurrentUser = useCurrentUser().id === user.id;
  const { width, fontScale } = useWindowDimensions();
  return (
    <View accessible style={styles.party}>
      {width / fontScale >= MIN_WINDOW_WIDTH_FOR_AVATARS && <UserAvatar user={user} size={32} />}
      <View style={styles.partyText}>
        <Text variant="caption" weight="500" color="textSecondary">
          {label}
        </Text>
        <Text variant="footnote" weight="600">
          {isCurrentUser ? "You" : user.displayName}
        </Text>
      </View>
    </View>
  );
}

function describeOutcome(
  { state, decidedByName, decidedAt }: HandoverResponse,
  now: number,
): string {
  if (!decidedAt) return "Waiting for a supervisor or storekeeper";
  return `${HANDOVER_STATES[state].label} by ${decidedByName} · ${formatDayAndTime(decidedAt, now)}`;
}

const styles = StyleSheet.create({
  parties: { flexDirection: "row", alignItems: "center", gap: 8, paddingVertical: 10 },
  party: { flex: 1, flexDirection: "row", alignItems: "center", gap: 8 },
  partyText: { flex: 1 },
});
