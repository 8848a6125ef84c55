import { useState } from "react";
import { Linking, StyleSheet } from "react-native";
import type { LocalFile } from "../domain/dependencies/FileStorage";
import { reportFailure } from "../feedback/actionFeedback";
import { useDependencies } from "../hooks/useDependencies";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { Row } from "./Row";

type Props = { maxCount: number; onPick: (photos: LocalFile[]) => void };

/** "Take photo" and "Gallery". A cancelled picker reports an empty list. */
export function PhotoSourceButtons({ maxCount, onPick }: Props) {
  const { photoPicker } = useDependencies();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const buttonProps = { variant: "tinted", isCompact: true, style: styles.button } as const;

  async function takePhoto(): Promise<LocalFile[]> {
    const isGranted = (await photoPicker.requestCameraPermission()) === "granted";
    setIsCameraDenied(!isGranted);
    return isGranted ? photoPicker.takePhoto() : [];
  }

  return (
    <>
      <Row>
        <Button
          {...buttonProps}
          label="Take photo"
          icon="Camera"
          onPress={() => takePhoto().then(onPick, reportFailure)}
        />
        <Button
          {...buttonProps}
          label="Gallery"
          icon="Gallery"
          onPress={() => photoPicker.pickPhotos(maxCount).then(onPick, reportFailure)}
        />
      </Row>
      {isCameraDenied && (
        <Banner
          tone="warning"
          message="Camera permission is needed. You can still use the gallery."
          action={{ label: "Open Settings", onPress: () => void Linking.openSettings() }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
