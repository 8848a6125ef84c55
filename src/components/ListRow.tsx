import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from "react-native";
import type { ColorName } from "../theme/colors";
import { SPACING } from "../theme/layout";
import { Icon } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

/** At font scale 1. `trailing` wraps below the text instead of making it narrower than this. */
const MIN_TEXT_WIDTH = 135;

type Props = AccessibilityProps & {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** An `IconContainer` or an `Avatar`. */
  leading?: ReactNode;
  /** A tag, value, switch or button. */
  trailing?: ReactNode;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  ...accessibilityProps
}: Props) {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="headline" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="footnote" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="ArrowRight2" size={16} color="textSecondary" />}
    </>
  );

  if (!onPress)
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  return (
    <SpringPressable {...accessibilityProps} scale="row" onPress={onPress} style={styles.row}>
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: SPACING.rowPadding,
    paddingVertical: 10,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
});
