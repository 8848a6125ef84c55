import { useNavigation } from "@react-navigation/native";
import { Button } from "../../../components/Button";
import type { DeviceActionProps } from "./DeviceActionProps";

export function RequestHandoverAction({ device }: DeviceActionProps) {
  const navigation = useNavigation();
  return (
    <Button
      label="Request handover"
      icon="ArrowSwapHorizontal"
      onPress={() => navigation.navigate("RequestHandover", { device })}
    />
  );
}
