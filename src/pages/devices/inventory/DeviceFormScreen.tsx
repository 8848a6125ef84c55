import { CommonActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useEffect } from "react";
import { View } from "react-native";
import type { DeviceResponse } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { Chip } from "../../../components/Chip";
import { FormCard } from "../../../components/FormCard";
import { FormExitGuard } from "../../../components/FormExitGuard";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { TextField } from "../../../components/TextField";
import { createStylesHook } from "../../../theme/createStylesHook";
import { SPACING } from "../../../theme/layout";
import { CODE_INPUT_PROPS } from "../common/codeInputProps";
import { COMMON_DEVICE_TYPES } from "../common/deviceLabels";
import { useDeviceForm } from "./useDeviceForm";

type Props = StaticScreenProps<{ device?: DeviceResponse; scannedTag?: string }>;

export function DeviceFormScreen({ route }: Props) {
  const { device, scannedTag } = route.params;
  const styles = useStyles();
  const navigation = useNavigation();
  const { setFieldValue, getInputProps, ...form } = useDeviceForm(device);

  useEffect(() => {
    if (!scannedTag) return;
    void setFieldValue("assetTag", scannedTag);
    navigation.dispatch(CommonActions.setParams({ scannedTag: undefined }));
  }, [scannedTag, setFieldValue, navigation]);

  return (
    <Screen
      header={
        <ScreenHeader
          title={device ? "Edit device" : "Add device"}
          subtitle={device ? device.name : "It starts as available"}
          onClose={navigation.goBack}
        />
      }
      footer={
        <Button
          label="Save device"
          icon="TickCircle"
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ScreenScrollView>
        <FormCard form={form}>
          <TextField
            label="Asset tag"
            {...CODE_INPUT_PROPS}
            {...getInputProps("assetTag")}
            trailing={
              <IconButton
                icon="ScanBarcode"
                label="Scan the asset tag"
                variant="muted"
                iconColor="accentText"
                onPress={() => navigation.navigate("AssetTagScanner")}
              />
            }
          />
          <View style={styles.typeField}>
            <TextField label="Type" {...getInputProps("type")} />
            <Row>
              {COMMON_DEVICE_TYPES.map(({ label }) => (
                <Chip
                  key={label}
                  label={label}
                  isSelected={label === form.values.type}
                  onPress={() => setFieldValue("type", label)}
                  style={label !== form.values.type && styles.suggestion}
                />
              ))}
            </Row>
          </View>
          <TextField label="Name" {...getInputProps("name")} />
          <TextField
            label="Serial number"
            placeholder="Optional"
            {...CODE_INPUT_PROPS}
            {...getInputProps("serial")}
          />
        </FormCard>
      </ScreenScrollView>
      <FormExitGuard hasChanges={form.dirty} isSaved={form.isSaved} />
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  typeField: { gap: SPACING.listGap },
  suggestion: { backgroundColor: colors.surfaceMuted },
}));
