/** The entry point supplies the picker, which is mounted only while it is open. Dates are ISO strings. */
export interface DatePickerProps {
  title: string;
  value: string;
  maximumDate: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}
