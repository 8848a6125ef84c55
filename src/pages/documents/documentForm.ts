import { mixed, object } from "yup";
import { FILE_TOO_LARGE_MESSAGE } from "../../api/errorMessages";
import type { DocumentType } from "../../api/generated";
import type { LocalFile } from "../../domain/dependencies/FileStorage";
import { MAX_DOCUMENT_BYTES } from "../../domain/documents";
import { createTextSchema } from "../../utils/createTextSchema";

/** A photo from the camera or gallery has no `sizeBytes`; compression keeps it far below the limit. */
export type SelectedFile = LocalFile & { sizeBytes?: number; suggestedName: string };

type DocumentFormValues = {
  file: SelectedFile | null;
  fileName: string;
  docType: DocumentType;
  expiresOn: string | null;
};

export const INITIAL_DOCUMENT_VALUES: DocumentFormValues = {
  file: null,
  fileName: "",
  docType: "certificate",
  expiresOn: null,
};

export const DOCUMENT_SCHEMA = object({
  file: mixed<SelectedFile>()
    .required("Choose a file or take a photo")
    .test("size", FILE_TOO_LARGE_MESSAGE, (file) => (file?.sizeBytes ?? 0) <= MAX_DOCUMENT_BYTES),
  fileName: createTextSchema({ minLength: 1, maxLength: 200, tooShortMessage: "Enter a name" }),
});

/** Sets `file`, and names the document after it unless the user has typed a name. */
export function applyFile(
  values: DocumentFormValues,
  file: SelectedFile | null,
): DocumentFormValues {
  const hasTypedName = values.fileName !== "" && values.fileName !== values.file?.suggestedName;
  return {
    ...values,
    file,
    fileName: hasTypedName ? values.fileName : (file?.suggestedName ?? ""),
  };
}
