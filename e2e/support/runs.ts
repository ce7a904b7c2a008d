import { randomUUID } from 'node:crypto';
import { pressButton } from './phone';

const HOUR_MS = 3_600_000;

/** Schedules a run through the API. A negative `startOffsetHours` gives a run that has already started. */
export function createRun(host, squad, { startOffsetHours = 26, ...fields } = {}) {
  return host.post('/runs', {
    id: randomUUID(),
    squadId: squad.id,
    sport: 'basketball',
    startsAt: new Date(Date.now() + startOffsetHours * HOUR_MS).toISOString(),
    locationText: 'Riverside Park, Court 2',
    ...fields,
  });
}

export function sendRsvp(user, run, answer = 'going') {
  return user.put(`/runs/${run.id}/rsvp`, { answer });
}

export function getRunLink(run) {
  return `runback://runs/${run.id}`;
}

/** Selects a filter of the Schedule, an RSVP answer or another chip. */
export function selectOption(page, name) {
  return page.getByRole('radio', { name }).click();
}

export function getRunCards(page) {
  return page.getByRole('button', { name: /^\w+ · .+ going, / });
}

export async function selectRunAction(page, label) {
  await pressButton(page, 'More options');
  await pressButton(page.getByRole('dialog'), label);
}
