import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { RADII, TAB_LABEL_MAX_FONT_SCALE } from "../theme/layout";
import { useTheme } from "../theme/ThemeProvider";
import { TONES } from "../theme/tones";
import { Text } from "./Text";

const MAX_DISPLAYED_COUNT = 99;

type Props = { count: number; tone?: "critical" | "accent"; style?: StyleProp<ViewStyle> };

export function Badge({ count, tone = "critical", style }: Props) {
  const { colors } = useTheme();
  if (count === 0) return null;

  const { fill, onFill } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      <Text
        variant="caption"
        weight="700"
        color={onFill}
        align="center"
        maxFontSizeMultiplier={TAB_LABEL_MAX_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, paddingHorizontal: 4, paddingVertical: 1, borderRadius: RADII.pill },
});
