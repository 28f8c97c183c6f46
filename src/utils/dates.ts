// A date without a time is an ISO string. date-fns parses and formats it in the local time zone, so it never shifts.
import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isWeekend } from 'date-fns/isWeekend';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';

export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function parseIsoDate(isoDate: string): Date {
  return parseISO(isoDate);
}

export function addDaysToDate(isoDate: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(isoDate), dayCount));
}

export function addYearsToDate(isoDate: string, yearCount: number): string {
  return formatIsoDate(addYears(parseISO(isoDate), yearCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function isWeekendDate(isoDate: string): boolean {
  return isWeekend(parseISO(isoDate));
}

/** «01.03.2026» */
export function formatNumericDate(isoDate: string): string {
  return format(parseISO(isoDate), 'dd.MM.yyyy');
}

/** «1 марта» */
export function formatDayAndMonth(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMMM', { locale: ru });
}

/** «1 марта 2026» */
export function formatLongDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMMM yyyy', { locale: ru });
}

/** «1 марта 2026, 14:05» */
export function formatTimestamp(isoTimestamp: string): string {
  return format(parseISO(isoTimestamp), 'd MMMM yyyy, HH:mm', { locale: ru });
}
