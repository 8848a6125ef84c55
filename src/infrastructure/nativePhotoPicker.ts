import { Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import type { LocalFile } from "../domain/dependencies/FileStorage";
import type { PhotoPicker } from "../domain/dependencies/PhotoPicker";
import { fitPhotoSize } from "./fitPhotoSize";
import { getPermissionStatus } from "./getPermissionStatus";

const JPEG_QUALITY = 0.8;

async function compressPhoto(sourceUri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded image is upright, whereas the picker's dimensions can be 0 or ignore the rotation.
  const original = await context.renderAsync();
  const resized = await context.resize(fitPhotoSize(original)).renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return { uri, name: Paths.basename(uri), mimeType: "image/jpeg" };
}

async function compressPhotos(assets: ImagePicker.ImagePickerAsset[]): Promise<LocalFile[]> {
  const photos: LocalFile[] = [];
  // Sequential, because one decoded 48-megapixel photo takes about 190 MB.
  for (const { uri } of assets) photos.push(await compressPhoto(uri));
  return photos;
}

export const nativePhotoPicker: PhotoPicker = {
  requestCameraPermission: () =>
    ImagePicker.requestCameraPermissionsAsync().then(getPermissionStatus),
  async takePhoto() {
    const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: "images" });
    return compressPhotos(assets ?? []);
  },
  async pickPhotos(maxCount) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // Android versions without the system photo picker ignore selectionLimit.
    return compressPhotos(assets?.slice(0, maxCount) ?? []);
  },
};
