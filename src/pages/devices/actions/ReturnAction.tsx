import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { DeviceCondition } from "../../../api/generated";
import { Banner } from "../../../components/Banner";
import { BottomSheet } from "../../../components/BottomSheet";
import { Button } from "../../../components/Button";
import { FormField } from "../../../components/FormField";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { reportFailure, reportSuccess } from "../../../feedback/actionFeedback";
import { useReturnDeviceMutation } from "../../../services/deviceService";
import type { DeviceActionProps } from "./DeviceActionProps";
import { useActionSheet } from "./useActionSheet";

const CONDITION_OPTIONS = [
  { value: "good", label: "Good", icon: "TickCircle" },
  { value: "damaged", label: "Damaged", icon: "Danger" },
] as const;

export function ReturnAction({ device, onSheetToggle }: DeviceActionProps) {
  const sheet = useActionSheet(onSheetToggle);
  const [condition, setCondition] = useState<DeviceCondition>("good");
  const returnMutation = useReturnDeviceMutation(device);
  const isDamaged = condition === "damaged";
  const returnDevice = () =>
    returnMutation
      .mutateAsync(condition)
      .then(() => reportSuccess(isDamaged ? "Sent to repair" : "Device returned"), reportFailure);

  return (
    <>
      <Button label="Return" icon="ImportCurve" onPress={sheet.open} />
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title="Return device"
        subtitle={`${device.name} · From ${device.holderName}`}
      >
        <FormField label="Condition">
          <Row role="radiogroup" aria-label="Condition">
            {CONDITION_OPTIONS.map(({ value, ...tileProps }) => (
              <View key={value} style={styles.option}>
                <IconTile
                  {...tileProps}
                  isSelected={value === condition}
                  onPress={() => setCondition(value)}
                />
              </View>
            ))}
          </Row>
        </FormField>
        {isDamaged && <Banner tone="warning" message="This device will go to repair" />}
        <Button
          label="Confirm return"
          icon="ImportCurve"
          isBusy={returnMutation.isPending}
          onPress={returnDevice}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1 },
});
