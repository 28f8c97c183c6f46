import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { useAppTheme } from '../../styles/theme';
import type { DatePickerProps } from '../../types/datePicker';
import { formatIsoDate, parseIsoDate } from '../../utils/dates';
import { AppButton } from './AppButton';
import { BottomSheet } from './BottomSheet';

/** Opens the system dialog once. The component form would reopen it, and reset the choice, on every render. */
function AndroidDatePicker({ value, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseIsoDate(value),
      maximumDate: parseIsoDate(maximumDate),
      firstDayOfWeek: 1,
      positiveButton: { label: 'Готово' },
      negativeButton: { label: 'Отмена' },
      onValueChange: (_event, date) => onSelect(formatIsoDate(date)),
      onDismiss,
    }),
  );
  useEffect(() => {
    Keyboard.dismiss();
    openDialog();
  }, []);
  return null;
}

/** The inline calendar reports every change of month or year, so the date is taken only on «Готово». */
function IosDatePicker({ title, value, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const { dark, tokens } = useAppTheme();
  const [date, setDate] = useState(() => parseIsoDate(value));
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <View className="items-center">
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display="inline"
          locale="ru-RU"
          value={date}
          maximumDate={parseIsoDate(maximumDate)}
          accentColor={tokens.accent}
          themeVariant={dark ? 'dark' : 'light'}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        />
      </View>
      <View className="p-4">
        <AppButton label="Готово" onPress={() => onSelect(formatIsoDate(date))} />
      </View>
    </BottomSheet>
  );
}

export function DeviceDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}
