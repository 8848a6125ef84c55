import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Ellipse, RadialGradient, Stop } from "react-native-svg";
import { useTheme } from "../theme/ThemeProvider";

const GRADIENT_OPACITIES = {
  light: { topRight: 0.36, bottomLeft: 0.22 },
  dark: { topRight: 0.28, bottomLeft: 0.18 },
};

export function ScreenBackground() {
  const { colors, colorScheme } = useTheme();
  const gradientId = useId();
  const fill = `url(#${gradientId})`;
  const { topRight, bottomLeft } = GRADIENT_OPACITIES[colorScheme];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.backgroundGradient} />
            <Stop offset={1} stopColor={colors.backgroundGradient} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={85} cy={8} rx={85} ry={50} fill={fill} fillOpacity={topRight} />
        <Ellipse cx={15} cy={80} rx={85} ry={50} fill={fill} fillOpacity={bottomLeft} />
      </Svg>
    </View>
  );
}
