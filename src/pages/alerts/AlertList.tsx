import { StyleSheet } from "react-native";
import type { AlertResponse } from "../../api/generated";
import { FadeIn } from "../../components/FadeIn";
import { ScreenList } from "../../components/ScreenList";
import { Text } from "../../components/Text";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { SPACING } from "../../theme/layout";
import { formatDay } from "../../utils/instants";
import { AlertCard } from "./AlertCard";

type Props = {
  alerts: AlertResponse[];
  onEndReached: () => void;
  onRefresh: () => Promise<unknown>;
};

export function AlertList({ alerts, ...listProps }: Props) {
  const now = useCurrentTime();
  const getDay = (alert?: AlertResponse) =>
    alert && formatDay(alert.createdAt, now, alert.siteTimezone);
  return (
    <ScreenList
      {...listProps}
      data={alerts}
      renderItem={({ item: alert, index }) => (
        <FadeIn index={index}>
          {getDay(alert) !== getDay(alerts[index - 1]) && (
            <Text role="heading" variant="label" color="textSecondary" style={styles.day}>
              {getDay(alert)}
            </Text>
          )}
          <AlertCard alert={alert} />
        </FadeIn>
      )}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: 4, paddingTop: 6, paddingBottom: SPACING.listGap },
});
