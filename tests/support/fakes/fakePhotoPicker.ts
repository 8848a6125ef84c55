import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { FakePermission } from "../../../dev/fakes/fakePermission";
import type { FileStorage, LocalFile } from "../../../src/domain/dependencies/FileStorage";
import type { PhotoPicker } from "../../../src/domain/dependencies/PhotoPicker";

const PHOTO_CONTENT = readFileSync(join(__dirname, "../fixtures/photo.jpg"));

interface FakePhotoPicker extends PhotoPicker {
  /** Sets how many photos the user selects: 1 by default, and 0 to cancel. */
  setNextPhotoCount(count: number): void;
}

export function createFakePhotoPicker(
  files: FileStorage,
  cameraPermission: FakePermission,
): FakePhotoPicker {
  let photoCount = 1;

  async function createPhoto(): Promise<LocalFile> {
    const name = `${randomUUID()}.jpg`;
    return { uri: await files.saveDownload(name, PHOTO_CONTENT), name, mimeType: "image/jpeg" };
  }

  function pickPhotos(maxCount: number): Promise<LocalFile[]> {
    return Promise.all(Array.from({ length: Math.min(photoCount, maxCount) }, createPhoto));
  }

  return {
    requestCameraPermission: cameraPermission.requestPermission,
    async takePhoto() {
      const status = await cameraPermission.getPermission();
      if (status !== "granted") throw new Error(`Camera permission is '${status}'.`);
      return pickPhotos(1);
    },
    pickPhotos,
    setNextPhotoCount(count) {
      photoCount = count;
    },
  };
}
