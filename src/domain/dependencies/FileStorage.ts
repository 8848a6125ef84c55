export type LocalFile = { uri: string; name: string; mimeType: string };

/**
 * Every `path` is relative to the document directory. Persist paths and never URIs: iOS moves
 * that directory when the app is updated. Writes create missing parent directories.
 */
export interface FileStorage {
  getUri(path: string): string;
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Replaces the file atomically. */
  writeText(path: string, text: string): Promise<void>;
  /** Resolves to null if the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Resolves to the entry names, or to an empty list if the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file or a directory tree, if it exists. */
  deletePath(path: string): Promise<void>;

  /** Stores `content` in the cache directory and resolves to its URI. */
  saveDownload(fileName: string, content: Uint8Array): Promise<string>;
  /** Resolves to the URI of a stored download, or to null. */
  findDownload(fileName: string): Promise<string | null>;
  deleteDownload(fileName: string): Promise<void>;
  /** Deletes all downloads, and the pickers' temporary copies. */
  clearCache(): Promise<void>;

  /** Resolves to the value that `FormData.append` takes for `file`. */
  createUploadPart(file: LocalFile): Promise<Blob>;
}
