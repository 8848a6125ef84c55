import type { DeviceResponse, UserSummary } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { reportFailure, reportSuccess } from "../../../feedback/actionFeedback";
import { useIssueDeviceMutation } from "../../../services/deviceService";

type Props = { device: DeviceResponse; recipient: UserSummary; onIssued: () => void };

export function QuickIssueAction({ device, recipient, onIssued }: Props) {
  const issueMutation = useIssueDeviceMutation(device.id);
  const issueDevice = () =>
    issueMutation.mutateAsync(recipient.id).then(() => {
      reportSuccess(`${device.name} issued`);
      onIssued();
    }, reportFailure);
  return (
    <Button
      label={`Issue to ${recipient.displayName}`}
      variant="accent"
      icon="ExportCurve"
      isBusy={issueMutation.isPending}
      onPress={issueDevice}
    />
  );
}
