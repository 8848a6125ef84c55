import { Button } from "../../../components/Button";
import { reportFailure, reportSuccess } from "../../../feedback/actionFeedback";
import { useConfirmReceiptMutation } from "../../../services/deviceService";
import type { DeviceActionProps } from "./DeviceActionProps";

export function ConfirmReceiptAction({ device }: DeviceActionProps) {
  const { mutateAsync, isPending } = useConfirmReceiptMutation(device.id);
  return (
    <Button
      label="Confirm receipt"
      aria-label={`Confirm receipt of ${device.name}`}
      variant="accent"
      icon="TickCircle"
      isBusy={isPending}
      onPress={() => mutateAsync().then(() => reportSuccess("Receipt confirmed"), reportFailure)}
    />
  );
}
