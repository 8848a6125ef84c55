import { ScrollView, StyleSheet, View } from "react-native";
import type { DeviceCounts, DeviceStatus } from "../../../api/generated";
import { CountTile } from "../../../components/CountTile";
import { SPACING } from "../../../theme/layout";
import { DEVICE_STATUS_TAGS, sumDeviceCounts } from "./deviceLabels";

const FILTER_VALUES = [undefined, "available", "issued", "repair", "retired"] as const;

type Props = {
  counts: DeviceCounts | undefined;
  value: DeviceStatus | undefined;
  onChange: (status: DeviceStatus | undefined) => void;
};

export function DeviceStatusFilter({ counts, value, onChange }: Props) {
  return (
    <View>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tiles}
      >
        {FILTER_VALUES.map((status) => (
          <CountTile
            key={status ?? "all"}
            label={status ? DEVICE_STATUS_TAGS[status].label : "All"}
            count={counts && (status ? counts[status] : sumDeviceCounts(counts))}
            isSelected={status === value}
            onPress={() => onChange(status)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexGrow: 1, gap: 6, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cardGap },
});
