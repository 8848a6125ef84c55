import { StyleSheet, View } from "react-native";
import { MetricValue } from "../../components/MetricValue";
import { Text } from "../../components/Text";
import { formatHours, formatOvertime } from "./formatting";

type Props = { hours: number; overtimeHours: number | null };

export function HoursFigure({ hours, overtimeHours }: Props) {
  return (
    <View style={styles.figure}>
      <MetricValue variant="headline" value={formatHours(hours)} unit="h" />
      {overtimeHours ? (
        <Text variant="caption" color="accentText">
          {formatOvertime(overtimeHours)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { marginLeft: "auto", alignItems: "flex-end" },
});
