import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "../theme/ThemeProvider";

export type RefreshHandler = () => Promise<unknown>;

/** The indicator shows from the gesture until `onRefresh` settles, never for background fetches. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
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
