import { useNavigation } from "@react-navigation/native";
import { RESTRICTED_MESSAGE } from "../api/errorMessages";
import { StateMessage } from "./StateMessage";

export function RestrictedMessage() {
  const navigation = useNavigation();
  const openMap = () => navigation.navigate("Tabs", { screen: "Map" }, { pop: true });
  return (
    <StateMessage
      icon="Lock"
      tone="neutral"
      title={RESTRICTED_MESSAGE}
      message="Ask your administrator if you need access."
      action={{ label: "Back to map", icon: "Map1", onPress: openMap }}
    />
  );
}
