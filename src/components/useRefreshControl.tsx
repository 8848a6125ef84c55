import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useIsOnline } from "../hooks/useIsOnline";
import { useTheme } from "../theme/ThemeProvider";

export type RefreshHandler = () => Promise<unknown>;

/** The indicator shows from the gesture until `onRefresh` settles, never for background fetches. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      // Offline, a refetch is paused and settles only after the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.accentStroke}
      colors={[colors.accentStroke]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
