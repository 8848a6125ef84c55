import { useFormExit } from "../hooks/useFormExit";
import { ConfirmationSheet } from "./ConfirmationSheet";

type Props = { hasChanges: boolean; isSaved: boolean; title?: string; message?: string };

/** Asks before a form's screen closes with changes, and closes it once `isSaved` is true. */
export function FormExitGuard({
  hasChanges,
  isSaved,
  title = "Discard changes?",
  message = "What you entered hasn’t been saved.",
}: Props) {
  const { isConfirming, cancelExit, confirmExit } = useFormExit({ hasChanges, isSaved });

  return (
    <ConfirmationSheet
      isOpen={isConfirming}
      onClose={cancelExit}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={confirmExit}
    />
  );
}
