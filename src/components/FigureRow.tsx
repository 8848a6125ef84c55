import { View } from "react-native";
import type { ColorName } from "../theme/colors";
import { createStylesHook } from "../theme/createStylesHook";
import { Text } from "./Text";

type Props = {
  figures: readonly { label: string; value: string; color?: ColorName }[];
  valueVariant?: "body" | "title3";
};

/** Values above their labels, separated by vertical dividers. */
export function FigureRow({ figures, valueVariant = "body" }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
          <Text variant={valueVariant} weight="700" color={color} align="center">
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", rowGap: 8, overflow: "hidden" },
  // The negative margin clips the divider of the first figure in each wrapped line.
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "25%",
    marginLeft: -1,
    paddingHorizontal: 6,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
