import { useFormik } from "formik";
import { useState } from "react";
import { object } from "yup";
import { BottomSheet } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import { FormExitGuard } from "../../components/FormExitGuard";
import { TextField } from "../../components/TextField";
import { reportFailure, reportSuccess } from "../../feedback/actionFeedback";
import { useResolveAlertMutation } from "../../services/alertService";
import { createTextSchema } from "../../utils/createTextSchema";

const NOTE_HINT = "At least 5 characters";
const NOTE_SCHEMA = object({
  note: createTextSchema({ minLength: 5, maxLength: 2000, tooShortMessage: NOTE_HINT }),
});

type Props = { alertId: string };

/** The "Resolve" button and its sheet. A typed note remains when the sheet is closed. */
export function ResolveAction({ alertId }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const resolveMutation = useResolveAlertMutation(alertId);
  const form = useFormik({
    initialValues: { note: "" },
    validationSchema: NOTE_SCHEMA,
    onSubmit: ({ note }) =>
      resolveMutation.mutateAsync(note).then(() => reportSuccess("Alert resolved"), reportFailure),
  });

  return (
    <>
      <Button label="Resolve" icon="TickCircle" onPress={() => setIsSheetOpen(true)} />
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Resolve alert"
        subtitle="Say what was done to fix it."
      >
        <TextField
          label="Note"
          multiline
          value={form.values.note}
          onChangeText={form.handleChange("note")}
          hint={NOTE_HINT}
          error={form.touched.note ? form.errors.note : undefined}
        />
        <Button
          label="Resolve"
          aria-label="Resolve with this note"
          icon="TickCircle"
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </BottomSheet>
      <FormExitGuard
        hasChanges={form.dirty}
        isSaved={false}
        title="Discard your note?"
        message="The alert hasn’t been resolved."
      />
    </>
  );
}
