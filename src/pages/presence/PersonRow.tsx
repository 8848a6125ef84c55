import { Linking } from "react-native";
import type { PersonOnSite } from "../../api/generated";
import { IconButton } from "../../components/IconButton";
import { ListRow } from "../../components/ListRow";
import { UserAvatar } from "../../components/UserAvatar";
import { showToast } from "../../feedback/toasts";
import { formatAge, formatRecentTime } from "../../utils/instants";

type Props = { person: PersonOnSite; now: number; timezone: string | undefined };

export function PersonRow({ person, now, timezone }: Props) {
  const { displayName, trade, phone, clockedInAt, locatedAt } = person;
  const dialString = phone?.replace(/[^\d+]/g, "");
  const detailLines = [
    trade,
    clockedInAt && `Clocked in · ${formatRecentTime(clockedInAt, now, timezone)}`,
    locatedAt && `Located · ${formatAge(locatedAt, now)}`,
  ];
  return (
    <ListRow
      leading={<UserAvatar user={person} />}
      title={displayName}
      subtitle={detailLines.filter(Boolean).join("\n")}
      trailing={
        dialString ? (
          <IconButton
            icon="Call"
            iconColor="accentText"
            variant="muted"
            label={`Call ${displayName}`}
            onPress={() => startCall(dialString)}
          />
        ) : null
      }
    />
  );
}

function startCall(dialString: string): void {
  Linking.openURL(`tel:${dialString}`).catch(() =>
    // iOS also rejects when the user cancels its call prompt, so this is not shown as an error.
    showToast({ tone: "info", message: `No call was made to ${dialString}` }),
  );
}
