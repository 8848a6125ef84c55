import { useState } from "react";
import type { DeviceResponse } from "../../../api/generated";
import { OptionSheet } from "../../../components/OptionSheet";
import { SelectField } from "../../../components/SelectField";
import { useMyDevicesQuery } from "../../../services/deviceService";
import { DeviceIcon } from "../common/DeviceIcon";

type Props = {
  device?: DeviceResponse;
  error?: string;
  onChange: (device: DeviceResponse | undefined) => void;
};

export function HeldDeviceField({ device, error, onChange }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const heldDevices = useMyDevicesQuery().data ?? [];
  return (
    <>
      <SelectField
        label="Device"
        placeholder="Select a device"
        value={device?.name}
        detail={device?.assetTag}
        leading={device && <DeviceIcon type={device.type} />}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Your devices"
        options={heldDevices.map(({ id, name, assetTag, type, pendingRecipientName }) => ({
          value: id,
          label: name,
          detail: pendingRecipientName ? `${assetTag} · Request pending` : assetTag,
          leading: <DeviceIcon type={type} />,
        }))}
        value={device?.id}
        onChange={(deviceId) => onChange(heldDevices.find(({ id }) => id === deviceId))}
      />
    </>
  );
}
