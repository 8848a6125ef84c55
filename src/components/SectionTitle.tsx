import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/layout";
import { Text } from "./Text";
import { TextLink } from "./TextLink";

const SPACE_ABOVE = 16;
const SPACE_BELOW = 8;

type Props = {
  title: string;
  trailingText?: string;
  link?: { label: string; onPress: () => void; "aria-label"?: string };
  /** Set in a `ScreenList`. The default margins allow for the gap of `ScreenScrollView`. */
  isListItem?: boolean;
};

export function SectionTitle({ title, trailingText, link, isListItem }: Props) {
  return (
    <View style={[styles.row, isListItem ? styles.inList : styles.inScrollView]}>
      <Text role="heading" variant="footnote" weight="600" color="textSecondary">
        {title}
      </Text>
      {trailingText ? (
        <Text variant="footnote" weight="600" color="textSecondary">
          {trailingText}
        </Text>
      ) : null}
      {link && <TextLink variant="footnote" {...link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 12,
    paddingHorizontal: 4,
  },
  inScrollView: {
    marginTop: SPACE_ABOVE - SPACING.cardGap,
    marginBottom: SPACE_BELOW - SPACING.cardGap,
  },
  inList: { paddingTop: SPACE_ABOVE - SPACING.listGap, paddingBottom: SPACE_BELOW },
});
