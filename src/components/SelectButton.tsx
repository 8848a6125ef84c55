import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { HEADER_MAX_FONT_SCALE } from "../theme/layout";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";
import { usePlainControlStyle } from "./usePlainControlStyle";

type Props = {
  /** For screen readers only. */
  label: string;
  value: string;
  icon?: IconName;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** Shows the site or period that a screen displays, and opens its picker. */
export function SelectButton({ label, value, icon, onPress, style }: Props) {
  const controlStyle = usePlainControlStyle();
  return (
    <SpringPressable
      aria-label={`${label}: ${value}`}
      scale="card"
      haptic="selection"
      onPress={onPress}
      style={[controlStyle, style]}
    >
      {icon && <Icon name={icon} color="accentText" />}
      <Text
        variant="headline"
        numberOfLines={1}
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </Text>
      <Icon name="ArrowDown2" size={16} color="textSecondary" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexShrink: 1 },
});
