import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useFormik } from "formik";
import { mixed, object } from "yup";
import type { DeviceResponse, UserSummary } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { FormCard } from "../../../components/FormCard";
import { FormExitGuard } from "../../../components/FormExitGuard";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { TextField } from "../../../components/TextField";
import { reportSuccess } from "../../../feedback/actionFeedback";
import { createFailureHandler } from "../../../feedback/createFailureHandler";
import { useCreateHandoverMutation } from "../../../services/handoverService";
import { createTextSchema } from "../../../utils/createTextSchema";
import { HeldDeviceField } from "./HeldDeviceField";
import { RecipientField } from "./RecipientField";

const MAX_REASON_LENGTH = 500;
const HANDOVER_SCHEMA = object({
  device: mixed().required("Choose a device"),
  recipient: mixed().required("Choose who gets the device"),
  reason: createTextSchema({
    minLength: 1,
    maxLength: MAX_REASON_LENGTH,
    tooShortMessage: "Say why you are handing it over",
  }),
});

type HandoverValues = { device?: DeviceResponse; recipient?: UserSummary; reason: string };

export function RequestHandoverScreen({ route }: StaticScreenProps<{ device?: DeviceResponse }>) {
  const navigation = useNavigation();
  const createMutation = useCreateHandoverMutation();
  const form = useFormik<HandoverValues>({
    initialValues: { device: route.params.device, recipient: undefined, reason: "" },
    validationSchema: HANDOVER_SCHEMA,
    async onSubmit({ device, recipient, reason }, { setFieldError }) {
      if (!device || !recipient) return;
      await createMutation
        .mutateAsync({ deviceId: device.id, toUserId: recipient.id, reason })
        .then(
          () => reportSuccess("Request sent"),
          createFailureHandler(setFieldError, {
            handover_pending: "device",
            invalid_recipient: "recipient",
          }),
        );
    },
  });
  const errors = form.submitCount > 0 ? form.errors : {};

  return (
    <Screen
      header={
        <ScreenHeader
          title="Request handover"
          subtitle="A supervisor or storekeeper approves it"
          onClose={navigation.goBack}
        />
      }
      footer={
        <Button
          label="Send request"
          icon="Send2"
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ScreenScrollView>
        <FormCard form={form}>
          <HeldDeviceField
            device={form.values.device}
            error={errors.device}
            onChange={(device) => form.setFieldValue("device", device)}
          />
          <RecipientField
            recipient={form.values.recipient}
            error={errors.recipient}
            onChange={(recipient) => form.setFieldValue("recipient", recipient)}
          />
          <TextField
            label="Reason"
            multiline
            characterLimit={MAX_REASON_LENGTH}
            value={form.values.reason}
            error={errors.reason}
            onChangeText={form.handleChange("reason")}
          />
        </FormCard>
      </ScreenScrollView>
      <FormExitGuard hasChanges={form.dirty} isSaved={createMutation.isSuccess} />
    </Screen>
  );
}
