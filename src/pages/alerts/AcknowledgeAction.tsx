import { Button } from "../../components/Button";
import { Text } from "../../components/Text";
import { reportFailure, reportSuccess } from "../../feedback/actionFeedback";
import { useAcknowledgeAlertMutation } from "../../services/alertService";

type Props = { alertId: string };

export function AcknowledgeAction({ alertId }: Props) {
  const acknowledgeMutation = useAcknowledgeAlertMutation(alertId);
  // Success unmounts this component, after which the callbacks of `mutate` would not run.
  const acknowledgeAlert = () =>
    acknowledgeMutation
      .mutateAsync()
      .then(() => reportSuccess("Alert acknowledged"), reportFailure);
  return (
    <>
      <Text variant="footnote" color="textSecondary" align="center">
        Acknowledge first, then resolve with a note.
      </Text>
      <Button
        label="Acknowledge"
        variant="accent"
        icon="TickCircle"
        isBusy={acknowledgeMutation.isPending}
        onPress={acknowledgeAlert}
      />
    </>
  );
}
