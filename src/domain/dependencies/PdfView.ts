/** The view fills its parent. `uri` names a local file. */
export type PdfViewProps = { uri: string; onError: () => void };
