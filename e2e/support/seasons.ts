import { randomUUID } from 'node:crypto';
import { addDays, formatISO } from 'date-fns';

function getCalendarDate(dayOffset) {
  return formatISO(addDays(new Date(), dayOffset), { representation: 'date' });
}

/** `startOffset` and `endOffset` are in days from today. */
export function createSeason(admin, squad, { startOffset = -14, endOffset = 14, ...fields } = {}) {
  return admin.post('/seasons', {
    id: randomUUID(),
    squadId: squad.id,
    name: 'Winter League',
    startsOn: getCalendarDate(startOffset),
    endsOn: getCalendarDate(endOffset),
    ...fields,
  });
}
