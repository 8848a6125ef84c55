import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_TARGET } from "../theme/layout";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

type Props = {
  title: string;
  subtitle?: string;
  /** Names the buttons: "Previous week", "Next week". */
  unit: "day" | "week";
  onPrevious: () => void;
  onNext: () => void;
  isNextDisabled?: boolean;
  /** Makes the title a button with a calendar icon. */
  onTitlePress?: () => void;
};

export function Stepper({
  title,
  subtitle,
  unit,
  onPrevious,
  onNext,
  isNextDisabled,
  onTitlePress,
}: Props) {
  const text = (
    <View aria-live="polite" style={styles.text}>
      <Text variant="headline" weight="700" align="center">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="footnote" color="textSecondary" align="center">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="ArrowLeft2"
        label={`Previous ${unit}`}
        variant="muted"
        onPress={onPrevious}
      />
      {onTitlePress ? (
        <SpringPressable
          aria-label={`${title}, choose a date`}
          onPress={onTitlePress}
          style={styles.title}
        >
          <Icon name="Calendar" size={18} color="accentText" />
          {text}
        </SpringPressable>
      ) : (
        <View style={styles.title}>{text}</View>
      )}
      <IconButton
        icon="ArrowRight2"
        label={`Next ${unit}`}
        variant="muted"
        isDisabled={isNextDisabled}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  text: { flexShrink: 1 },
});
