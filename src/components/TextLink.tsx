import type { ColorName } from "../theme/colors";
import { getHitSlop } from "../theme/layout";
import { TYPOGRAPHY } from "../theme/typography";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

type Props = {
  label: string;
  onPress: () => void;
  variant?: "body" | "label" | "footnote";
  color?: ColorName;
  isDisabled?: boolean;
  "aria-label"?: string;
};

export function TextLink({
  label,
  onPress,
  variant = "body",
  color = "accentText",
  isDisabled,
  "aria-label": accessibleName,
}: Props) {
  return (
    <SpringPressable
      aria-label={accessibleName}
      disabled={isDisabled}
      hitSlop={getHitSlop(TYPOGRAPHY[variant].lineHeight)}
      onPress={onPress}
    >
      <Text variant={variant} weight="700" color={color} align="center">
        {label}
      </Text>
    </SpringPressable>
  );
}
