import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/layout";
import { Heading } from "./Heading";
import { IconButton } from "./IconButton";
import { SheetModal } from "./SheetModal";
import { useBottomPadding } from "./useBottomPadding";

/** The height of the library's default handle. */
const HANDLE_HEIGHT = 24;

type Props = {
  isOpen: boolean;
  /** Called by the close button, the scrim, Android's back button, a swipe and navigation. */
  onClose: () => void;
  title: string;
  subtitle?: ReactNode;
  /** Replaces the close button in the title row. */
  trailing?: ReactNode;
  /** A fixed height for content that includes a `SheetList`; otherwise the content sets the height. */
  isTall?: boolean;
  hasScrim?: boolean;
  onHeightChange?: (height: number) => void;
  /** Rendered in a portal: only the contexts above `BottomSheetModalProvider` are available. */
  children: ReactNode;
};

export function BottomSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  trailing,
  isTall = false,
  hasScrim = true,
  onHeightChange,
  children,
}: Props) {
  const paddingBottom = useBottomPadding();
  if (!isOpen) return null;

  const content = (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={hasScrim}
      onAccessibilityEscape={onClose}
      onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height + HANDLE_HEIGHT)}
      style={[styles.content, isTall ? styles.tallContent : { paddingBottom }]}
    >
      <View style={styles.titleRow}>
        <Heading title={title} subtitle={subtitle} variant="title2" />
        {trailing ?? <IconButton icon="Close" label="Close" variant="muted" onPress={onClose} />}
      </View>
      {children}
    </View>
  );

  return (
    <SheetModal onClose={onClose} isTall={isTall} hasScrim={hasScrim}>
      {isTall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.cardGap, paddingHorizontal: SPACING.gutter },
  tallContent: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 12 },
});
