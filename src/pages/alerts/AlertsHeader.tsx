import { IconButton } from "../../components/IconButton";
import { ScreenHeader } from "../../components/ScreenHeader";
import { reportFailure, reportSuccess } from "../../feedback/actionFeedback";
import {
  useMarkAllAlertsReadMutation,
  useUnreadAlertCountQuery,
} from "../../services/alertService";

const MAX_SHOWN_COUNT = 999;

export function AlertsHeader() {
  const unreadCount = useUnreadAlertCountQuery().data;
  const markAllReadMutation = useMarkAllAlertsReadMutation();
  const markAllRead = () =>
    markAllReadMutation.mutate(undefined, {
      onSuccess: () => reportSuccess("All alerts marked as read"),
      onError: reportFailure,
    });
  return (
    <ScreenHeader
      title="Alerts"
      subtitle={formatUnreadCount(unreadCount)}
      actions={
        Boolean(unreadCount) && (
          <IconButton
            icon="TickCircle"
            label="Mark all as read"
            isDisabled={markAllReadMutation.isPending}
            onPress={markAllRead}
          />
        )
      }
    />
  );
}

function formatUnreadCount(count: number | undefined): string {
  if (count === undefined) return "Across your sites";
  if (count === 0) return "Nothing unread";
  return `${count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count} unread across your sites`;
}
