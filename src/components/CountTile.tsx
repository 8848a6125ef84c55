import { StyleSheet } from "react-native";
import { RADII } from "../theme/layout";
import { SelectableSurface } from "./SelectableSurface";
import { Text } from "./Text";

type Props = {
  label: string;
  /** Undefined while it is unknown. */
  count: number | undefined;
  isSelected: boolean;
  onPress: () => void;
};

export function CountTile({ label, count, isSelected, onPress }: Props) {
  return (
    <SelectableSurface
      aria-label={count === undefined ? label : `${label}, ${count}`}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <Text variant="title3" color={isSelected ? "accentText" : "textPrimary"}>
        {count?.toLocaleString("en") ?? "–"}
      </Text>
      <Text variant="caption" color={isSelected ? "accentText" : "textSecondary"}>
        {label}
      </Text>
    </SelectableSurface>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 60,
    minHeight: 56,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.control,
  },
});
