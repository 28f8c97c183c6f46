import { TextInput } from 'react-native';

import type { DatePickerProps } from '../../src/types/datePicker';

export const DATE_PICKER_LABEL = 'date picker';

/** Selects the ISO date that a test types, even past `maximumDate`, so that the form's own checks are tested. */
export function FakeDatePicker({ value, onSelect }: DatePickerProps) {
  return <TextInput aria-label={DATE_PICKER_LABEL} value={value} onChangeText={onSelect} />;
}
