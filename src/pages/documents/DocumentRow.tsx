import { useNavigation } from "@react-navigation/native";
import type { DocumentResponse } from "../../api/generated";
import { IconContainer } from "../../components/IconContainer";
import { ListRow } from "../../components/ListRow";
import { Tag } from "../../components/Tag";
import { describeExpiry, DOCUMENT_TYPES } from "./documentLabels";

type Props = { document: DocumentResponse; now: number };

export function DocumentRow({ document, now }: Props) {
  const navigation = useNavigation();
  const { label, icon } = DOCUMENT_TYPES[document.docType];
  const { tag, shortText } = describeExpiry(document.expiresOn, now);
  return (
    <ListRow
      leading={<IconContainer icon={icon} />}
      title={document.fileName}
      subtitle={`${label} · ${shortText}`}
      trailing={tag && <Tag {...tag} />}
      onPress={() => navigation.navigate("Document", { documentId: document.id })}
    />
  );
}
