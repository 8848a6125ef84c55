import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useEffect, useState } from "react";

/** Blocks closing a form's screen with changes until it is confirmed, and closes it once saved. */
export function useFormExit({ hasChanges, isSaved }: { hasChanges: boolean; isSaved: boolean }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    // goBack closes the top screen, which a notification may have opened while the form was saving.
    if (isSaved && isFocused) navigation.goBack();
  }, [isSaved, isFocused, navigation]);

  return {
    isConfirming: blockedAction !== undefined,
    cancelExit: () => setBlockedAction(undefined),
    confirmExit: () => blockedAction && navigation.dispatch(blockedAction),
  };
}
