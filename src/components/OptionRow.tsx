import type { ReactNode } from "react";
import { View } from "react-native";
import { triggerHaptic } from "../feedback/haptics";
import { createStylesHook } from "../theme/createStylesHook";
import { RADII } from "../theme/layout";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

type Props = {
  label: string;
  detail?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
};

/** One option of a single choice, as a list row. */
export function OptionRow({ label, detail, leading, isSelected, onPress }: Props) {
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={label}
      titleColor={isSelected ? "accentText" : "textPrimary"}
      subtitle={detail}
      leading={leading}
      trailing={
        isSelected ? (
          <Icon name="TickCircle" size={24} color="accentStroke" isBold />
        ) : (
          <View style={styles.uncheckedCircle} />
        )
      }
      onPress={() => {
        triggerHaptic("selection");
        onPress();
      }}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  uncheckedCircle: {
    width: 20,
    height: 20,
    margin: 2,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
    borderColor: colors.borderStrong,
  },
}));
