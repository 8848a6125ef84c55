import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { DarkScreenTheme } from "../../../components/DarkScreenTheme";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { triggerHaptic } from "../../../feedback/haptics";
import { createScanFilter } from "./createScanFilter";
import { TypeTagAction } from "./TypeTagAction";
import { Viewfinder } from "./Viewfinder";

type Props = {
  /** Called once per scanned or typed tag. */
  onAssetTag: (assetTag: string) => void;
  isPaused?: boolean;
  controls?: ReactNode;
  /** Appears below the viewfinder. */
  children?: ReactNode;
};

export function ScannerLayout({ onAssetTag, isPaused, controls, children }: Props) {
  const navigation = useNavigation();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isNewScan] = useState(createScanFilter);

  function handleScan(code: string): void {
    const assetTag = code.trim();
    if (isPaused || !assetTag || !isNewScan(assetTag, Date.now())) return;
    triggerHaptic("success");
    onAssetTag(assetTag);
  }

  return (
    <DarkScreenTheme>
      <Screen
        header={
          <ScreenHeader
            title="Scan asset tag"
            subtitle="QR code or barcode"
            onClose={navigation.goBack}
            actions={
              <IconButton
                icon="Flash"
                label="Torch"
                variant={isTorchOn ? "accent" : "surface"}
                isSelected={isTorchOn}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            }
          />
        }
        controls={controls}
        footer={<TypeTagAction onSubmit={onAssetTag} />}
      >
        <ScreenScrollView contentContainerStyle={styles.content}>
          <Viewfinder isTorchOn={isTorchOn} onScan={handleScan} />
          {children}
        </ScreenScrollView>
      </Screen>
    </DarkScreenTheme>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 4 },
});
