import type { ToastContent } from "../feedback/toasts";
import { createStylesHook } from "../theme/createStylesHook";
import { RADII, SPACING } from "../theme/layout";
import { Icon } from "./Icon";
import { IconContainer } from "./IconContainer";
import { TONE_ICONS } from "./icons";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

type Props = ToastContent & { isVisible: boolean; onDismiss: () => void };

export function ToastCard({ tone, message, onPress, isVisible, onDismiss }: Props) {
  const styles = useStyles();
  return (
    <SpringPressable
      role={onPress ? "button" : "alert"}
      // The library keeps the last toast mounted off screen.
      aria-hidden={!isVisible}
      scale="card"
      onPress={() => {
        onDismiss();
        onPress?.();
      }}
      style={styles.toast}
    >
      <IconContainer icon={TONE_ICONS[tone]} tone={tone} size={32} isBold />
      <Text weight="600" style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon name="ArrowRight2" size={16} color="textSecondary" />}
    </SpringPressable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  toast: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginHorizontal: SPACING.gutter,
    padding: 12,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
}));
