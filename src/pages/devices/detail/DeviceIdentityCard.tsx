import type { DeviceResponse } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { FigureRow } from "../../../components/FigureRow";
import { Tag } from "../../../components/Tag";
import { DEVICE_STATUS_TAGS } from "../common/deviceLabels";
import { DeviceTitle } from "../common/DeviceTitle";

export function DeviceIdentityCard({ device }: { device: DeviceResponse }) {
  return (
    <Card>
      <DeviceTitle device={device} variant="title2">
        <Tag {...DEVICE_STATUS_TAGS[device.status]} />
      </DeviceTitle>
      <FigureRow
        figures={[
          { label: "Asset tag", value: device.assetTag },
          { label: "Type", value: device.type },
          { label: "Serial number", value: device.serial || "None" },
        ]}
      />
    </Card>
  );
}
