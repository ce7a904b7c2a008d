import { isSameDay } from 'date-fns/isSameDay';
import { subHours } from 'date-fns/subHours';

const PLAY_DAY_START_HOUR = 4;

/** A play day starts at 04:00 on the phone, so that an evening that continues past midnight is one day. */
export function isSamePlayDay(first: Date | string, second: Date | string): boolean {
  return isSameDay(subHours(first, PLAY_DAY_START_HOUR), subHours(second, PLAY_DAY_START_HOUR));
}
