import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import type { FileStorage } from "../domain/dependencies/FileStorage";
import { createUploadPart } from "./createUploadPart";

const DOWNLOAD_DIRECTORY = "downloads";
/** The cache subdirectories that Expo's pickers and image manipulator write to. */
const PICKER_DIRECTORIES = ["DocumentPicker", "ImageManipulator", "ImagePicker"];
/**
 * An overwriting move deletes its destination first. Until the move ends, the complete new content
 * exists under the destination's name with this suffix, where reads find it after a crash.
 */
const STAGED_SUFFIX = ".staged";

const getDocumentFile = (path: string) => new File(Paths.document, path);
const getDownloadFile = (fileName: string) => new File(Paths.cache, DOWNLOAD_DIRECTORY, fileName);

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Writes through a temporary file, so `destination` never holds partial content. */
function writeCompleteFile(destination: File, content: string | Uint8Array): void {
  const temporaryFile = getDownloadFile(`${randomUUID()}.tmp`);
  temporaryFile.create({ intermediates: true });
  temporaryFile.write(content);
  createParentDirectory(destination);
  temporaryFile.moveSync(destination, { overwrite: true });
}

export const nativeFileStorage: FileStorage = {
  getUri: (path) => getDocumentFile(path).uri,
  async copyFile(sourceUri, path) {
    const destination = getDocumentFile(path);
    createParentDirectory(destination);
    await new File(sourceUri).copy(destination, { overwrite: true });
  },
  async writeText(path, text) {
    const stagedFile = getDocumentFile(path + STAGED_SUFFIX);
    writeCompleteFile(stagedFile, text);
    stagedFile.moveSync(getDocumentFile(path), { overwrite: true });
  },
  async readText(path) {
    const file = [path, path + STAGED_SUFFIX].map(getDocumentFile).find(({ exists }) => exists);
    return file ? file.text() : null;
  },
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (!directory.exists) return [];
    return [...new Set(directory.list().map(({ name }) => Paths.basename(name, STAGED_SUFFIX)))];
  },
  async deletePath(path) {
    const file = getDocumentFile(path);
    deleteIfExists(getDocumentFile(path + STAGED_SUFFIX));
    deleteIfExists(file.exists ? file : new Directory(Paths.document, path));
  },
  async saveDownload(fileName, content) {
    const file = getDownloadFile(fileName);
    writeCompleteFile(file, content);
    return file.uri;
  },
  async findDownload(fileName) {
    const file = getDownloadFile(fileName);
    return file.exists ? file.uri : null;
  },
  deleteDownload: async (fileName) => deleteIfExists(getDownloadFile(fileName)),
  async clearCache() {
    for (const name of [DOWNLOAD_DIRECTORY, ...PICKER_DIRECTORIES]) {
      deleteIfExists(new Directory(Paths.cache, name));
    }
  },
  createUploadPart,
};
