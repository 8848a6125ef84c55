import type { DeviceResponse } from "../../../api/generated";
import { CompleteRepairAction } from "./CompleteRepairAction";
import { ConfirmReceiptAction } from "./ConfirmReceiptAction";
import type { DeviceActionProps } from "./DeviceActionProps";
import { IssueAction } from "./IssueAction";
import { RequestHandoverAction } from "./RequestHandoverAction";
import { ReturnAction } from "./ReturnAction";

/** In order of precedence. */
const NEXT_ACTIONS = [
  { name: "issue", Action: IssueAction },
  { name: "return", Action: ReturnAction },
  { name: "complete_repair", Action: CompleteRepairAction },
  { name: "confirm_receipt", Action: ConfirmReceiptAction },
  { name: "request_handover", Action: RequestHandoverAction },
] as const;

export function findNextAction(device: DeviceResponse) {
  return NEXT_ACTIONS.find(({ name }) => device.allowedActions.includes(name));
}

/** The button for the user's next step with the device, if there is one. */
export function NextDeviceAction(props: DeviceActionProps) {
  const Action = findNextAction(props.device)?.Action;
  // The key closes a Return sheet that was opened for the previous holder.
  return Action && <Action key={props.device.holderId} {...props} />;
}
