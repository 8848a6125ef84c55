import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState } from "react";

/** Blocks closing a form's screen with changes until it is confirmed, and closes it once saved. */
export function useFormExit({ hasChanges, isSaved }: { hasChanges: boolean; isSaved: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return {
    isConfirming: blockedAction !== undefined,
    cancelExit: () => setBlockedAction(undefined),
    confirmExit: () => blockedAction && navigation.dispatch(blockedAction),
  };
}
