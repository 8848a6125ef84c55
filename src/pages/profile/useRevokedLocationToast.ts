import { useNavigation } from "@react-navigation/native";
import { showToast } from "../../feedback/toasts";

/** Returns a function that explains why sharing stopped. The toast leads to "Open Settings". */
export function useRevokedLocationToast(): () => void {
  const navigation = useNavigation();
  return () =>
    showToast({
      tone: "warning",
      message: "Location sharing is off because permission is needed",
      onPress: () => navigation.navigate("Tabs", { screen: "Profile" }, { pop: true }),
    });
}
