import type { App } from '../../src/app.ts';
import type { Sport } from '../../src/catalog/sports.ts';
import type { ManualClock } from '../fakes/manualClock.ts';
import type { DemoHandle, DemoUser } from './users.ts';

export interface DemoContext {
  app: App;
  users: Record<DemoHandle, DemoUser>;
  /** The real time at which loading began. */
  now: Date;
  /** The server's clock. Each step starts at `now`, and sets earlier times to create history. */
  clock: ManualClock;
}

export interface DemoSquad {
  id: string;
  name: string;
  sport: Sport;
  /** The first member creates the squad and is its admin. */
  members: [DemoHandle, ...DemoHandle[]];
}

export const DEMO_SQUADS = {
  basketball: {
    id: '7b0c6f0e-51d4-4a55-9c1e-000000000001',
    name: 'Tuesday Hoops',
    sport: 'basketball',
    members: ['maya', 'sam', 'devp', 'joreyes', 'tess', 'omar', 'kaib', 'benito', 'lena', 'marcus'],
  },
  soccer: {
    id: '7b0c6f0e-51d4-4a55-9c1e-000000000002',
    name: 'Sunday Fives',
    sport: 'soccer',
    members: ['omar', 'maya', 'sam', 'ines', 'priya', 'devp', 'lena', 'benito'],
  },
  pickleball: {
    id: '7b0c6f0e-51d4-4a55-9c1e-000000000003',
    name: 'Early Dinks',
    sport: 'pickleball',
    members: ['joreyes', 'maya', 'tess', 'priya', 'kaib'],
  },
} satisfies Record<string, DemoSquad>;
