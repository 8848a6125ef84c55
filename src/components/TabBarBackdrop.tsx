import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { useTheme } from "../theme/ThemeProvider";

/** Fades out the content that scrolls behind the floating tab bar. */
export function TabBarBackdrop({ height }: { height: number }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.backdrop, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.3} stopColor={colors.background} stopOpacity={0.85} />
            <Stop offset={0.55} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
});
