import type { ViewProps } from "react-native";
import { KeyboardStickyView, useKeyboardState } from "react-native-keyboard-controller";
import { createStylesHook } from "../theme/createStylesHook";
import { SPACING } from "../theme/layout";
import { useBottomPadding } from "./useBottomPadding";

type Props = Pick<ViewProps, "children" | "onLayout">;

/** Holds a screen's main actions above the home bar, and above the keyboard while it is open. */
export function ScreenFooter({ children, onLayout }: Props) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - SPACING.listGap }}
      onLayout={onLayout}
      style={[styles.footer, isKeyboardVisible && styles.opaque, { paddingBottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: { gap: SPACING.cardGap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.listGap },
  opaque: { backgroundColor: colors.background },
}));
