import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { UserSummary } from "../../../api/generated";
import { IconButton } from "../../../components/IconButton";
import { IconContainer } from "../../../components/IconContainer";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { UserAvatar } from "../../../components/UserAvatar";
import { SPACING } from "../../../theme/layout";
import { formatCount } from "../../../utils/text";
import { UserPickerSheet } from "../common/UserPickerSheet";

type Props = {
  recipient: UserSummary | undefined;
  issuedCount: number;
  onChange: (recipient: UserSummary | undefined) => void;
};

export function RecipientBar({ recipient, issuedCount, onChange }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  return (
    <View style={styles.bar}>
      <View style={styles.recipient}>
        <ListGroup>
          {recipient ? (
            <ListRow
              title={recipient.displayName}
              subtitle={
                issuedCount
                  ? `${formatCount(issuedCount, "device")} issued`
                  : "Scan their first device"
              }
              accessibilityHint="Chooses the next person"
              leading={<UserAvatar user={recipient} />}
              onPress={openSheet}
            />
          ) : (
            <ListRow
              title="Issue several devices"
              subtitle="Choose the person once"
              leading={<IconContainer icon="Profile2User" />}
              onPress={openSheet}
            />
          )}
        </ListGroup>
      </View>
      {recipient && (
        <IconButton
          icon="TickCircle"
          label={`Finish issuing to ${recipient.displayName}`}
          onPress={() => onChange(undefined)}
        />
      )}
      <UserPickerSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Who is next?"
        subtitle="Then scan each device and tap once."
        onSelect={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: SPACING.listGap },
  recipient: { flex: 1 },
});
