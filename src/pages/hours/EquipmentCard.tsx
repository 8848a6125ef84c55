import { StyleSheet, View } from "react-native";
import type { DeviceCounts, DeviceStatus } from "../../api/generated";
import { Card } from "../../components/Card";
import { RingChart } from "../../components/RingChart";
import { RingChartRow } from "../../components/RingChartRow";
import { Text } from "../../components/Text";
import { DEVICE_STATUSES } from "../../domain/statusLabels";
import { TONES } from "../../theme/tones";
import { formatCount } from "../../utils/text";
import { LegendDot } from "./LegendDot";

const STATUS_ORDER: DeviceStatus[] = ["issued", "available", "repair", "retired"];

type Props = { counts: DeviceCounts };

export function EquipmentCard({ counts }: Props) {
  const segments = STATUS_ORDER.map((status) => {
    const { label, tone } = DEVICE_STATUSES[status];
    return { label, value: counts[status], color: TONES[tone].fill };
  });
  const deviceCount = segments.reduce((sum, { value }) => sum + value, 0);

  return (
    <Card>
      <RingChartRow
        chart={
          <RingChart
            segments={segments}
            value={String(deviceCount)}
            caption={deviceCount === 1 ? "device" : "devices"}
            aria-label={formatCount(deviceCount, "device")}
            size={124}
          />
        }
      >
        <Text role="heading" variant="headline" weight="700">
          Equipment by status
        </Text>
        {segments.map(({ label, value, color }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.row}>
            <LegendDot color={color} />
            <Text variant="footnote" color="textSecondary" style={styles.label}>
              {label}
            </Text>
            <Text variant="label" weight="700" isTabular>
              {value}
            </Text>
          </View>
        ))}
      </RingChartRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flex: 1 },
});
