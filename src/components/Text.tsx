import { Text as NativeText, type TextProps } from "react-native";
import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/ThemeProvider";
import { TYPOGRAPHY, type TextVariant } from "../theme/typography";

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: "500" | "600" | "700" | "800";
  align?: "center" | "right";
  /** Gives all digits the same width, for columns of numbers. */
  isTabular?: boolean;
};

export function Text({
  variant = "body",
  color = "textPrimary",
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        weight && { fontWeight: weight },
        align && { textAlign: align },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
    />
  );
}
