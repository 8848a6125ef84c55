import { Text as NativeText, type TextProps } from "react-native";
import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/ThemeProvider";
import { TYPOGRAPHY, type TextVariant } from "../theme/typography";

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

export function Text({ variant = "body", color = "textPrimary", style, ...textProps }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText {...textProps} style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} />
  );
}
