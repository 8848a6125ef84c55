import fs from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import type { FileStorage } from "../../../src/domain/dependencies/FileStorage";
import { createUploadPart } from "../../../src/infrastructure/createUploadPart";

interface FakeFileStorage extends FileStorage {
  /** While the storage is full, every write rejects. */
  setStorageFull(isFull: boolean): void;
  /** Deletes the cache directory's content, as the system does when space is low. */
  emptyCacheDirectory(): void;
}

const rootDirectory = fs.mkdtempSync(join(tmpdir(), "sitewarden-files-"));
afterAll(() => deleteTree(rootDirectory));

function deleteTree(absolutePath: string): void {
  fs.rmSync(absolutePath, { recursive: true, force: true });
}

/** Stores files in a temporary directory, which is deleted after the test file's last test. */
export function createFakeFileStorage(): FakeFileStorage {
  const deviceDirectory = fs.mkdtempSync(join(rootDirectory, "device-"));
  const resolveDocumentPath = (path: string) => join(deviceDirectory, "documents", path);
  const resolveCachePath = (path: string) => join(deviceDirectory, "cache", path);
  const emptyCacheDirectory = () => deleteTree(resolveCachePath("."));
  let isStorageFull = false;

  function writeFile(absolutePath: string, content: string | Uint8Array): void {
    if (isStorageFull) throw new Error(`No space left on device to write '${absolutePath}'.`);
    fs.mkdirSync(dirname(absolutePath), { recursive: true });
    fs.writeFileSync(absolutePath, content);
  }

  return {
    getUri: (path) => pathToFileURL(resolveDocumentPath(path)).href,
    copyFile: async (sourceUri, path) =>
      writeFile(resolveDocumentPath(path), fs.readFileSync(fileURLToPath(sourceUri))),
    writeText: async (path, text) => writeFile(resolveDocumentPath(path), text),
    async readText(path) {
      const absolutePath = resolveDocumentPath(path);
      return fs.existsSync(absolutePath) ? fs.readFileSync(absolutePath, "utf8") : null;
    },
    async listDirectory(path) {
      const absolutePath = resolveDocumentPath(path);
      return fs.existsSync(absolutePath) ? [...fs.readdirSync(absolutePath)] : [];
    },
    deletePath: async (path) => deleteTree(resolveDocumentPath(path)),
    async saveDownload(fileName, content) {
      writeFile(resolveCachePath(fileName), content);
      return pathToFileURL(resolveCachePath(fileName)).href;
    },
    async findDownload(fileName) {
      const absolutePath = resolveCachePath(fileName);
      return fs.existsSync(absolutePath) ? pathToFileURL(absolutePath).href : null;
    },
    deleteDownload: async (fileName) => deleteTree(resolveCachePath(fileName)),
    clearCache: async () => emptyCacheDirectory(),
    createUploadPart,
    emptyCacheDirectory,
    setStorageFull(isFull) {
      isStorageFull = isFull;
    },
  };
}
