/** The demo squads have the system time zone, so the local time of a Date is theirs. */
export function getLocalTime(date: Date, dayOffset: number, hour: number, minute = 0): Date {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset, hour, minute);
}

/** The day offset of the last `weekday` before the day of `date`, from -7 to -1. `weekday` 0 is Sunday. */
export function getLastWeekdayOffset(date: Date, weekday: number): number {
  return ((weekday - date.getDay() + 7) % 7) - 7;
}

/** The day offset of the first `weekday` after the day of `date`, from 1 to 7. */
export function getNextWeekdayOffset(date: Date, weekday: number): number {
  return ((weekday - date.getDay() + 6) % 7) + 1;
}
