import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DeviceResponse } from "../../../api/generated";
import { Text } from "../../../components/Text";
import { DeviceIcon } from "./DeviceIcon";

type Props = { device: DeviceResponse; variant: "title2" | "title3"; children: ReactNode };

/** The large icon and the name, with `children` below the name. */
export function DeviceTitle({ device, variant, children }: Props) {
  return (
    <View style={styles.row}>
      <DeviceIcon type={device.type} status={device.status} size={56} />
      <View style={styles.text}>
        <Text variant={variant}>{device.name}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 3 },
});
