import { randomUUID } from "expo-crypto";
import { Card } from "../../components/Card";
import { PhotoSourceButtons } from "../../components/PhotoSourceButtons";
import { SectionTitle } from "../../components/SectionTitle";
import type { LocalFile } from "../../domain/dependencies/FileStorage";
import { useDependencies } from "../../hooks/useDependencies";
import {
  getPostFilePath,
  type StoredPhoto,
  type StoredPost,
} from "../../services/postQueue/postStorage";
import { DraftPhotoGrid } from "./DraftPhotoGrid";
import { listPhotoSources } from "./photoSources";

const MAX_PHOTO_COUNT = 6;

type Props = {
  draft: StoredPost;
  /** Takes a function, because the draft can change while photos are being prepared. */
  onChange: (updatePhotos: (photos: StoredPhoto[]) => StoredPhoto[]) => void;
  onBusyChange: (isBusy: boolean) => void;
};

export function DraftPhotosField({ draft, onChange, onBusyChange }: Props) {
  const { files } = useDependencies();
  const photoCount = draft.photos.length;

  // A picked photo is in the cache directory, which the system may empty.
  async function copyPhoto({ uri }: LocalFile): Promise<StoredPhoto> {
    const fileName = `${randomUUID()}.jpg`;
    await files.copyFile(uri, getPostFilePath(draft, fileName));
    return { fileName, uploadedPath: null };
  }

  async function addPhotos(pickedPhotos: LocalFile[]): Promise<void> {
    const newPhotos = await Promise.all(pickedPhotos.map(copyPhoto));
    onChange((photos) => [...photos, ...newPhotos]);
  }

  function removePhoto(removedIndex: number): void {
    onChange((photos) => photos.filter((_, index) => index !== removedIndex));
  }

  return (
    <>
      <SectionTitle title="Photos" trailingText={`${photoCount} of ${MAX_PHOTO_COUNT}`} />
      <Card>
        {photoCount > 0 && (
          <DraftPhotoGrid photos={listPhotoSources(draft)} onRemove={removePhoto} />
        )}
        <PhotoSourceButtons
          maxCount={MAX_PHOTO_COUNT - photoCount}
          onPick={addPhotos}
          onBusyChange={onBusyChange}
        />
      </Card>
    </>
  );
}
