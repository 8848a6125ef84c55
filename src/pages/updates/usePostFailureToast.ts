import { useNavigation } from "@react-navigation/native";
import { triggerHaptic } from "../../feedback/haptics";
import { showToast } from "../../feedback/toasts";

/** Returns a function that reports a failed post on whichever screen is open. */
export function usePostFailureToast(): () => void {
  const navigation = useNavigation();
  return () => {
    triggerHaptic("error");
    showToast({
      tone: "critical",
      message: "An update couldn’t be sent. Tap to review.",
      onPress: () => navigation.navigate("UnsentUpdates"),
    });
  };
}
