import type { ProductionCalendar } from '../../types/meta';
import { addDaysToDate, isWeekendDate } from '../../utils/dates';

export interface Deadline {
  unadjustedDate: string;
  /** The first working day on or after `unadjustedDate`. */
  adjustedDate: string;
}

export function isCoveredByCalendar(date: string, calendar: ProductionCalendar): boolean {
  return calendar.years.includes(Number(date.slice(0, 4)));
}

export function isDayOff(date: string, calendar: ProductionCalendar): boolean {
  if (!isCoveredByCalendar(date, calendar)) {
    return isWeekendDate(date) || calendar.fixedHolidays.includes(date.slice(5));
  }
  if (calendar.workingDays.includes(date)) return false;
  return isWeekendDate(date) || calendar.daysOff.includes(date);
}

/** Counts a term in days by article 4.8: it starts the day after `eventDate` and cannot end on a day off. */
export function calculateDeadline(
  eventDate: string,
  dayCount: number,
  calendar: ProductionCalendar | null,
): Deadline {
  const unadjustedDate = addDaysToDate(eventDate, dayCount);
  let adjustedDate = unadjustedDate;
  while (calendar && isDayOff(adjustedDate, calendar)) adjustedDate = addDaysToDate(adjustedDate, 1);
  return { unadjustedDate, adjustedDate };
}
