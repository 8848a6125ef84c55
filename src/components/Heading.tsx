import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

// A heading does not scroll, so unlimited scaling would leave no height for the content.
const MAX_FONT_SCALE = 1.5;

type Props = { title?: string; subtitle?: ReactNode; variant: "title1" | "title2" };

/** The title and subtitle of a screen or sheet; it fills the remaining width of its row. */
export function Heading({ title, subtitle, variant }: Props) {
  return (
    <View style={styles.heading}>
      {title ? (
        <Text
          role="heading"
          variant={variant}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
      ) : null}
      {typeof subtitle === "string" ? (
        <Text variant="footnote" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      ) : (
        subtitle
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
