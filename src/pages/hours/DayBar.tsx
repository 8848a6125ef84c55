import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { DateTotals } from "../../api/generated";
import { Text } from "../../components/Text";
import { useFillAnimation } from "../../components/useFillAnimation";
import { createStylesHook } from "../../theme/createStylesHook";
import { formatCalendarDate } from "../../utils/calendarDates";
import { describeHours, IN_PROGRESS_LABEL } from "./formatting";

const CHART_HEIGHT = 72;
const MIN_SEGMENT_HEIGHT = 5;

type Props = {
  date: string;
  totals: DateTotals | undefined;
  isInProgress: boolean;
  /** The hours of a bar of full height. */
  scaleHours: number;
};

export function DayBar({ date, totals, isInProgress, scaleHours }: Props) {
  const styles = useStyles();
  const fillProgress = useFillAnimation(1);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: fillProgress.get() }] }));
  const { totalHours = 0, overtimeHours = 0 } = totals ?? {};
  const getHeightStyle = (hours: number) => ({ height: (hours / scaleHours) * CHART_HEIGHT });
  const label = `${formatCalendarDate(date, "EEEE")}: ${describeHours(totalHours, overtimeHours)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={isInProgress ? `${label}, ${IN_PROGRESS_LABEL}` : label}
      style={styles.day}
    >
      <Animated.View style={[styles.bar, fillStyle]}>
        {isInProgress && <View style={styles.inProgress} />}
        {overtimeHours > 0 && <View style={[styles.overtime, getHeightStyle(overtimeHours)]} />}
        {totalHours > overtimeHours && (
          <View style={[styles.regular, getHeightStyle(totalHours - overtimeHours)]} />
        )}
        {totalHours === 0 && !isInProgress && <View style={styles.empty} />}
      </Animated.View>
      <Text variant="caption" color="textSecondary">
        {formatCalendarDate(date, "EEEEE")}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => {
  const segment = { minHeight: MIN_SEGMENT_HEIGHT, borderRadius: 5 };
  return {
    day: { alignItems: "center", gap: 6 },
    bar: {
      width: 16,
      height: CHART_HEIGHT,
      justifyContent: "flex-end",
      gap: 2,
      transformOrigin: "bottom",
    },
    regular: { ...segment, backgroundColor: colors.primary },
    overtime: { ...segment, backgroundColor: colors.accent },
    empty: { ...segment, backgroundColor: colors.border },
    inProgress: {
      ...segment,
      flexBasis: "70%",
      flexShrink: 1,
      borderWidth: 1,
      borderStyle: "dashed",
      borderColor: colors.infoFill,
      backgroundColor: colors.infoSurface,
    },
  };
});
