import { StyleSheet, View } from "react-native";
import type { ColorName } from "../../theme/colors";
import { RADII } from "../../theme/layout";
import { useTheme } from "../../theme/ThemeProvider";

type Props = { color: ColorName };

export function LegendDot({ color }: Props) {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: RADII.pill },
});
