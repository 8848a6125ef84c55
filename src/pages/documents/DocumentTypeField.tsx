import type { DocumentType } from "../../api/generated";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { DOCUMENT_TYPES } from "./documentLabels";

const TYPE_ORDER: DocumentType[] = ["certificate", "license", "id", "other"];

type Props = { value: DocumentType; onChange: (docType: DocumentType) => void };

export function DocumentTypeField({ value, onChange }: Props) {
  return (
    <Row role="radiogroup" aria-label="Type" gap={5}>
      {TYPE_ORDER.map((docType) => (
        <IconTile
          key={docType}
          {...DOCUMENT_TYPES[docType]}
          isSelected={docType === value}
          onPress={() => onChange(docType)}
        />
      ))}
    </Row>
  );
}
