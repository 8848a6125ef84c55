import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { LocalFile } from "../../domain/dependencies/FileStorage";
import { useDependencies } from "../../hooks/useDependencies";
import {
  getPostFilePath,
  type StoredPhoto,
  type StoredPost,
} from "../../services/postQueue/postStorage";

export const MAX_PHOTO_COUNT = 6;

type ImportSource = "camera" | "gallery";

export type PhotoImport = ReturnType<typeof usePhotoImport>;

/** Copies photos from the camera or gallery into the draft's directory. */
export function usePhotoImport(draft: StoredPost, onImported: (photos: StoredPhoto[]) => void) {
  const { files, photoPicker } = useDependencies();
  const [activeSource, setActiveSource] = useState<ImportSource | null>(null);
  const [error, setError] = useState<"cameraDenied" | "importFailed" | null>(null);

  async function selectFiles(source: ImportSource): Promise<LocalFile[]> {
    if (source === "gallery") return photoPicker.pickPhotos(MAX_PHOTO_COUNT - draft.photos.length);
    if ((await photoPicker.requestCameraPermission()) === "granted") return photoPicker.takePhoto();
    setError("cameraDenied");
    return [];
  }

  async function copyPhoto({ uri }: LocalFile): Promise<StoredPhoto> {
    const fileName = `${randomUUID()}.jpg`;
    await files.copyFile(uri, getPostFilePath(draft, fileName));
    return { fileName, uploadedPath: null };
  }

  async function importPhotos(source: ImportSource): Promise<void> {
    setActiveSource(source);
    setError(null);
    try {
      onImported(await Promise.all((await selectFiles(source)).map(copyPhoto)));
    } catch {
      setError("importFailed");
    }
    setActiveSource(null);
  }

  return { activeSource, error, importPhotos };
}
