import { useNavigation } from "@react-navigation/native";
import { ScannerLayout } from "./ScannerLayout";

/** Returns one tag to the device form that opened it. */
export function AssetTagScannerScreen() {
  const navigation = useNavigation();
  const returnTag = (scannedTag: string) =>
    navigation.navigate("DeviceForm", { scannedTag }, { pop: true, merge: true });
  return <ScannerLayout onAssetTag={returnTag} />;
}
