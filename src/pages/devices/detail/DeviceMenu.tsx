import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { DeviceResponse } from "../../../api/generated";
import { BottomSheet } from "../../../components/BottomSheet";
import { Card } from "../../../components/Card";
import { ConfirmationSheet } from "../../../components/ConfirmationSheet";
import { IconButton } from "../../../components/IconButton";
import { IconContainer } from "../../../components/IconContainer";
import { ListRow } from "../../../components/ListRow";
import { reportFailure, reportSuccess } from "../../../feedback/actionFeedback";
import { useRemoveDeviceMutation } from "../../../services/deviceService";
import { CardHeader } from "../common/CardHeader";

const REMOVALS = [
  {
    action: "delete",
    label: "Delete",
    icon: "Trash",
    summary: "Remove it from the inventory",
    warning: "It has never been issued, so no history is lost. This can’t be undone.",
    successMessage: "Device deleted",
  },
  {
    action: "retire",
    label: "Retire",
    icon: "MinusCircle",
    summary: "Take it out of use and keep its history",
    warning: "It keeps its asset tag and history, and can never be issued again.",
    successMessage: "Device retired",
  },
] as const;

export function DeviceMenu({ device }: { device: DeviceResponse }) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<"menu" | "confirmation">();
  const removeMutation = useRemoveDeviceMutation(device.id);
  const removal = REMOVALS.find(({ action }) => device.allowedActions.includes(action));
  if (!removal) return null;

  const closeSheet = () => setOpenSheet(undefined);
  const removeDevice = () =>
    removeMutation.mutateAsync(removal.action).then(() => {
      reportSuccess(removal.successMessage);
      closeSheet();
      if (removal.action === "delete" && navigation.isFocused()) navigation.goBack();
    }, reportFailure);

  return (
    <>
      <IconButton icon="More" label="More actions" onPress={() => setOpenSheet("menu")} />
      <BottomSheet
        isOpen={openSheet === "menu"}
        onClose={closeSheet}
        title={device.name}
        subtitle={device.assetTag}
      >
        <Card variant="panel">
          <CardHeader>
            <ListRow
              title={removal.label}
              titleColor="critical"
              subtitle={removal.summary}
              leading={<IconContainer icon={removal.icon} tone="critical" />}
              onPress={() => setOpenSheet("confirmation")}
            />
          </CardHeader>
        </Card>
      </BottomSheet>
      <ConfirmationSheet
        isDestructive
        isOpen={openSheet === "confirmation"}
        onClose={closeSheet}
        title={`${removal.label} ${device.name}?`}
        message={removal.warning}
        confirmLabel={`${removal.label} device`}
        isBusy={removeMutation.isPending}
        onConfirm={removeDevice}
      />
    </>
  );
}
