import { useState } from "react";
import { Keyboard } from "react-native";
import { Button } from "../../components/Button";
import { IconContainer } from "../../components/IconContainer";
import { SelectField } from "../../components/SelectField";
import { getExpiryState } from "../../domain/documents";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useDependencies } from "../../hooks/useDependencies";
import { getCalendarDate } from "../../utils/instants";
import { formatExpiryDate } from "./documentLabels";

type Props = { value: string | null; onChange: (expiresOn: string | null) => void };

export function ExpiryDateField({ value, onChange }: Props) {
  const { DatePicker } = useDependencies();
  const today = getCalendarDate(useCurrentTime());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectDate(date: string): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <>
      <SelectField
        label="Expiry date"
        placeholder="No expiry date"
        value={value ? formatExpiryDate(value) : undefined}
        detail={getExpiryState(value, today) === "expired" ? "Already expired" : undefined}
        leading={<IconContainer icon="Calendar" />}
        onPress={openPicker}
      />
      {value !== null && (
        <Button
          label="Remove expiry date"
          variant="muted"
          isCompact
          onPress={() => onChange(null)}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          value={value ?? today}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
