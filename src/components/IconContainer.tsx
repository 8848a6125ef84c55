import { StyleSheet, View } from "react-native";
import { RADII } from "../theme/layout";
import { useTheme } from "../theme/ThemeProvider";
import { TONES, type Tone } from "../theme/tones";
import { Icon } from "./Icon";
import type { IconName } from "./icons";

const MEASUREMENTS = {
  32: { iconSize: 18, radius: 10 },
  40: { iconSize: 22, radius: RADII.icon },
  56: { iconSize: 28, radius: 18 },
  64: { iconSize: 32, radius: 20 },
};

type Props = {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof MEASUREMENTS;
  /** Uses the tone's solid fill, which is reserved for open alerts and the newest timeline event. */
  isFilled?: boolean;
  isBold?: boolean;
  isRound?: boolean;
};

export function IconContainer({
  icon,
  tone = "accent",
  size = 40,
  isFilled,
  isBold = isFilled,
  isRound,
}: Props) {
  const { colors } = useTheme();
  const { text, tint, fill, onFill } = TONES[tone];
  const { iconSize, radius } = MEASUREMENTS[size];
  return (
    <View
      style={[
        styles.container,
        {
          width: size,
          height: size,
          borderRadius: isRound ? RADII.pill : radius,
          backgroundColor: colors[isFilled ? fill : tint],
        },
      ]}
    >
      <Icon name={icon} size={iconSize} color={isFilled ? onFill : text} isBold={isBold} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
});
