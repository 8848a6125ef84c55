import { View, type ViewProps } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { RADII, SPACING } from "../theme/layout";
import { SpringPressable } from "./SpringPressable";

type Props = ViewProps & {
  /** `list` is one card of a list; `panel` is a muted area inside a card or sheet. */
  variant?: "standard" | "list" | "panel";
  onPress?: () => void;
};

export function Card({ variant = "standard", onPress, style, ...viewProps }: Props) {
  const styles = useStyles();
  const cardStyle = [styles[variant], style];
  if (!onPress) return <View {...viewProps} style={cardStyle} />;
  return <SpringPressable {...viewProps} scale="card" onPress={onPress} style={cardStyle} />;
}

const useStyles = createStylesHook(({ colors, shadows }) => {
  const surface = {
    gap: SPACING.cardGap,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  };
  return {
    standard: { ...surface, padding: SPACING.cardPadding, borderRadius: RADII.card },
    list: { ...surface, padding: SPACING.rowPadding, borderRadius: RADII.control },
    panel: {
      gap: 4,
      padding: 12,
      borderRadius: RADII.control,
      backgroundColor: colors.surfaceMuted,
    },
  };
});
