import { View } from "react-native";
import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/ThemeProvider";
import { ICON_TRANSFORMS, ICONS, type IconName } from "./icons";

type Props = { name: IconName; size?: number; color?: ColorName; isBold?: boolean };

/** Decorative: the enclosing control or the adjacent text supplies the accessible name. */
export function Icon({ name, size = 20, color = "textPrimary", isBold }: Props) {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden style={{ transform: ICON_TRANSFORMS[name] ?? [] }}>
      <Glyph size={size} color={colors[color]} variant={isBold ? "Bold" : "Linear"} />
    </View>
  );
}
