import type { NewRun } from '../../src/routes/runs/schemas.ts';
import { DEMO_SQUADS } from './context.ts';
import { GAME_SCHEDULES } from './gameSchedules.ts';
import { getLastWeekdayOffset, getLocalTime, getNextWeekdayOffset } from './localTime.ts';
import type { DemoHandle } from './users.ts';

export interface DemoRun extends Pick<NewRun, 'note' | 'capacity' | 'guestCount' | 'repeatsWeekly'> {
  sport: keyof typeof DEMO_SQUADS;
  host: DemoHandle;
  startsAt: Date;
  createdAt: Date;
  /** Links the squad's games of that day to the run. A past run without it is overdue. */
  isPlayed?: boolean;
  /** Each list is in the order of answering. The host is already going. */
  rsvps: { going: DemoHandle[]; maybe?: DemoHandle[]; out?: DemoHandle[] };
}

/** Each run falls on the weekday of its squad's games. The order is that of `createdAt`. */
export function listDemoRuns(now: Date): DemoRun[] {
  const { basketball, soccer, pickleball } = GAME_SCHEDULES;
  const lastBasketballOffset = getLastWeekdayOffset(now, basketball.weekday);
  const nextBasketballStart = getLocalTime(now, getNextWeekdayOffset(now, basketball.weekday), 18, 30);
  return [
    {
      sport: 'basketball',
      host: 'maya',
      startsAt: getLocalTime(now, lastBasketballOffset - 7, 18, 30),
      createdAt: getLocalTime(now, lastBasketballOffset - 12, 9, 15),
      note: 'Half court, unless it rains.',
      rsvps: { going: ['sam', 'kaib', 'marcus'], maybe: ['tess'] },
    },
    {
      sport: 'basketball',
      host: 'maya',
      startsAt: getLocalTime(now, lastBasketballOffset, 18, 30),
      createdAt: getLocalTime(now, lastBasketballOffset - 5, 8, 50),
      guestCount: 2,
      isPlayed: true,
      rsvps: { going: DEMO_SQUADS.basketball.members },
    },
    {
      sport: 'basketball',
      host: 'devp',
      startsAt: nextBasketballStart,
      createdAt: getLocalTime(now, -3, 12, 20),
      note: 'Bring a dark shirt.',
      capacity: 10,
      guestCount: 2,
      rsvps: { going: ['maya', 'sam', 'joreyes', 'tess', 'omar'], maybe: ['kaib', 'lena'], out: ['benito'] },
    },
    {
      sport: 'pickleball',
      host: 'joreyes',
      // It follows the basketball run, which is then the next run on Maya's Home.
      startsAt: getLocalTime(nextBasketballStart, getNextWeekdayOffset(nextBasketballStart, pickleball.weekday), 7),
      createdAt: getLocalTime(now, -2, 8, 5),
      note: 'One court, doubles.',
      capacity: 4,
      rsvps: { going: ['tess', 'priya', 'kaib', 'maya'] },
    },
    {
      sport: 'basketball',
      host: 'devp',
      startsAt: getLocalTime(nextBasketballStart, 7, 18, 30),
      createdAt: getLocalTime(now, -1, 13, 40),
      note: 'Games to 21, winner stays.',
      capacity: 10,
      rsvps: { going: ['sam', 'joreyes'], maybe: ['maya'] },
    },
    {
      sport: 'soccer',
      host: 'omar',
      startsAt: getLocalTime(now, getNextWeekdayOffset(now, soccer.weekday), 10),
      createdAt: getLocalTime(now, -1, 19, 10),
      note: 'Turf shoes, no metal studs.',
      repeatsWeekly: true,
      rsvps: { going: ['ines', 'sam', 'priya', 'devp', 'benito'] },
    },
  ];
}
