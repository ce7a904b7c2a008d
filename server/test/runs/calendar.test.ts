import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRunFixture } from '../support/runs.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function getCalendarText(user, run) {
  const response = await user.get(`/runs/${run.id}/calendar.ics`);
  return response.body.toString();
}

test('writes one event for a location with a comma and a line break', async () => {
  const { run, ana } = await createRunFixture(server, {
    locationText: 'Riverside Park, Court 2\nEND:VEVENT',
    lat: 40.801,
    lng: -73.972,
    note: 'Dark shirt; water',
  });

  const text = await getCalendarText(ana, run);

  assert.deepEqual(text.split('\r\n'), [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Runback//Runback//EN',
    'BEGIN:VEVENT',
    `UID:${run.id}`,
    'SEQUENCE:0',
    'DTSTAMP:20270108T180000Z',
    'DTSTART:20270112T233000Z',
    'DTEND:20270113T013000Z',
    'SUMMARY:Basketball with Tuesday Hoops',
    'LOCATION:Riverside Park\\, Court 2\\nEND:VEVENT',
    'GEO:40.801;-73.972',
    'DESCRIPTION:Dark shirt\\; water',
    'STATUS:CONFIRMED',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

test('serves the file as text/calendar', async () => {
  const { run, ana } = await createRunFixture(server);

  const response = await ana.get(`/runs/${run.id}/calendar.ics`);

  assert.equal(response.headers['content-type'], 'text/calendar; charset=utf-8');
});

test('raises the sequence number after an edit', async () => {
  const { run, host } = await createRunFixture(server);

  await host.patch(`/runs/${run.id}`, { locationText: 'Pier 40' });

  assert.match(await getCalendarText(host, run), /^SEQUENCE:1$/m);
});

test('marks the event of a cancelled run', async () => {
  const { run, host } = await createRunFixture(server);

  await host.post(`/runs/${run.id}/cancel`, {});

  assert.match(await getCalendarText(host, run), /^STATUS:CANCELLED$/m);
});
