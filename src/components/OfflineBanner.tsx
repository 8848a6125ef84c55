import { View } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { SPACING } from "../theme/layout";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = {
  /** Formatted as hh:mm. */
  lastUpdatedTime: string;
};

export function OfflineBanner({ lastUpdatedTime }: Props) {
  const styles = useStyles();
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="CloudCross" size={18} color="onFill" />
      <Text
        variant="label"
        color="onFill"
        style={styles.text}
      >{`Offline – last updated ${lastUpdatedTime}`}</Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    marginBottom: SPACING.cardGap,
    paddingHorizontal: SPACING.gutter,
    backgroundColor: colors.neutralFill,
  },
  text: { flexShrink: 1 },
}));
