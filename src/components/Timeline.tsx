import { useWindowDimensions, View } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import type { Tone } from "../theme/tones";
import { IconContainer } from "./IconContainer";
import type { IconName } from "./icons";
import { Text } from "./Text";

/** At font scale 1. The date wraps below the title instead of making it narrower than this. */
const MIN_TITLE_WIDTH = 110;

export type TimelineEvent = {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  date: string;
};

type Props = {
  /** Newest first. */
  events: readonly TimelineEvent[];
};

export function Timeline({ events }: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="list">
      {events.map(({ id, icon, tone, title, detail, date }, index) => {
        const isNewest = index === 0;
        const hasOlderEvent = index < events.length - 1;
        return (
          <View key={id} accessible role="listitem" style={styles.event}>
            <View style={styles.marker}>
              <IconContainer
                icon={icon}
                tone={isNewest ? "accent" : tone}
                size={32}
                isFilled={isNewest}
                isBold={false}
                isRound
              />
              {hasOlderEvent && <View style={styles.line} />}
            </View>
            <View style={[styles.body, hasOlderEvent && styles.spacedBody]}>
              <View style={styles.titleRow}>
                <Text
                  weight="600"
                  style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
                >
                  {title}
                </Text>
                <Text variant="footnote" color="textSecondary">
                  {date}
                </Text>
              </View>
              {detail ? (
                <Text variant="footnote" color="textSecondary">
                  {detail}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  event: { flexDirection: "row", gap: 12 },
  marker: { alignItems: "center" },
  line: { flex: 1, width: 2, marginVertical: 3, backgroundColor: colors.border },
  body: { flex: 1 },
  spacedBody: { paddingBottom: 28 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  title: { flexGrow: 1, flexShrink: 1 },
}));
