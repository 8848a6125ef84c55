import { CommonActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { RestrictedMessage } from "../../components/RestrictedMessage";
import { Screen } from "../../components/Screen";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useHasPermission } from "../../services/CurrentUserProvider";
import { usePendingHandoverCountQuery } from "../../services/handoverService";
import { DevicesHeader, type DevicesSection } from "./DevicesHeader";
import { InventorySection } from "./inventory/InventorySection";
import { MyDevicesSection } from "./myDevices/MyDevicesSection";
import { RequestsSection } from "./requests/RequestsSection";

const SECTION_COMPONENTS = {
  mine: MyDevicesSection,
  requests: RequestsSection,
  inventory: InventorySection,
};

export function DevicesScreen({
  route,
}: StaticScreenProps<{ section?: DevicesSection } | undefined>) {
  const section = route.params?.section ?? "mine";
  const navigation = useNavigation();
  const canManageInventory = useHasPermission("manage_inventory");
  const pendingCount = usePendingHandoverCountQuery().data;
  const allOptions = [
    { value: "mine", label: "My devices" },
    { value: "requests", label: "Requests", badgeCount: pendingCount },
    { value: "inventory", label: "Inventory" },
  ] as const;
  const options = allOptions.filter(({ value }) => value !== "inventory" || canManageInventory);
  const Section = SECTION_COMPONENTS[section];

  return (
    <Screen
      hasTabBar
      header={<DevicesHeader section={section} />}
      controls={
        <SegmentedControl
          options={options}
          value={section}
          onChange={(value) => navigation.dispatch(CommonActions.setParams({ section: value }))}
        />
      }
    >
      {options.some(({ value }) => value === section) ? (
        <Section />
      ) : (
        <ScreenScrollView>
          <RestrictedMessage />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
