import { useNavigation } from "@react-navigation/native";
import { IconButton } from "../../components/IconButton";
import { ScreenHeader } from "../../components/ScreenHeader";
import { useHasPermission } from "../../services/CurrentUserProvider";
import { useInventoryCountsQuery, useMyDevicesQuery } from "../../services/deviceService";
import { usePendingHandoverCountQuery } from "../../services/handoverService";
import { formatCount } from "../../utils/text";
import { sumDeviceCounts } from "./common/deviceLabels";

export type DevicesSection = "mine" | "requests" | "inventory";

export function DevicesHeader({ section }: { section: DevicesSection }) {
  const navigation = useNavigation();
  const canAddDevice = useHasPermission("manage_inventory") && section === "inventory";
  return (
    <ScreenHeader
      title="Devices"
      subtitle={useSectionSubtitles()[section]}
      actions={
        <>
          <IconButton
            icon="ScanBarcode"
            label="Scan a device"
            onPress={() => navigation.navigate("DeviceScanner")}
          />
          {canAddDevice && (
            <IconButton
              icon="Add"
              label="Add device"
              variant="accent"
              onPress={() => navigation.navigate("DeviceForm", {})}
            />
          )}
        </>
      }
    />
  );
}

function useSectionSubtitles(): Record<DevicesSection, string> {
  const { data: devices, hasNextPage } = useMyDevicesQuery();
  const pendingCount = usePendingHandoverCountQuery().data;
  const counts = useInventoryCountsQuery().data;
  return {
    mine: devices?.length
      ? `You hold ${hasNextPage ? "over " : ""}${formatCount(devices.length, "device")}`
      : "Tools and equipment",
    requests: pendingCount ? formatCount(pendingCount, "pending request") : "Handover requests",
    inventory: counts
      ? `${sumDeviceCounts(counts).toLocaleString("en")} in inventory`
      : "Inventory",
  };
}
