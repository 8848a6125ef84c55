import { StyleSheet, View } from "react-native";
import { IconContainer } from "../../components/IconContainer";
import { ListRow } from "../../components/ListRow";
import { LocationPermissionBanner } from "../../components/LocationPermissionBanner";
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
          <LocationPermissionBanner />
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
