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

/** At font scale 1. In a narrower window, each name needs a row of its own. */
const MIN_SINGLE_ROW_WIDTH = 350;

type Props = { handover: HandoverResponse; now: number };

export const HandoverCard = memo(function HandoverCard({ handover, now }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH * fontScale;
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
      <Card variant="panel" style={[styles.parties, isSingleRow && styles.singleRow]}>
        <Party label="From" user={handover.fromUser} isHalfWidth={isSingleRow} />
        {isSingleRow && <Icon name="ArrowRight" size={18} />}
        <Party label="To" user={handover.toUser} isHalfWidth={isSingleRow} />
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

type PartyProps = { label: string; user: UserSummary; isHalfWidth: boolean };

function Party({ label, user, isHalfWidth }: PartyProps) {
  const isCurrentUser = useCurrentUser().id === user.id;
  return (
    <View accessible style={[styles.party, isHalfWidth && styles.halfWidth]}>
      <UserAvatar user={user} size={32} />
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
  parties: { gap: 8, paddingVertical: 10 },
  singleRow: { flexDirection: "row", alignItems: "center" },
  halfWidth: { flex: 1 },
  party: { flexDirection: "row", alignItems: "center", gap: 8 },
  partyText: { flex: 1 },
});
