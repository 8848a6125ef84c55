import type { DeviceResponse } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { ListGroup } from "../../../components/ListGroup";
import { SectionTitle } from "../../../components/SectionTitle";
import { Tag } from "../../../components/Tag";
import { Text } from "../../../components/Text";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { formatAge } from "../../../utils/instants";
import { ConfirmReceiptAction } from "../actions/ConfirmReceiptAction";
import { formatDayInSentence, HANDOVER_STATES } from "../common/deviceLabels";
import { DeviceRow } from "../common/DeviceRow";
import { DeviceTitle } from "../common/DeviceTitle";

export function HeldDevices({ devices }: { devices: DeviceResponse[] }) {
  const now = useCurrentTime();
  const unconfirmedDevices = devices.filter((device) => !device.receiptConfirmedAt);
  const confirmedDevices = devices.filter((device) => device.receiptConfirmedAt);
  return (
    <>
      {unconfirmedDevices.length > 0 && <SectionTitle title="Waiting for you" />}
      {unconfirmedDevices.map((device) => (
        <ReceiptCard key={device.id} device={device} now={now} />
      ))}
      {confirmedDevices.length > 0 && (
        <>
          <SectionTitle title="With you" />
          <ListGroup>
            {confirmedDevices.map((device) => (
              <HeldDeviceRow key={device.id} device={device} now={now} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

type DeviceProps = { device: DeviceResponse; now: number };

function ReceiptCard({ device, now }: DeviceProps) {
  const { assetTag, type, receivedFromName, heldSince } = device;
  return (
    <Card>
      <DeviceTitle device={device} variant="title3">
        <Text variant="footnote" color="textSecondary">
          {assetTag} · {type}
        </Text>
      </DeviceTitle>
      <Text color="textSecondary">
        <Text weight="700">{receivedFromName}</Text> gave you this{" "}
        {heldSince && formatAge(heldSince, now)}. Confirm that you have it.
      </Text>
      <ConfirmReceiptAction device={device} />
    </Card>
  );
}

function HeldDeviceRow({ device, now }: DeviceProps) {
  if (device.pendingRecipientName) {
    const tag = <Tag {...HANDOVER_STATES.pending} />;
    return (
      <DeviceRow device={device} detail={`To ${device.pendingRecipientName}`} trailing={tag} />
    );
  }
  const detail = device.heldSince
    ? `Since ${formatDayInSentence(device.heldSince, now)}`
    : undefined;
  return <DeviceRow device={device} detail={detail} trailing={null} />;
}
