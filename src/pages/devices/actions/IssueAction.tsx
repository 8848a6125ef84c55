import type { UserSummary } from "../../../api/generated";
import { BottomSheet } from "../../../components/BottomSheet";
import { Button } from "../../../components/Button";
import { reportFailure, reportSuccess } from "../../../feedback/actionFeedback";
import { useIssueDeviceMutation } from "../../../services/deviceService";
import { UserSearchList } from "../common/UserSearchList";
import type { DeviceActionProps } from "./DeviceActionProps";
import { useActionSheet } from "./useActionSheet";

export function IssueAction({ device, onSheetToggle }: DeviceActionProps) {
  const sheet = useActionSheet(onSheetToggle);
  const issueMutation = useIssueDeviceMutation(device.id);
  const issueDevice = (user: UserSummary) =>
    issueMutation
      .mutateAsync(user.id)
      .then(() => reportSuccess(`Issued to ${user.displayName}`), reportFailure);

  return (
    <>
      <Button label="Issue" icon="ExportCurve" onPress={sheet.open} />
      <BottomSheet
        isTall
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title="Issue to"
        subtitle={`${device.name} · ${device.assetTag}`}
      >
        <UserSearchList
          busyUserId={issueMutation.isPending ? issueMutation.variables : undefined}
          onSelect={issueDevice}
        />
      </BottomSheet>
    </>
  );
}
