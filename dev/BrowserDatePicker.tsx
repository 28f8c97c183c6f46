import { useState } from 'react';

import { AppButton } from '../src/components/common/AppButton';
import { BottomSheet } from '../src/components/common/BottomSheet';
import { ScrollPage } from '../src/components/common/ScrollPage';
import { useAppTheme } from '../src/styles/theme';
import { CARD_RADIUS, FONT_FAMILIES } from '../src/styles/tokens';
import type { DatePickerProps } from '../src/types/datePicker';

/** Stands in for datetimepicker, which renders nothing in a browser. */
export function BrowserDatePicker({ title, value, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const { dark, tokens } = useAppTheme();
  const [date, setDate] = useState(value);
  const inputStyle = {
    padding: 12,
    font: `17px ${FONT_FAMILIES.regular}`,
    color: tokens.primary,
    background: tokens.page,
    border: `1px solid ${tokens.outline}`,
    borderRadius: CARD_RADIUS,
    colorScheme: dark ? 'dark' : 'light',
  };

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <ScrollPage>
        <input
          type="date"
          aria-label="Дата"
          value={date}
          max={maximumDate}
          style={inputStyle}
          onChange={(event) => setDate(event.target.value)}
        />
        <AppButton label="Готово" isDisabled={date === ''} onPress={() => onSelect(date)} />
      </ScrollPage>
    </BottomSheet>
  );
}
