import type { DocumentPicker } from "../../../src/domain/dependencies/DocumentPicker";
import type { LocalFile } from "../../../src/domain/dependencies/FileStorage";
import type { PhotoPicker } from "../../../src/domain/dependencies/PhotoPicker";
import { fitPhotoSize } from "../../../src/infrastructure/fitPhotoSize";
import type { FakePermission } from "../../fakes/fakePermission";

function chooseFiles(accept: string, maxCount: number): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept,
    multiple: maxCount > 1,
  });
  return new Promise((resolve) => {
    input.addEventListener("change", () =>
      resolve(Array.from(input.files ?? []).slice(0, maxCount)),
    );
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

async function compressPhoto(file: File): Promise<LocalFile> {
  const image = await createImageBitmap(file);
  const { width, height } = fitPhotoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext("2d")?.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: "image/jpeg" });
  return {
    uri: URL.createObjectURL(blob),
    name: `${crypto.randomUUID()}.jpg`,
    mimeType: blob.type,
  };
}

async function pickPhotos(maxCount: number): Promise<LocalFile[]> {
  return Promise.all((await chooseFiles("image/*", maxCount)).map(compressPhoto));
}

export function createBrowserPhotoPicker(cameraPermission: FakePermission): PhotoPicker {
  return {
    requestCameraPermission: cameraPermission.requestPermission,
    takePhoto: () => pickPhotos(1),
    pickPhotos,
  };
}

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles("application/pdf,image/jpeg,image/png", 1);
    if (!file) return null;
    return {
      uri: URL.createObjectURL(file),
      name: file.name,
      mimeType: file.type,
      sizeBytes: file.size,
    };
  },
};
