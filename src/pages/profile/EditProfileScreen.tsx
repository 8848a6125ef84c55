import { useNavigation } from "@react-navigation/native";
import { useFormik } from "formik";
import { getErrorCode } from "../../api/errors";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { DetailRow } from "../../components/DetailRow";
import { FormCard } from "../../components/FormCard";
import { FormExitGuard } from "../../components/FormExitGuard";
import { ListGroup } from "../../components/ListGroup";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { SectionTitle } from "../../components/SectionTitle";
import { TextField } from "../../components/TextField";
import { ROLE_LABELS } from "../../domain/statusLabels";
import { reportFailure, reportSuccess } from "../../feedback/actionFeedback";
import { triggerHaptic } from "../../feedback/haptics";
import { useCurrentUser } from "../../services/CurrentUserProvider";
import { useEditProfileMutation, type ProfileEdits } from "../../services/profileService";
import { SPACING } from "../../theme/layout";
import { ProfilePhotoField } from "./ProfilePhotoField";

export function EditProfileScreen() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const editMutation = useEditProfileMutation();
  const form = useFormik<ProfileEdits>({
    initialValues: {},
    async onSubmit(edits, { setFieldError }) {
      try {
        await editMutation.mutateAsync(edits);
        reportSuccess("Profile saved");
      } catch (error) {
        // The server validates the phone number, which is the only typed field.
        if (getErrorCode(error) !== "invalid_input") return reportFailure(error);
        triggerHaptic("error");
        setFieldError("phone", "Enter a full phone number, using digits");
      }
    },
  });

  return (
    <Screen
      header={<ScreenHeader title="Edit profile" onClose={navigation.goBack} />}
      footer={
        <Button
          label="Save"
          icon="TickCircle"
          isBusy={form.isSubmitting}
          onPress={form.dirty ? form.submitForm : navigation.goBack}
        />
      }
    >
      <ScreenScrollView>
        <Card>
          <ProfilePhotoField
            user={user}
            value={form.values.photo}
            onChange={(photo) => form.setFieldValue("photo", photo)}
          />
        </Card>
        <FormCard form={form}>
          <TextField
            label="Phone"
            icon="Call"
            inputMode="tel"
            autoComplete="tel"
            value={form.values.phone ?? user.phone ?? ""}
            onChangeText={form.handleChange("phone")}
            hint="Supervisors can call you while you’re on site."
            error={form.errors.phone}
          />
        </FormCard>
        <SectionTitle title="Managed by your administrator" />
        <ListGroup dividerInset={SPACING.cardPadding}>
          <DetailRow label="Name" value={user.displayName} />
          <DetailRow label="Email" value={user.email} />
          <DetailRow label="Role" value={ROLE_LABELS[user.role]} />
          <DetailRow label="Trade" value={user.trade} />
        </ListGroup>
      </ScreenScrollView>
      <FormExitGuard hasChanges={form.dirty} isSaved={editMutation.isSuccess} />
    </Screen>
  );
}
