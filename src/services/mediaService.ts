import { AxiosError } from "axios";
import { REQUEST_TIMEOUT_MS } from "../api/createApiClient";
import { createMedia } from "../api/generated";
import type { Client } from "../api/generated/client";
import type { FileStorage, LocalFile } from "../domain/dependencies/FileStorage";

type UploadOptions = {
  client: Client;
  files: FileStorage;
  file: LocalFile;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

export function getMediaUrl(path: string): string {
  return `/media/${path}`;
}

/** Resolves to the stored file's path. `REQUEST_TIMEOUT_MS` limits the time without progress. */
export async function uploadMedia(options: UploadOptions): Promise<string> {
  const { client, files, file, onProgress, signal } = options;
  const part = await files.createUploadPart(file);
  // The generated serializer would turn React Native's file descriptor into JSON.
  const formData = new FormData();
  formData.append("file", part);

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let inactivityTimeout = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener("abort", abortRequest);
  if (signal?.aborted) abortRequest();

  try {
    const response = await createMedia({
      client,
      body: { file: part },
      bodySerializer: () => formData,
      headers: { "Content-Type": "multipart/form-data" },
      signal: controller.signal,
      timeout: 0,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(inactivityTimeout);
        inactivityTimeout = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
        onProgress?.(progress);
      },
    });
    // A captive portal can answer with status 200.
    if (!response.data.path) throw new Error("The response to the upload has no path.");
    return response.data.path;
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !signal?.aborted;
    if (!hasTimedOut) throw error;
    const message = `The upload made no progress for ${REQUEST_TIMEOUT_MS} ms.`;
    throw new AxiosError(message, AxiosError.ETIMEDOUT);
  } finally {
    clearTimeout(inactivityTimeout);
    signal?.removeEventListener("abort", abortRequest);
  }
}
