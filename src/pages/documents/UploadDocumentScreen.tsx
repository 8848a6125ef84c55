import { useNavigation } from "@react-navigation/native";
import { useFormik } from "formik";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { FormCard } from "../../components/FormCard";
import { FormExitGuard } from "../../components/FormExitGuard";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { TextField } from "../../components/TextField";
import { reportFailure, reportSuccess } from "../../feedback/actionFeedback";
import { useUploadDocumentMutation } from "../../services/documentService";
import { SPACING } from "../../theme/layout";
import { DocumentFileField } from "./DocumentFileField";
import { applyFile, DOCUMENT_SCHEMA, INITIAL_DOCUMENT_VALUES } from "./documentForm";
import { DocumentTypeField } from "./DocumentTypeField";
import { ExpiryDateField } from "./ExpiryDateField";
import { UploadProgress } from "./UploadProgress";

export function UploadDocumentScreen() {
  const navigation = useNavigation();
  const uploadMutation = useUploadDocumentMutation();
  const form = useFormik({
    initialValues: INITIAL_DOCUMENT_VALUES,
    validationSchema: DOCUMENT_SCHEMA,
    async onSubmit({ file, ...fields }) {
      if (!file) return;
      await uploadMutation
        .mutateAsync({ file, ...fields })
        .then(() => reportSuccess("Document uploaded"), reportFailure);
    },
  });
  const { values, errors, submitCount } = form;

  return (
    <Screen
      header={
        <ScreenHeader
          title="Upload document"
          subtitle="Only you can see it"
          onClose={navigation.goBack}
        />
      }
      footer={
        uploadMutation.isPending ? (
          <UploadProgress fraction={uploadMutation.uploadProgress} />
        ) : (
          <Button
            label="Upload"
            icon="DocumentUpload"
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        )
      }
    >
      <ScreenScrollView>
        <View style={[styles.form, uploadMutation.isPending && styles.locked]}>
          <DocumentTypeField
            value={values.docType}
            onChange={(docType) => form.setFieldValue("docType", docType)}
          />
          <FormCard form={form}>
            <DocumentFileField
              value={values.file}
              error={values.file || submitCount > 0 ? errors.file : undefined}
              onChange={(file) => form.setValues((currentValues) => applyFile(currentValues, file))}
            />
            <TextField
              label="Name"
              placeholder="For example, First aid"
              returnKeyType="done"
              readOnly={uploadMutation.isPending}
              value={values.fileName}
              onChangeText={form.handleChange("fileName")}
              error={submitCount > 0 ? errors.fileName : undefined}
            />
            <ExpiryDateField
              value={values.expiresOn}
              onChange={(expiresOn) => form.setFieldValue("expiresOn", expiresOn)}
            />
          </FormCard>
        </View>
      </ScreenScrollView>
      <FormExitGuard
        hasChanges={form.dirty}
        isSaved={uploadMutation.isSuccess}
        title="Discard this document?"
        message="It hasn’t been uploaded yet."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.cardGap },
  locked: { pointerEvents: "none" },
});
