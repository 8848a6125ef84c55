import type { DeviceResponse } from "../../../api/generated";
import { IconContainer } from "../../../components/IconContainer";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { SectionTitle } from "../../../components/SectionTitle";
import { Tag } from "../../../components/Tag";
import { UserAvatar } from "../../../components/UserAvatar";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { formatTime } from "../../../utils/instants";
import { formatDayInSentence, HANDOVER_STATES } from "../common/deviceLabels";

export function HolderSection({ device }: { device: DeviceResponse }) {
  const now = useCurrentTime();
  const { holderName, holderPhotoUrl, heldSince, pendingRecipientName } = device;
  if (!holderName || !heldSince) return null;

  return (
    <>
      <SectionTitle title="Holder" />
      <ListGroup>
        <ListRow
          accessible
          title={holderName}
          subtitle={`Since ${formatDayInSentence(heldSince, now)}, ${formatTime(heldSince)}`}
          leading={<UserAvatar user={{ displayName: holderName, photoUrl: holderPhotoUrl }} />}
          trailing={
            device.receiptConfirmedAt ? (
              <Tag label="Confirmed" tone="success" />
            ) : (
              <Tag label="Unconfirmed" tone="warning" icon="Clock" />
            )
          }
        />
        {pendingRecipientName && (
          <ListRow
            accessible
            title="Handover requested"
            subtitle={`To ${pendingRecipientName}`}
            leading={<IconContainer icon="ArrowSwapHorizontal" tone="neutral" isRound />}
            trailing={<Tag {...HANDOVER_STATES.pending} />}
          />
        )}
      </ListGroup>
    </>
  );
}
