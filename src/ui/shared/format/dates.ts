import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import type { ClockSettings } from '@device/deviceServices';

const MAX_DAYS_WITHOUT_YEAR = 60;

const RELATIVE_DAY_KEYS = new Map<number, 'common.yesterday' | 'common.today' | 'common.tomorrow'>([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
]);

let clockSettings: ClockSettings | undefined;

/** The settings are module state, because notification text is also formatted outside React. */
export function initializeTimeFormat(deviceClockSettings: ClockSettings): void {
  clockSettings = deviceClockSettings;
}

function needsYear(date: Date): boolean {
  const now = new Date();
  const isNearToday = Math.abs(differenceInCalendarDays(date, now)) <= MAX_DAYS_WITHOUT_YEAR;
  return date.getFullYear() !== now.getFullYear() && !isNearToday;
}

/** "Jan 3", with the year when that is not obvious. A calendar date such as "2027-01-03" keeps its day. */
export function formatDate(date: Date | string): string {
  const localDate = typeof date === 'string' ? parseISO(date) : date;
  return format(localDate, needsYear(localDate) ? 'MMM d, yyyy' : 'MMM d');
}

/** "Tue, Jan 12". */
export function formatWeekdayDate(date: Date | string): string {
  return `${format(date, 'EEE')}, ${formatDate(date)}`;
}

/** "Yesterday", "Today" or "Tomorrow", and `formatOtherDay` for every other day. */
export function formatRelativeDay(date: Date | string, formatOtherDay = formatDate): string {
  const key = RELATIVE_DAY_KEYS.get(differenceInCalendarDays(date, new Date()));
  return key ? t(key) : formatOtherDay(date);
}

/** "18:30" or "6:30 PM" with a no-break space, as the phone is set. */
export function formatTime(date: Date | string): string {
  return format(date, clockSettings?.uses24HourClock() ? 'HH:mm' : 'h:mm\u00a0a');
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "8:42" or "1:08:42". */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const secondsText = formatTwoDigits(Math.floor(durationSec) % 60);
  return hours > 0 ? `${hours}:${formatTwoDigits(minutes)}:${secondsText}` : `${minutes}:${secondsText}`;
}
