import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { getHitSlop, RADII } from "../theme/layout";
import { Icon } from "./Icon";
import { SelectableSurface } from "./SelectableSurface";
import { Text } from "./Text";

const CHIP_HEIGHT = 40;

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Adds a chevron, for a filter that opens an `OptionSheet`. */
  isDropdown?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
};

export function Chip({ label, isDropdown, style, ...surfaceProps }: Props) {
  const color = surfaceProps.isSelected ? "accentText" : "textPrimary";
  return (
    <SelectableSurface
      {...surfaceProps}
      hitSlop={getHitSlop(CHIP_HEIGHT)}
      style={[styles.chip, style]}
    >
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {isDropdown && <Icon name="ArrowDown2" size={14} color={color} />}
    </SelectableSurface>
  );
}

const styles = StyleSheet.create({
  // This spacing fits three filters in one row of a 320 dp window.
  chip: {
    flexGrow: 1,
    minHeight: CHIP_HEIGHT,
    maxWidth: "100%",
    flexDirection: "row",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
