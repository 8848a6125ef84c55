import { useState } from "react";
import { StyleSheet } from "react-native";
import type { LocalFile } from "../domain/dependencies/FileStorage";
import { useDependencies } from "../hooks/useDependencies";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { OPEN_SETTINGS_ACTION } from "./openSettingsAction";
import { Row } from "./Row";

const SOURCE_BUTTONS = [
  { source: "camera", label: "Take photo", icon: "Camera" },
  { source: "gallery", label: "Gallery", icon: "Gallery" },
] as const;

type Source = (typeof SOURCE_BUTTONS)[number]["source"];

type Props = {
  /** 0 disables both buttons. */
  maxCount: number;
  /** If it returns a promise, the buttons stay busy until that settles and report its rejection. */
  onPick: (photos: LocalFile[]) => unknown;
  onBusyChange?: (isBusy: boolean) => void;
};

/** "Take photo" and "Gallery". A cancelled picker reports an empty list. */
export function PhotoSourceButtons({ maxCount, onPick, onBusyChange }: Props) {
  const { photoPicker } = useDependencies();
  const [busySource, setBusySource] = useState<Source | null>(null);
  const [error, setError] = useState<"cameraDenied" | "pickFailed" | null>(null);

  async function selectPhotos(source: Source): Promise<LocalFile[]> {
    if (source === "gallery") return photoPicker.pickPhotos(maxCount);
    if ((await photoPicker.requestCameraPermission()) === "granted") return photoPicker.takePhoto();
    setError("cameraDenied");
    return [];
  }

  async function handlePress(source: Source): Promise<void> {
    setError(null);
    setBusySource(source);
    onBusyChange?.(true);
    await selectPhotos(source)
      .then(onPick)
      .catch(() => setError("pickFailed"));
    setBusySource(null);
    onBusyChange?.(false);
  }

  return (
    <>
      <Row>
        {SOURCE_BUTTONS.map(({ source, ...buttonProps }) => (
          <Button
            key={source}
            {...buttonProps}
            variant="tinted"
            isCompact
            isBusy={busySource === source}
            isDisabled={busySource !== null || maxCount === 0}
            onPress={() => void handlePress(source)}
            style={styles.button}
          />
        ))}
      </Row>
      {error === "cameraDenied" && (
        <Banner
          tone="warning"
          message="Camera permission is needed. You can still use the gallery."
          action={OPEN_SETTINGS_ACTION}
        />
      )}
      {error === "pickFailed" && (
        <Banner
          tone="critical"
          message="Couldn’t add the photo. Check that your phone has free storage."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 135 },
});
