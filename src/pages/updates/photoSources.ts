import type { UpdateResponse } from "../../api/generated";
import { getPostFilePath, type StoredPost } from "../../services/postQueue/postStorage";

/** A photo on the server, or one in the phone's document directory. */
export type PhotoSource = { mediaPath: string } | { filePath: string };

export function listPhotoSources(post: UpdateResponse | StoredPost): PhotoSource[] {
  if (post.syncState === "sent") return post.photoPaths.map((mediaPath) => ({ mediaPath }));
  return post.photos.map(({ fileName }) => ({ filePath: getPostFilePath(post, fileName) }));
}
