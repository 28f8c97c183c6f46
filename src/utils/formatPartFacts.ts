import type { Jurisdiction, LimitationPeriod } from '../types/penalties';
import type { Part } from '../types/provisions';
import { DAY_FORMS, formatCount, YEAR_FORMS } from './formatNumbers';

export const JURISDICTION_NAMES: Record<Jurisdiction, string> = {
  court: 'Суд',
  police: 'ГИБДД',
  both: 'ГИБДД или суд',
  other: 'Другой орган',
};

export function formatLimitationPeriod({ count, unit }: LimitationPeriod): string {
  return formatCount(count, unit === 'days' ? DAY_FORMS : YEAR_FORMS);
}

/** «1 год», or «60 дней, в суде 90 дней». */
export function formatLimitation(periods: LimitationPeriod[]): string {
  return periods
    .map((period) => {
      const prefix = periods.length > 1 && period.body === 'court' ? 'в суде ' : '';
      return prefix + formatLimitationPeriod(period);
    })
    .join(', ');
}

/** Removal from driving and vehicle detention. A note may allow either under a condition. */
export function describeMeasures({ removal, detention, measuresNote }: Part): {
  label: string;
  value: string;
} {
  if (removal && detention) return { label: 'Меры', value: 'Отстранение, задержание ТС' };
  if (removal || detention) return { label: 'Меры', value: removal ? 'Отстранение' : 'Задержание ТС' };
  return measuresNote
    ? { label: 'Меры', value: 'По обстоятельствам' }
    : { label: 'Отстранение, задержание', value: 'Нет' };
}
