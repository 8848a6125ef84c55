import { randomUUID } from "node:crypto";
import type { DocumentPicker } from "../../../src/domain/dependencies/DocumentPicker";
import type { FileStorage } from "../../../src/domain/dependencies/FileStorage";

type DocumentSelection = { name: string; mimeType: string; content: Uint8Array };

interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the document that the user selects. Null, the default, cancels. */
  setNextDocument(document: DocumentSelection | null): void;
}

export function createFakeDocumentPicker(files: FileStorage): FakeDocumentPicker {
  let selection: DocumentSelection | null = null;

  return {
    async pickDocument() {
      if (!selection) return null;
      const { name, mimeType, content } = selection;
      const uri = await files.saveDownload(randomUUID(), content);
      return { uri, name, mimeType, sizeBytes: content.byteLength };
    },
    setNextDocument(document) {
      selection = document;
    },
  };
}
