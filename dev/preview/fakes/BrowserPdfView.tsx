import { useEffect, useEffectEvent, useState } from "react";
import type { PdfViewProps } from "../../../src/domain/dependencies/PdfView";
import { fetchBlob } from "./fetchBlob";

export function BrowserPdfView({ uri, onError }: PdfViewProps) {
  const [pdfUrl, setPdfUrl] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    // The browser's viewer opens only a blob that has the PDF media type.
    fetchBlob(uri).then(
      (blob) => setPdfUrl(URL.createObjectURL(new Blob([blob], { type: "application/pdf" }))),
      () => reportError(),
    );
  }, [uri]);

  if (!pdfUrl) return null;
  return (
    <iframe title="PDF" src={`${pdfUrl}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />
  );
}
