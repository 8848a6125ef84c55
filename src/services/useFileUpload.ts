import { useEffect, useRef, useState } from "react";
import { useApiClient } from "../api/SessionApiContext";
import type { LocalFile } from "../domain/dependencies/FileStorage";
import { useDependencies } from "../hooks/useDependencies";
import { uploadMedia } from "./mediaService";

/** Uploads a form's file once, however often the form is submitted. Unmounting aborts the upload. */
export function useFileUpload() {
  const client = useApiClient();
  const { files } = useDependencies();
  const [uploadProgress, setUploadProgress] = useState(0);
  const completedUpload = useRef<{ uri: string; path: string }>(undefined);
  const controller = useRef<AbortController>(undefined);
  useEffect(() => () => controller.current?.abort(), []);

  async function uploadFile(file: LocalFile): Promise<string> {
    if (completedUpload.current?.uri !== file.uri) {
      setUploadProgress(0);
      controller.current = new AbortController();
      const { signal } = controller.current;
      const path = await uploadMedia({
        client,
        files,
        file,
        signal,
        onProgress: setUploadProgress,
      });
      completedUpload.current = { uri: file.uri, path };
    }
    setUploadProgress(1);
    return completedUpload.current.path;
  }

  return { uploadFile, uploadProgress };
}
