import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { Banner } from "../../components/Banner";
import { BottomSheet } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { SectionTitle } from "../../components/SectionTitle";
import { Text } from "../../components/Text";
import { TextField } from "../../components/TextField";
import { useFormExit } from "../../hooks/useFormExit";
import { formatCharacterCount } from "../../utils/text";
import { CATEGORIES, CATEGORY_VALUES } from "./categories";
import { DraftPhotosField } from "./DraftPhotosField";
import { hasDraftContent, MAX_TEXT_LENGTH, useDraftForm, type DraftSite } from "./useDraftForm";

type Props = { header: ReactNode; site: DraftSite };

export function NewUpdateForm({ header, site }: Props) {
  const { form, hasStorageError, isPosted, isResumed, discardDraft } = useDraftForm(site);
  const draft = form.values;
  const formExit = useFormExit({ hasChanges: hasDraftContent(draft), isSaved: isPosted });
  const textInputRef = useRef<TextInput>(null);
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const textError = form.touched.text || draft.text.trim() ? form.errors.text : undefined;

  function submitDraft(): void {
    // Focusing scrolls the field and its error into view.
    if (form.errors.text) textInputRef.current?.focus();
    void form.submitForm();
  }

  function discardAndExit(): void {
    discardDraft();
    formExit.confirmExit();
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {hasStorageError && (
            <Banner
              tone="critical"
              message="Couldn’t save this update. Free up storage on your phone and try again."
            />
          )}
          <Button
            label="Post update"
            icon="Send2"
            isBusy={form.isSubmitting || isPosted}
            isDisabled={isAddingPhotos}
            onPress={submitDraft}
          />
        </>
      }
    >
      <ScreenScrollView>
        {isResumed && <Banner tone="info" message="Continuing your saved draft" />}
        <SectionTitle title="Category" />
        <Row role="radiogroup" aria-label="Category">
          {CATEGORY_VALUES.map((category) => (
            <IconTile
              key={category}
              {...CATEGORIES[category]}
              isSelected={category === draft.category}
              onPress={() => void form.setFieldValue("category", category)}
            />
          ))}
        </Row>
        <SectionTitle
          title="What’s happening?"
          trailingText={formatCharacterCount(draft.text, MAX_TEXT_LENGTH)}
        />
        <TextField
          ref={textInputRef}
          label="What’s happening?"
          isLabelHidden
          placeholder="Say what you see and where it is"
          multiline
          value={draft.text}
          onChangeText={form.handleChange("text")}
          error={textError}
        />
        <DraftPhotosField
          draft={draft}
          onBusyChange={setIsAddingPhotos}
          onChange={(updatePhotos) =>
            void form.setValues((values) => ({ ...values, photos: updatePhotos(values.photos) }))
          }
        />
        <View style={styles.note}>
          <Icon name="CloudConnection" size={18} color="textSecondary" />
          <Text variant="footnote" color="textSecondary" style={styles.noteText}>
            No signal? Your update is saved and sends when the connection returns.
          </Text>
        </View>
      </ScreenScrollView>
      <BottomSheet
        isOpen={formExit.isConfirming}
        onClose={formExit.cancelExit}
        title="Keep this draft?"
      >
        <Text color="textSecondary">
          It hasn’t been posted. A saved draft opens with your next update for this site.
        </Text>
        <Button
          label="Save draft"
          variant="accent"
          onPress={formExit.confirmExit}
          isDisabled={hasStorageError}
        />
        <Button label="Discard draft" variant="destructive" onPress={discardAndExit} />
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: 8, paddingHorizontal: 4 },
  noteText: { flex: 1 },
});
