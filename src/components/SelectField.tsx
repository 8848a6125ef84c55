import type { ReactNode } from "react";
import { View } from "react-native";
import { FormField } from "./FormField";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { useInputSurfaceStyle } from "./useInputSurfaceStyle";

type Props = {
  label: string;
  placeholder: string;
  value?: string;
  detail?: string;
  /** An `IconContainer` or an `Avatar`. */
  leading?: ReactNode;
  hint?: string;
  error?: string;
  onPress: () => void;
};

/** A form field that opens a picker. Outside a form, use `SelectButton`. */
export function SelectField({
  label,
  placeholder,
  value,
  detail,
  leading,
  hint,
  error,
  onPress,
}: Props) {
  const surfaceStyle = useInputSurfaceStyle({ isInvalid: Boolean(error) });
  const title = value || placeholder;
  return (
    <FormField label={label} hint={hint} error={error}>
      <View style={surfaceStyle}>
        <ListRow
          aria-label={`${label}: ${title}`}
          title={title}
          titleColor={value ? "textPrimary" : "textSecondary"}
          subtitle={detail}
          leading={leading}
          trailing={<Icon name="ArrowDown2" size={16} color="textSecondary" />}
          onPress={onPress}
        />
      </View>
    </FormField>
  );
}
