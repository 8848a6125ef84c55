import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../theme/createStylesHook";
import { getTabBarBottomOffset, SPACING, TAB_BAR } from "../theme/layout";
import { ScreenBackground } from "./ScreenBackground";
import { ScreenFooter } from "./ScreenFooter";
import { ScreenInsetsContext } from "./ScreenInsetsContext";
import { TabBarBackdrop } from "./TabBarBackdrop";

type Props = {
  /** Full width: a `ScreenHeader`, optionally followed by an `OfflineBanner`. */
  header?: ReactNode;
  /** Tabs, search and filters that stay fixed below the header. */
  controls?: ReactNode;
  footer?: ReactNode;
  hasTabBar?: boolean;
  /** Full width: usually a `ScreenScrollView` or a `ScreenList`, which add the gutters. */
  children: ReactNode;
};

export function Screen({ header, controls, footer, hasTabBar, children }: Props) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);

  const insets = useMemo(() => {
    const overlayHeight = hasTabBar ? getTabBarBottomOffset(bottom) + TAB_BAR.height : bottom;
    return {
      contentBottom: SPACING.contentEnd + (hasFooter ? 0 : overlayHeight),
      keyboardOffset: SPACING.contentEnd + (hasFooter ? footerHeight : 0),
    };
  }, [bottom, footerHeight, hasFooter, hasTabBar]);

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <ScreenBackground />
      {header}
      {controls ? <View style={styles.controls}>{controls}</View> : null}
      <View style={styles.content}>
        <ScreenInsetsContext value={insets}>{children}</ScreenInsetsContext>
      </View>
      {hasTabBar && <TabBarBackdrop height={insets.contentBottom} />}
      {hasFooter && (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  controls: {
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.cardGap,
  },
  content: { flex: 1 },
}));
