import { useState } from "react";
import { BottomSheet } from "../../../components/BottomSheet";
import { Button } from "../../../components/Button";
import { TextField } from "../../../components/TextField";
import { CODE_INPUT_PROPS } from "../common/codeInputProps";

type Props = { onSubmit: (assetTag: string) => void };

export function TypeTagAction({ onSubmit }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [text, setText] = useState("");
  const assetTag = text.trim();

  function submitTag(): void {
    if (!assetTag) return;
    setIsSheetOpen(false);
    setText("");
    onSubmit(assetTag);
  }

  return (
    <>
      <Button
        label="Type the asset tag"
        variant="muted"
        icon="Keyboard"
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Type the asset tag"
        subtitle="It is printed on the device’s label."
      >
        <TextField
          autoFocus
          label="Asset tag"
          enterKeyHint="done"
          {...CODE_INPUT_PROPS}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitTag}
        />
        <Button label="Use this tag" isDisabled={!assetTag} onPress={submitTag} />
      </BottomSheet>
    </>
  );
}
