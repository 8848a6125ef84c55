import type { LocalFile } from "./FileStorage";
import type { PermissionStatus } from "./PermissionStatus";

/**
 * Photos are upright JPEG files in the cache directory with a longest side of at most 1,600 px.
 * A cancelled picker resolves to an empty list.
 */
export interface PhotoPicker {
  requestCameraPermission(): Promise<PermissionStatus>;
  takePhoto(): Promise<LocalFile[]>;
  pickPhotos(maxCount: number): Promise<LocalFile[]>;
}
