import { StyleSheet, View } from "react-native";
import { CachedDataBanner } from "../../components/CachedDataBanner";
import { Card } from "../../components/Card";
import { FigureRow } from "../../components/FigureRow";
import { Screen } from "../../components/Screen";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { ROLE_LABELS } from "../../domain/statusLabels";
import { useCurrentUser } from "../../services/CurrentUserProvider";
import { useDocumentsQuery } from "../../services/documentService";
import { useProfileQuery } from "../../services/profileService";
import { SPACING } from "../../theme/layout";
import { DocumentsSection } from "../documents/DocumentsSection";
import { UnsentUpdatesBanner } from "../updates/UnsentUpdatesBanner";
import { ProfileHeader } from "./ProfileHeader";
import { SettingsSection } from "./SettingsSection";

export function ProfileScreen() {
  const user = useCurrentUser();
  const profileQuery = useProfileQuery(user);
  const documentsQuery = useDocumentsQuery();
  return (
    <Screen hasTabBar>
      <ScreenScrollView
        onRefresh={() => Promise.all([profileQuery.refetch(), documentsQuery.refetch()])}
      >
        <View style={styles.header}>
          <ProfileHeader user={user} />
          <CachedDataBanner query={documentsQuery} />
        </View>
        <Card variant="list" style={styles.details}>
          <FigureRow
            figures={[
              { label: "Role", value: ROLE_LABELS[user.role] },
              { label: "Trade", value: user.trade },
              { label: "Phone", value: user.phone || "Not set" },
            ]}
          />
        </Card>
        <UnsentUpdatesBanner />
        <DocumentsSection />
        <SettingsSection />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The header scrolls with the content, and has gutters and a bottom margin of its own.
  header: { marginHorizontal: -SPACING.gutter, marginBottom: -SPACING.cardGap },
  details: { paddingHorizontal: 4, paddingVertical: 10 },
});
