import { Banner } from "./Banner";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { Text } from "./Text";

type Props = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until its owner closes it, so it can show `isBusy` and `error`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string;
};

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  isDestructive,
  isBusy,
  error,
  ...sheetProps
}: Props) {
  return (
    <BottomSheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      {error ? <Banner tone="critical" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? "destructive" : "accent"}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="muted" onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}
