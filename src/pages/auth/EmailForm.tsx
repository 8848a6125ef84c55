import { useFormik } from "formik";
import { object, string } from "yup";
import { ACCOUNT_INACTIVE_MESSAGE } from "../../api/errorMessages";
import { useSignIn } from "../../auth/useSignIn";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Shake } from "../../components/Shake";
import { TextField } from "../../components/TextField";
import { useAppSelector } from "../../redux/store";
import { useRejection } from "./useRejection";

const EMAIL_SCHEMA = object({
  email: string()
    .trim()
    .required("Enter your work email")
    .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, "That doesn’t look like an email address"),
});

type Props = { onCodeSent: (email: string) => void };

export function EmailForm({ onCodeSent }: Props) {
  const { requestCode } = useSignIn();
  const sessionRejection = useAppSelector((state) => state.session.rejection);
  const rejection = useRejection(
    sessionRejection === "inactive" ? ACCOUNT_INACTIVE_MESSAGE : undefined,
  );
  const form = useFormik({
    initialValues: { email: "" },
    validationSchema: EMAIL_SCHEMA,
    onSubmit(values) {
      const email = values.email.trim();
      rejection.clearMessage();
      return requestCode(email).then(() => onCodeSent(email), rejection.reportError);
    },
  });

  function changeEmail(email: string): void {
    rejection.clearMessage();
    void form.setFieldValue("email", email);
  }

  return (
    <Shake rejectionCount={rejection.count}>
      <Card>
        <TextField
          label="Work email"
          icon="Sms"
          placeholder="name@company.com"
          value={form.values.email}
          onChangeText={changeEmail}
          onSubmitEditing={form.submitForm}
          error={rejection.message ?? (form.touched.email ? form.errors.email : undefined)}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        {sessionRejection === "expired" && !rejection.message && (
          <Banner tone="info" message="Please sign in again. Your unsent updates are saved." />
        )}
        <Button label="Send code" isBusy={form.isSubmitting} onPress={form.submitForm} />
      </Card>
    </Shake>
  );
}
