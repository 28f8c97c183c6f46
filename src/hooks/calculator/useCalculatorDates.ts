import { useState } from 'react';

import { validateFineDates, type FineDates } from '../../domain/fines/validateFineDates';
import type { DatePickerProps } from '../../types/datePicker';
import { formatNumericDate } from '../../utils/dates';
import { DATE_ERROR_MESSAGES } from './fieldMessages';

const FIELD_LABELS = {
  decisionDate: 'Постановление',
  receiptDate: 'Копия получена',
  offenceDate: 'Дата нарушения',
};

/** The three date fields and their picker. The receipt date follows the decision date until the user sets it. */
export function useCalculatorDates(today: string) {
  const [chosenDates, setChosenDates] = useState<Partial<FineDates>>({ decisionDate: today });
  const [openField, setOpenField] = useState<keyof FineDates>();

  const decisionDate = chosenDates.decisionDate ?? today;
  const dates = { ...chosenDates, decisionDate, receiptDate: chosenDates.receiptDate ?? decisionDate };
  const errors = validateFineDates(dates, today);

  function setDate(field: keyof FineDates, date: string | undefined) {
    setChosenDates((currentDates) => ({ ...currentDates, [field]: date }));
    setOpenField(undefined);
  }

  function getFieldProps(field: keyof FineDates) {
    const date = dates[field];
    const error = errors[field];
    return {
      label: FIELD_LABELS[field],
      value: date && formatNumericDate(date),
      error: error && DATE_ERROR_MESSAGES[error],
      onPress: () => setOpenField(field),
    };
  }

  const pickerProps: DatePickerProps | undefined = openField && {
    title: FIELD_LABELS[openField],
    value: dates[openField] ?? decisionDate,
    maximumDate: today,
    onSelect: (date) => setDate(openField, date),
    onDismiss: () => setOpenField(undefined),
  };

  return {
    dates,
    errors,
    isValid: Object.keys(errors).length === 0,
    getFieldProps,
    pickerProps,
    clearOffenceDate: () => setDate('offenceDate', undefined),
  };
}
