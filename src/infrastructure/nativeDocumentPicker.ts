import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { DocumentPicker } from "../domain/dependencies/DocumentPicker";

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({
      type: ["application/pdf", "image/jpeg", "image/png"],
      // Replaces Android's content:// URI, whose grant is temporary, with a file:// URI.
      copyToCacheDirectory: true,
    });
    if (!assets?.[0]) return null;

    const { uri, name, mimeType = "application/octet-stream" } = assets[0];
    // An Android content provider may omit the size, so the copy is measured.
    return { uri, name, mimeType, sizeBytes: new File(uri).size };
  },
};
