import { StyleSheet, useWindowDimensions } from "react-native";
import { RADII } from "../theme/layout";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { SelectableSurface } from "./SelectableSurface";
import { Text } from "./Text";

/** At font scale 1, four tiles fit one row of a 320 dp window. */
const MIN_WIDTH = 62;

type Props = { label: string; icon: IconName; isSelected: boolean; onPress: () => void };

/** One option of a single choice, such as an update's category. */
export function IconTile({ label, icon, isSelected, onPress }: Props) {
  const { fontScale } = useWindowDimensions();
  const color = isSelected ? "accentText" : "textPrimary";
  return (
    <SelectableSurface
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.tile, { minWidth: MIN_WIDTH * fontScale }]}
    >
      <Icon name={icon} size={24} color={color} isBold={isSelected} />
      <Text variant="footnote" weight="600" color={color}>
        {label}
      </Text>
    </SelectableSurface>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 78,
    gap: 6,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
});
