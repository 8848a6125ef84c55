import { randomUUID } from "node:crypto";
import type { DocumentResponse } from "../../../src/api/generated";

export function buildDocument(overrides: Partial<DocumentResponse> = {}): DocumentResponse {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    docType: "certificate",
    fileName: "First aid",
    path: `${randomUUID()}.pdf`,
    contentType: "application/pdf",
    sizeBytes: 2048,
    expiresOn: null,
    ...overrides,
  };
}

/** Returns a selection for the fake document picker. */
export function buildPdfFile(name: string, sizeBytes = 2048) {
  const content = new Uint8Array(sizeBytes);
  content.set(new TextEncoder().encode("%PDF-1.7\n"));
  return { name, mimeType: "application/pdf", content };
}
