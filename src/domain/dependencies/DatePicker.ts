/** The picker is open while it is mounted. Dates are calendar dates in `YYYY-MM-DD` format. */
export type DatePickerProps = {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
};
