import { StyleSheet, View } from "react-native";
import { isAccessError, isConnectionError } from "../api/errors";
import { useCurrentTime } from "../hooks/useCurrentTime";
import { useIsOnline } from "../hooks/useIsOnline";
import { SPACING } from "../theme/layout";
import { formatRecentTime } from "../utils/instants";
import { Banner } from "./Banner";
import { OfflineBanner } from "./OfflineBanner";
import type { QueryState } from "./QueryStateView";

type Props = { query: QueryState<unknown> };

/** Goes below a `ScreenHeader`, and appears while the query's data cannot be refreshed. */
export function CachedDataBanner({ query: { data, dataUpdatedAt, error, refetch } }: Props) {
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  if (data === undefined || isAccessError(error) || (isOnline && !error)) return null;

  const lastUpdatedTime = formatRecentTime(dataUpdatedAt, now);
  if (!isOnline || isConnectionError(error)) {
    return <OfflineBanner lastUpdatedTime={lastUpdatedTime} />;
  }
  return (
    <View style={styles.failure}>
      <Banner
        tone="critical"
        message={`Couldn’t refresh since ${lastUpdatedTime}`}
        action={{ label: "Retry", onPress: () => void refetch() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.cardGap },
});
