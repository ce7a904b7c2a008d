import { randomUUID } from 'node:crypto';
import type { Season } from '../../src/routes/seasons/schemas.ts';
import { DEMO_SQUADS, type DemoContext, type DemoSquad } from './context.ts';
import { getLocalTime } from './localTime.ts';

/** Offsets are in days from `now`. */
interface DemoSeason {
  squad: DemoSquad;
  startOffset: number;
  endOffset: number;
}

const DEMO_SEASONS: DemoSeason[] = [
  { squad: DEMO_SQUADS.basketball, startOffset: -131, endOffset: -45 },
  { squad: DEMO_SQUADS.basketball, startOffset: -38, endOffset: 48 },
  { squad: DEMO_SQUADS.soccer, startOffset: -63, endOffset: 21 },
];

/** The ISO 8601 date in the system time zone, which is that of the demo squads. */
function formatDate(time: Date): string {
  return time.toLocaleDateString('sv-SE');
}

/** For example "Winter 2027", for December 2026 to February 2027. */
function formatSeasonName(time: Date): string {
  const nextMonth = new Date(time.getFullYear(), time.getMonth() + 1);
  const name = ['Winter', 'Spring', 'Summer', 'Fall'][Math.floor(nextMonth.getMonth() / 3)];
  return `${name} ${nextMonth.getFullYear()}`;
}

export async function createDemoSeasons({ users, now, clock }: DemoContext): Promise<void> {
  const getTime = (dayOffset: number): Date => getLocalTime(now, dayOffset, 20);

  for (const { squad, startOffset, endOffset } of DEMO_SEASONS) {
    const admin = users[squad.members[0]];
    clock.setTime(getTime(startOffset));
    const season = await admin.sendRequest<Season>('POST', '/seasons', {
      id: randomUUID(),
      squadId: squad.id,
      name: formatSeasonName(getTime((startOffset + endOffset) / 2)),
      startsOn: formatDate(getTime(startOffset)),
      endsOn: formatDate(getTime(endOffset)),
    });
    if (endOffset < 0) {
      clock.setTime(getTime(endOffset + 1));
      const championUserId = season.standings[0]?.user?.id ?? null;
      await admin.sendRequest('POST', `/seasons/${season.id}/end`, { championUserId });
    }
  }
}
