import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import type { DeviceResponse } from "../../../api/generated";
import { ListRow } from "../../../components/ListRow";
import { Tag } from "../../../components/Tag";
import { DeviceIcon } from "./DeviceIcon";
import { DEVICE_STATUS_TAGS } from "./deviceLabels";

type Props = {
  device: DeviceResponse;
  /** Follows the asset tag. Defaults to the holder or, without one, the type. */
  detail?: string;
  /** Defaults to the status; null shows a chevron. */
  trailing?: ReactNode;
};

/** Opens Device Detail. */
export const DeviceRow = memo(function DeviceRow({
  device,
  detail = device.holderName ?? device.type,
  trailing = <Tag {...DEVICE_STATUS_TAGS[device.status]} />,
}: Props) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={device.name}
      subtitle={`${device.assetTag} · ${detail}`}
      leading={<DeviceIcon type={device.type} status={device.status} />}
      trailing={trailing}
      onPress={() => navigation.navigate("DeviceDetail", { deviceId: device.id })}
    />
  );
});
