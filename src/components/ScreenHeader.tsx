import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/layout";
import { Heading } from "./Heading";
import { IconButton } from "./IconButton";

type Props = {
  title?: string;
  subtitle?: ReactNode;
  /** For a pushed screen. A header with neither `onBack` nor `onClose` is a tab root's. */
  onBack?: () => void;
  /** For a modal screen. */
  onClose?: () => void;
  /** Up to two `IconButton`s. */
  actions?: ReactNode;
};

export function ScreenHeader({ title, subtitle, onBack, onClose, actions }: Props) {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="ArrowLeft2" label="Back" onPress={onBack} />}
      {onClose && <IconButton icon="Close" label="Close" onPress={onClose} />}
      <Heading
        title={title}
        subtitle={subtitle}
        variant={onBack || onClose ? "title2" : "title1"}
      />
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginBottom: SPACING.cardGap,
    paddingHorizontal: SPACING.gutter,
  },
  actions: { flexDirection: "row", gap: 8 },
});
