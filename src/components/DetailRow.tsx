import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_TARGET, SPACING } from "../theme/layout";
import { Icon } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

type Props = { label: string; value: string; onPress?: () => void };

export function DetailRow({ label, value, onPress }: Props) {
  const content = (
    <View accessible={!onPress} style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text weight="600" align="right" style={styles.value}>
        {value}
      </Text>
      {onPress && <Icon name="ArrowRight2" size={16} color="textSecondary" />}
    </View>
  );
  if (!onPress) return content;
  return (
    <SpringPressable scale="row" onPress={onPress}>
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: 12,
  },
  value: { flex: 1 },
});
