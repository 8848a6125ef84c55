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

type DownloadOptions = { client: Client; path: string; signal?: AbortSignal };

export function getMediaUrl(path: string): string {
  return `/media/${path}`;
}

/** Resolves to the stored file's path. */
export async function uploadMedia(options: UploadOptions): Promise<string> {
  const { client, files, file, onProgress, signal } = options;
  const part = await files.createUploadPart(file);
  // The generated serializer would turn React Native's file descriptor into JSON.
  const formData = new FormData();
  formData.append("file", part);

  const response = await runWithInactivityTimeout(signal, (requestOptions, restartTimeout) =>
    createMedia({
      ...requestOptions,
      client,
      body: { file: part },
      bodySerializer: () => formData,
      headers: { "Content-Type": "multipart/form-data" },
      onUploadProgress({ progress = 0 }) {
        restartTimeout();
        onProgress?.(progress);
      },
    }),
  );
  // A captive portal can answer with status 200.
  if (!response.data.path) throw new Error("The response to the upload has no path.");
  return response.data.path;
}

export async function downloadMedia({
  client,
  path,
  signal,
}: DownloadOptions): Promise<Uint8Array> {
  const response = await runWithInactivityTimeout(signal, (requestOptions, restartTimeout) =>
    client.instance.get<ArrayBuffer>(getMediaUrl(path), {
      ...requestOptions,
      responseType: "arraybuffer",
      onDownloadProgress: restartTimeout,
    }),
  );
  return new Uint8Array(response.data);
}

/** Aborts the request once `REQUEST_TIMEOUT_MS` pass without a call of `restartTimeout`. */
async function runWithInactivityTimeout<Response>(
  signal: AbortSignal | undefined,
  sendRequest: (
    options: { signal: AbortSignal; timeout: 0 },
    restartTimeout: () => void,
  ) => Promise<Response>,
): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timeout = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener("abort", abortRequest);
  if (signal?.aborted) abortRequest();

  try {
    return await sendRequest({ signal: controller.signal, timeout: 0 }, () => {
      clearTimeout(timeout);
      timeout = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    });
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !signal?.aborted;
    if (!hasTimedOut) throw error;
    const message = `The request made no progress for ${REQUEST_TIMEOUT_MS} ms.`;
    throw new AxiosError(message, AxiosError.ETIMEDOUT);
  } finally {
    clearTimeout(timeout);
    signal?.removeEventListener("abort", abortRequest);
  }
}
