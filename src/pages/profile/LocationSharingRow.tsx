import { Linking, StyleSheet, View } from "react-native";
import { Banner } from "../../components/Banner";
import { IconContainer } from "../../components/IconContainer";
import { ListRow } from "../../components/ListRow";
import { Switch } from "../../components/Switch";
import { reportFailure } from "../../feedback/actionFeedback";
import {
  useEnableSharingMutation,
  useLocationSharing,
} from "../../services/locationSharing/useLocationSharing";
import { SPACING } from "../../theme/layout";

export function LocationSharingRow() {
  const { isSharing, isPermissionDenied, disableSharing } = useLocationSharing();
  const enableMutation = useEnableSharingMutation();

  function handleChange(isOn: boolean): void {
    (isOn ? enableMutation.mutateAsync() : disableSharing()).catch(reportFailure);
  }

  return (
    <>
      {isPermissionDenied && (
        <View style={styles.banner}>
          <Banner
            tone="warning"
            message="Location permission is needed"
            action={{ label: "Open Settings", onPress: () => void Linking.openSettings() }}
          />
        </View>
      )}
      <ListRow
        leading={<IconContainer icon="Location" />}
        title="Location sharing"
        subtitle="Shows supervisors you’re on site, only while the app is open"
        trailing={
          <Switch
            label="Location sharing"
            value={isSharing || enableMutation.isPending}
            isDisabled={enableMutation.isPending}
            onChange={handleChange}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.listGap, paddingTop: SPACING.listGap },
});
