import { Linking, StyleSheet } from "react-native";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Row } from "../../components/Row";
import { SectionTitle } from "../../components/SectionTitle";
import type { StoredPhoto, StoredPost } from "../../services/postQueue/postStorage";
import { DraftPhotoGrid } from "./DraftPhotoGrid";
import { listPhotoSources } from "./photoSources";
import { MAX_PHOTO_COUNT, type PhotoImport } from "./usePhotoImport";

const SOURCE_BUTTONS = [
  { source: "camera", label: "Take photo", icon: "Camera" },
  { source: "gallery", label: "Gallery", icon: "Gallery" },
] as const;

type Props = {
  draft: StoredPost;
  photoImport: PhotoImport;
  onChange: (photos: StoredPhoto[]) => void;
};

export function DraftPhotosField({ draft, photoImport, onChange }: Props) {
  const { photos } = draft;
  const { activeSource, error, importPhotos } = photoImport;

  return (
    <>
      <SectionTitle title="Photos" trailingText={`${photos.length} of ${MAX_PHOTO_COUNT}`} />
      <Card>
        {photos.length > 0 && (
          <DraftPhotoGrid
            photos={listPhotoSources(draft)}
            onRemove={(removedIndex) =>
              onChange(photos.filter((_, index) => index !== removedIndex))
            }
          />
        )}
        {error === "cameraDenied" && (
          <Banner
            tone="warning"
            message="Camera permission is needed. You can still pick from the gallery."
            action={{ label: "Open Settings", onPress: () => void Linking.openSettings() }}
          />
        )}
        {error === "importFailed" && (
          <Banner
            tone="critical"
            message="Couldn’t add the photo. Check that your phone has free storage."
          />
        )}
        <Row>
          {SOURCE_BUTTONS.map(({ source, ...buttonProps }) => (
            <Button
              key={source}
              {...buttonProps}
              variant="tinted"
              isCompact
              isBusy={activeSource === source}
              isDisabled={activeSource !== null || photos.length >= MAX_PHOTO_COUNT}
              onPress={() => void importPhotos(source)}
              style={styles.button}
            />
          ))}
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 135 },
});
