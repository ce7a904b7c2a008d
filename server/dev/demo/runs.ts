import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/lib/clock.ts';
import type { Page } from '../../src/lib/pagination.ts';
import type { GameListItem } from '../../src/routes/games/schemas.ts';
import type { NewRun } from '../../src/routes/runs/schemas.ts';
import { DEMO_SQUADS, type DemoContext } from './context.ts';
import type { DemoHandle } from './users.ts';

type DemoSport = keyof typeof DEMO_SQUADS;

interface DemoRun extends Pick<NewRun, 'note' | 'capacity' | 'guestCount' | 'repeatsWeekly'> {
  sport: DemoSport;
  host: DemoHandle;
  startsAt: Date;
  createdAt: Date;
  /** Each list is in the order of answering. The host is already going. */
  rsvps: { going: DemoHandle[]; maybe?: DemoHandle[]; out?: DemoHandle[] };
}

const LOCATION_BY_SPORT: Record<DemoSport, Pick<NewRun, 'locationText' | 'lat' | 'lng'>> = {
  basketball: { locationText: 'Riverside Park, Court 2', lat: 40.801, lng: -73.972 },
  soccer: { locationText: 'Pier 40, north field', lat: 40.7295, lng: -74.0125 },
  pickleball: { locationText: 'Carl Schurz courts' },
};

const [SUNDAY, TUESDAY, THURSDAY, SATURDAY] = [0, 2, 4, 6];

/** The demo squads have this machine's time zone, so its local time is theirs. */
function getLocalTime(date: Date, dayOffset: number, hour: number, minute = 0): Date {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset, hour, minute);
}

/** The offset of the first `weekday` after tomorrow, so that tomorrow's run is always the next one. */
function getWeekdayOffset(now: Date, weekday: number): number {
  const minOffset = 2;
  return minOffset + ((weekday - now.getDay() - minOffset + 14) % 7);
}

function listScheduledRuns(now: Date): DemoRun[] {
  return [
    {
      sport: 'basketball',
      host: 'maya',
      startsAt: getLocalTime(now, -2, 12, 30),
      createdAt: addMilliseconds(now, -6 * DAY_MS),
      note: 'Lunchtime half court, unless it rains.',
      rsvps: { going: ['sam', 'kaib', 'marcus'], maybe: ['tess'] },
    },
    {
      sport: 'basketball',
      host: 'maya',
      startsAt: getLocalTime(now, getWeekdayOffset(now, SATURDAY), 9),
      createdAt: addMilliseconds(now, -4 * DAY_MS),
      note: 'Games to 21, winner stays.',
      guestCount: 1,
      repeatsWeekly: true,
      rsvps: { going: ['tess', 'omar', 'lena'], maybe: ['sam'] },
    },
    {
      sport: 'basketball',
      host: 'devp',
      startsAt: getLocalTime(now, 1, 18, 30),
      createdAt: addMilliseconds(now, -3 * DAY_MS),
      note: 'Bring a dark shirt.',
      capacity: 10,
      guestCount: 2,
      rsvps: { going: ['maya', 'sam', 'joreyes', 'tess', 'omar'], maybe: ['kaib', 'lena'], out: ['benito'] },
    },
    {
      sport: 'pickleball',
      host: 'joreyes',
      startsAt: getLocalTime(now, getWeekdayOffset(now, THURSDAY), 7),
      createdAt: addMilliseconds(now, -2 * DAY_MS),
      note: 'One court, doubles.',
      capacity: 4,
      rsvps: { going: ['tess', 'priya', 'kaib', 'maya'] },
    },
    {
      sport: 'basketball',
      host: 'devp',
      startsAt: getLocalTime(now, getWeekdayOffset(now, TUESDAY) + 14, 18, 30),
      createdAt: addMilliseconds(now, -DAY_MS),
      capacity: 10,
      rsvps: { going: ['sam', 'joreyes'], maybe: ['maya'] },
    },
    {
      sport: 'soccer',
      host: 'omar',
      startsAt: getLocalTime(now, getWeekdayOffset(now, SUNDAY), 10),
      createdAt: addMilliseconds(now, -3 * HOUR_MS),
      note: 'Turf shoes, no metal studs.',
      rsvps: { going: ['ines', 'sam', 'priya', 'devp', 'benito'] },
    },
  ];
}

/** Returns the id of the run. */
async function createDemoRun({ users, clock }: DemoContext, run: DemoRun): Promise<string> {
  const { host, createdAt, rsvps, ...fields } = run;
  const id = randomUUID();
  const squadId = DEMO_SQUADS[run.sport].id;

  clock.setTime(createdAt);
  await users[host].sendRequest('POST', '/runs', { id, squadId, ...LOCATION_BY_SPORT[run.sport], ...fields });
  for (const [answer, handles] of Object.entries(rsvps)) {
    for (const handle of handles) {
      await users[handle].sendRequest('PUT', `/runs/${id}/rsvp`, { answer });
    }
  }
  return id;
}

/** Links the basketball squad's games of the last Tuesday before today. */
async function createPlayedRun(context: DemoContext): Promise<void> {
  const { users, clock, now } = context;
  const daysSinceTuesday = ((now.getDay() - TUESDAY + 6) % 7) + 1;
  const startsAt = getLocalTime(now, -daysSinceTuesday, 18, 30);
  const runId = await createDemoRun(context, {
    sport: 'basketball',
    host: 'maya',
    startsAt,
    createdAt: addMilliseconds(startsAt, -7 * DAY_MS),
    guestCount: 2,
    rsvps: { going: DEMO_SQUADS.basketball.members },
  });

  clock.setTime(now);
  const gamesUrl = `/games?squadId=${DEMO_SQUADS.basketball.id}&status=final`;
  const { items } = await users.maya.sendRequest<Page<GameListItem>>('GET', gamesUrl);
  const runGames = items.filter(game => new Date(game.startedAt).toDateString() === startsAt.toDateString());
  for (const game of runGames) {
    await users.maya.sendRequest('POST', `/runs/${runId}/resolve`, { status: 'played', gameId: game.id });
  }
}

export async function createDemoRuns(context: DemoContext): Promise<void> {
  await createPlayedRun(context);
  for (const run of listScheduledRuns(context.now)) {
    await createDemoRun(context, run);
  }
}
