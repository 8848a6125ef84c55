import { StyleSheet } from "react-native";
import { SPACING } from "../theme/layout";
import { KeyboardScrollView, type KeyboardScrollViewProps } from "./KeyboardScrollView";
import { useRefreshControl, type RefreshHandler } from "./useRefreshControl";
import { useScreenContentInsets } from "./useScreenContentInsets";

type Props = KeyboardScrollViewProps & { onRefresh?: RefreshHandler };

/** The scrolling content of a `Screen`, with the gutters and the gap between cards. */
export function ScreenScrollView({ onRefresh, contentContainerStyle, ...scrollViewProps }: Props) {
  const contentInsets = useScreenContentInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardScrollView
      refreshControl={refreshControl}
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentInsets, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.cardGap },
});
