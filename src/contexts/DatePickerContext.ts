import { createContext, use, type ComponentType } from 'react';

import type { DatePickerProps } from '../types/datePicker';
import { requireValue } from '../utils/requireValue';

export const DatePickerContext = createContext<ComponentType<DatePickerProps> | undefined>(undefined);

export function useDatePicker(): ComponentType<DatePickerProps> {
  return requireValue(use(DatePickerContext), 'DatePickerContext');
}
