import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { ConfirmationSheet } from "./ConfirmationSheet";

type Props = { hasChanges: boolean; isSaved: boolean; title?: string; message?: string };

/** Asks before a form's screen closes with changes, and closes it once `isSaved` is true. */
export function FormExitGuard({
  hasChanges,
  isSaved,
  title = "Discard changes?",
  message = "What you entered hasn’t been saved.",
}: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== undefined}
      onClose={() => setBlockedAction(undefined)}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
