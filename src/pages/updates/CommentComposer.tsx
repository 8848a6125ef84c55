import { randomUUID } from "expo-crypto";
import { useFormik } from "formik";
import { StyleSheet } from "react-native";
import { object } from "yup";
import { FormExitGuard } from "../../components/FormExitGuard";
import { IconButton } from "../../components/IconButton";
import { TextField } from "../../components/TextField";
import { reportFailure, reportSuccess } from "../../feedback/actionFeedback";
import { useCreateCommentMutation } from "../../services/updateService";
import { createTextSchema } from "../../utils/createTextSchema";
import { countCharacters } from "../../utils/text";

const MAX_LENGTH = 500;
const COUNTER_THRESHOLD = 400;
const COMMENT_SCHEMA = object({
  text: createTextSchema({
    minLength: 1,
    maxLength: MAX_LENGTH,
    tooShortMessage: "Write a comment",
  }),
});

type Props = { updateId: string; onSent: () => void };

export function CommentComposer({ updateId, onSent }: Props) {
  const commentMutation = useCreateCommentMutation(updateId);
  const form = useFormik({
    initialValues: { id: "", text: "" },
    validationSchema: COMMENT_SCHEMA,
    onSubmit: (comment, { setValues }) =>
      commentMutation.mutateAsync(comment).then(() => {
        // Text that was typed during the request stays.
        void setValues((values) => (values.id === comment.id ? { id: "", text: "" } : values));
        reportSuccess("Comment added");
        onSent();
      }, reportFailure),
  });
  const characterCount = countCharacters(form.values.text);

  return (
    <>
      <TextField
        label="Comment"
        isLabelHidden
        placeholder="Add a comment"
        multiline
        value={form.values.text}
        // Unchanged text keeps its id, so sending it again after a lost response adds no duplicate.
        onChangeText={(text) => void form.setValues({ id: randomUUID(), text })}
        characterLimit={characterCount > COUNTER_THRESHOLD ? MAX_LENGTH : undefined}
        error={characterCount > MAX_LENGTH ? form.errors.text : undefined}
        style={styles.input}
        trailing={
          <IconButton
            icon="Send2"
            label="Send comment"
            variant="accent"
            size={44}
            isDisabled={characterCount === 0 || form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      />
      <FormExitGuard
        hasChanges={characterCount > 0}
        isSaved={false}
        title="Discard your comment?"
        message="It hasn’t been sent."
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 56, maxHeight: 120 },
});
