import { StyleSheet } from "react-native";
import type { HandoverResponse } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Row";
import { reportFailure, reportSuccess } from "../../../feedback/actionFeedback";
import { useDecideHandoverMutation } from "../../../services/handoverService";

const ACTION_BUTTONS = [
  { action: "cancel", label: "Cancel", variant: "muted", successMessage: "Request cancelled" },
  { action: "reject", label: "Reject", variant: "destructive", successMessage: "Request rejected" },
  { action: "approve", label: "Approve", variant: "primary", successMessage: "Handover approved" },
] as const;

export function HandoverActions({ handover }: { handover: HandoverResponse }) {
  const { mutateAsync, isPending, variables } = useDecideHandoverMutation(handover.id);
  const buttons = ACTION_BUTTONS.filter(({ action }) => handover.allowedActions.includes(action));
  return (
    <Row>
      {buttons.map(({ action, label, variant, successMessage }) => (
        <Button
          key={action}
          isCompact
          label={label}
          aria-label={`${label} handover of ${handover.deviceName}`}
          variant={variant}
          isBusy={isPending && variables === action}
          isDisabled={isPending}
          onPress={() =>
            mutateAsync(action).then(() => reportSuccess(successMessage), reportFailure)
          }
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 96 },
});
