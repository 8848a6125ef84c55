import type { LocalFile } from "./FileStorage";

export type PickedDocument = LocalFile & { sizeBytes: number };

export interface DocumentPicker {
  /** Picks one PDF or image. Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
