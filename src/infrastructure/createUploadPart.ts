import type { LocalFile } from "../domain/dependencies/FileStorage";

/** React Native's `FormData` takes a file descriptor in place of a `Blob`, and streams the file. */
export async function createUploadPart({ uri, name, mimeType }: LocalFile): Promise<Blob> {
  return { uri, name, type: mimeType } as unknown as Blob;
}
