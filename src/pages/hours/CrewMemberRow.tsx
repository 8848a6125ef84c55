import { StyleSheet, View } from "react-native";
import type { TimesheetEntryResponse, UserSummary, UserTotals } from "../../api/generated";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { UserAvatar } from "../../components/UserAvatar";
import { EntryTable } from "./EntryTable";
import { describeHours } from "./formatting";
import { HoursFigure } from "./HoursFigure";

export type CrewMember = UserSummary &
  Omit<UserTotals, "user"> & { entries: TimesheetEntryResponse[] };

type Props = { member: CrewMember; isExpanded: boolean; onPress: () => void };

export function CrewMemberRow({ member, isExpanded, onPress }: Props) {
  const { displayName, trade, totalHours, overtimeHours, entries } = member;
  return (
    <>
      <ListRow
        aria-label={`${displayName}, ${trade}, ${describeHours(totalHours, overtimeHours)}`}
        aria-expanded={isExpanded}
        leading={<UserAvatar user={member} />}
        title={displayName}
        subtitle={trade}
        trailing={
          <View style={styles.trailing}>
            <HoursFigure hours={totalHours} overtimeHours={overtimeHours} />
            <Icon name={isExpanded ? "ArrowUp2" : "ArrowDown2"} size={16} color="textSecondary" />
          </View>
        }
        onPress={onPress}
      />
      {isExpanded && <EntryTable entries={entries} />}
    </>
  );
}

const styles = StyleSheet.create({
  trailing: { marginLeft: "auto", flexDirection: "row", alignItems: "center", gap: 8 },
});
