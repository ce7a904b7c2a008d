import { formatDate, formatDuration, formatTime, initializeTimeFormat } from './dates';

test.each([
  ['2026-12-29', 'Dec 29'],
  ['2026-09-08', 'Sep 8, 2026'],
  ['2027-09-08', 'Sep 8'],
  ['2028-01-08', 'Jan 8, 2028'],
])('formats %s as %s on 2027-01-08', (date, expectedText) => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00') });

  expect(formatDate(date)).toBe(expectedText);
});

test.each([
  ['00:05', '12:05\u00a0AM'],
  ['12:00', '12:00\u00a0PM'],
  ['18:30', '6:30\u00a0PM'],
])('formats %s as %s on a 12-hour phone', (time, expectedText) => {
  initializeTimeFormat({ uses24HourClock: () => false });

  expect(formatTime(`2027-01-12T${time}`)).toBe(expectedText);
});

test.each(['00:05', '07:00', '18:30'])('formats %s unchanged on a 24-hour phone', time => {
  initializeTimeFormat({ uses24HourClock: () => true });

  expect(formatTime(`2027-01-12T${time}`)).toBe(time);
});

test.each([
  [0, '0:00'],
  [3599.9, '59:59'],
  [3600, '1:00:00'],
  [148_764, '41:19:24'],
])('formats %d seconds as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
