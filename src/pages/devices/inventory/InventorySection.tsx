import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { DeviceStatus } from "../../../api/generated";
import { CachedDataBanner } from "../../../components/CachedDataBanner";
import { SearchField } from "../../../components/SearchField";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useDevicesQuery, useInventoryCountsQuery } from "../../../services/deviceService";
import { SPACING } from "../../../theme/layout";
import { DeviceList } from "../common/DeviceList";
import { DeviceStatusFilter } from "../common/DeviceStatusFilter";

export function InventorySection() {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState("");
  const [status, setStatus] = useState<DeviceStatus>();
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const devicesQuery = useDevicesQuery({ search, status });
  const countsQuery = useInventoryCountsQuery();

  function clearFilters(): void {
    setSearchText("");
    setStatus(undefined);
  }

  return (
    <>
      <CachedDataBanner query={devicesQuery} />
      <View style={styles.search}>
        <SearchField
          placeholder="Search name, tag or serial"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <DeviceStatusFilter counts={countsQuery.data} value={status} onChange={setStatus} />
      <DeviceList
        // Other filters start at the top of the list.
        key={`${status} ${search}`}
        query={devicesQuery}
        subject="the inventory"
        skeletonRowCount={6}
        empty={{
          icon: "Box",
          title: "No devices yet",
          message: "Add the first device to start issuing it.",
          action: { label: "Add device", onPress: () => navigation.navigate("DeviceForm", {}) },
        }}
        onClearFilters={search || status ? clearFilters : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cardGap },
});
