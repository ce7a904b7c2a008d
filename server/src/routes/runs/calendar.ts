import createCalendar, { ICalEventStatus } from 'ical-generator';
import { SPORT_CONFIGS } from '../../catalog/sports.ts';
import { addMilliseconds, HOUR_MS } from '../../lib/clock.ts';
import type { MemberRun } from './queries.ts';

/** A run has no end time, and a calendar event needs one. */
const EVENT_DURATION_MS = 2 * HOUR_MS;

export function formatRunCalendar(run: MemberRun, now: Date): string {
  const start = new Date(run.startsAt);
  const geo = run.lat !== null && run.lng !== null ? { lat: run.lat, lon: run.lng } : undefined;
  const isCancelled = run.status === 'cancelled' || run.status === 'didnt_happen';

  const calendar = createCalendar({ prodId: { company: 'Runback', product: 'Runback', language: 'EN' } });
  calendar.createEvent({
    id: run.id,
    sequence: run.revision,
    stamp: now,
    start,
    end: addMilliseconds(start, EVENT_DURATION_MS),
    summary: `${SPORT_CONFIGS[run.sport].label} with ${run.squadName}`,
    location: { title: run.locationText, geo },
    description: run.note,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  // RFC 5545 ends every line with CRLF, and ical-generator omits the last one.
  return `${calendar.toString()}\r\n`;
}
