import type { FileStorage } from "../../../src/domain/dependencies/FileStorage";
import { fetchBlob } from "./fetchBlob";

const getCacheKey = (path: string) => `/${encodeURIComponent(path)}`;

/** The document directory persists in the Cache API; downloads last until the page reloads. */
export async function loadBrowserFileStorage(): Promise<FileStorage> {
  const cache = await caches.open("preview.documents");
  const documentUris = new Map<string, string>();
  const downloadUris = new Map<string, string>();

  for (const request of await cache.keys()) {
    const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
    const response = await cache.match(request);
    if (response) documentUris.set(path, URL.createObjectURL(await response.blob()));
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    documentUris.set(path, URL.createObjectURL(blob));
    await cache.put(getCacheKey(path), new Response(blob));
  }

  function listDescendants(directory: string): string[] {
    return [...documentUris.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    getUri: (path) => documentUris.get(path) ?? "about:invalid",
    copyFile: async (sourceUri, path) => writeBlob(path, await fetchBlob(sourceUri)),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    async readText(path) {
      const uri = documentUris.get(path);
      return uri ? (await fetchBlob(uri)).text() : null;
    },
    async listDirectory(directory) {
      const names = listDescendants(directory).flatMap((path) =>
        path.slice(directory.length + 1).split("/", 1),
      );
      return [...new Set(names)];
    },
    async deletePath(path) {
      for (const filePath of [path, ...listDescendants(path)]) {
        documentUris.delete(filePath);
        await cache.delete(getCacheKey(filePath));
      }
    },
    async saveDownload(fileName, content) {
      const uri = URL.createObjectURL(new Blob([content.slice()]));
      downloadUris.set(fileName, uri);
      return uri;
    },
    findDownload: async (fileName) => downloadUris.get(fileName) ?? null,
    deleteDownload: async (fileName) => void downloadUris.delete(fileName),
    clearCache: async () => downloadUris.clear(),
    createUploadPart: async ({ uri, name, mimeType }) =>
      new File([await fetchBlob(uri)], name, { type: mimeType }),
  };
}
