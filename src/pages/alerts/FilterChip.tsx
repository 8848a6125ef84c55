import { useState } from "react";
import { Chip } from "../../components/Chip";
import { OptionSheet } from "../../components/OptionSheet";

type Props<Value> = {
  title: string;
  /** The label of the option that removes the filter. */
  allLabel: string;
  /** The chip's label while no option is selected. */
  placeholder?: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

export function FilterChip<Value extends string>(props: Props<Value>) {
  const { title, allLabel, placeholder = title, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? placeholder}
        aria-label={`${title}: ${selectedLabel ?? allLabel}`}
        isSelected={value !== undefined}
        isDropdown
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={[{ value: null, label: allLabel }, ...options]}
        value={value ?? null}
        onChange={(newValue) => onChange(newValue ?? undefined)}
      />
    </>
  );
}
