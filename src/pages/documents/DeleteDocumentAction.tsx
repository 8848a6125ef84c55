import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { getErrorMessage } from "../../api/errorMessages";
import type { DocumentResponse } from "../../api/generated";
import { ConfirmationSheet } from "../../components/ConfirmationSheet";
import { IconButton } from "../../components/IconButton";
import { reportSuccess } from "../../feedback/actionFeedback";
import { useDeleteDocumentMutation } from "../../services/documentService";

type Props = { document: DocumentResponse };

export function DeleteDocumentAction({ document }: Props) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deleteMutation = useDeleteDocumentMutation(document);

  function openSheet(): void {
    if (deleteMutation.isError) deleteMutation.reset();
    setIsSheetOpen(true);
  }

  function handleDeleted(): void {
    reportSuccess("Document deleted");
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <IconButton icon="Trash" iconColor="critical" label="Delete" onPress={openSheet} />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Delete this document?"
        message={`“${document.fileName}” and its file will be removed for good.`}
        confirmLabel="Delete document"
        isDestructive
        isBusy={deleteMutation.isPending}
        error={deleteMutation.isError ? getErrorMessage(deleteMutation.error) : undefined}
        onConfirm={() => deleteMutation.mutate(undefined, { onSuccess: handleDeleted })}
      />
    </>
  );
}
