import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { getErrorMessage, NEEDS_CONNECTION_MESSAGE } from "../../../api/errorMessages";
import type { DeviceResponse } from "../../../api/generated";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { CardSkeleton } from "../../../components/CardSkeleton";
import { IconContainer } from "../../../components/IconContainer";
import { ListRow } from "../../../components/ListRow";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { useHasPermission } from "../../../services/CurrentUserProvider";
import { useDevicesQuery } from "../../../services/deviceService";
import { CardHeader } from "../common/CardHeader";
import { DeviceRow } from "../common/DeviceRow";

type Props = { assetTag: string; children: (device: DeviceResponse) => ReactNode };

/** Shows the device that has `assetTag`, above the action that `children` renders. */
export function ScanResult({ assetTag, children }: Props) {
  const { data: devices, error, isPaused, refetch } = useDevicesQuery({ assetTag });
  const device = devices?.[0];
  useAnnouncement(device?.name);

  if (device) {
    return (
      <Card>
        <CardHeader>
          <DeviceRow device={device} />
        </CardHeader>
        {children(device)}
      </Card>
    );
  }
  if (devices) return <UnknownTagCard assetTag={assetTag} />;
  if (isPaused || error) {
    return (
      <Banner
        tone="critical"
        message={isPaused ? NEEDS_CONNECTION_MESSAGE : getErrorMessage(error)}
        action={{ label: "Retry", onPress: () => void refetch() }}
      />
    );
  }
  return <CardSkeleton bodyHeight={56} />;
}

function UnknownTagCard({ assetTag }: { assetTag: string }) {
  const navigation = useNavigation();
  const canManageInventory = useHasPermission("manage_inventory");
  const title = "No device with this tag";
  useAnnouncement(title);
  return (
    <Card>
      <CardHeader>
        <ListRow
          accessible
          title={title}
          subtitle={canManageInventory ? assetTag : `${assetTag} isn’t one of your devices`}
          leading={<IconContainer icon="Danger" tone="warning" />}
        />
      </CardHeader>
      {canManageInventory && (
        <Button
          label="Add device"
          icon="Add"
          onPress={() => navigation.navigate("DeviceForm", { scannedTag: assetTag })}
        />
      )}
    </Card>
  );
}
