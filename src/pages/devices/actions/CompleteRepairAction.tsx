import { Button } from "../../../components/Button";
import { reportFailure, reportSuccess } from "../../../feedback/actionFeedback";
import { useCompleteRepairMutation } from "../../../services/deviceService";
import type { DeviceActionProps } from "./DeviceActionProps";

export function CompleteRepairAction({ device }: DeviceActionProps) {
  const { mutateAsync, isPending } = useCompleteRepairMutation(device.id);
  const completeRepair = () =>
    mutateAsync().then(() => reportSuccess("Available again"), reportFailure);
  return (
    <Button label="Mark repaired" icon="Setting2" isBusy={isPending} onPress={completeRepair} />
  );
}
