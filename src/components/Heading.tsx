import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { HEADER_MAX_FONT_SCALE } from "../theme/layout";
import { Text } from "./Text";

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
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {title}
        </Text>
      ) : null}
      {typeof subtitle === "string" ? (
        <Text
          variant="footnote"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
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
