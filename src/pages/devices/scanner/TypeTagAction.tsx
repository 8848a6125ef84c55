import { useState } from "react";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { TextField } from "../../../components/TextField";
import { CODE_INPUT_PROPS } from "../common/codeInputProps";

type Props = { onSubmit: (assetTag: string) => void };

/** A button that turns into a text field until a tag is submitted. */
export function TypeTagAction({ onSubmit }: Props) {
  const [isTyping, setIsTyping] = useState(false);
  const [text, setText] = useState("");
  const assetTag = text.trim();

  function submitTag(): void {
    setIsTyping(false);
    setText("");
    if (assetTag) onSubmit(assetTag);
  }

  if (!isTyping) {
    return (
      <Button
        label="Type the asset tag"
        variant="muted"
        icon="Keyboard"
        onPress={() => setIsTyping(true)}
      />
    );
  }
  return (
    <TextField
      autoFocus
      label="Asset tag"
      placeholder="As printed on the label"
      enterKeyHint="done"
      {...CODE_INPUT_PROPS}
      value={text}
      onChangeText={setText}
      onSubmitEditing={submitTag}
      trailing={
        <IconButton
          icon="ArrowRight"
          label="Use this tag"
          variant="accent"
          size={44}
          isDisabled={!assetTag}
          onPress={submitTag}
        />
      }
    />
  );
}
