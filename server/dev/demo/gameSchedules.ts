import type { Sport } from '../../src/catalog/sports.ts';
import { DEMO_SQUADS } from './context.ts';
import type { DemoHandle } from './users.ts';

export interface DemoGuest {
  guestId: string;
  guestName: string;
}

export type DemoParticipant = DemoHandle | DemoGuest;

/** The score of Maya's team, then that of the other team. */
export type DemoScore = [number, number];

export interface GameSchedule {
  sport: Sport;
  squadId: string | null;
  host: DemoHandle;
  participants: DemoParticipant[];
  teamSize: number;
  targetScore: number | null;
  /** 0 is Sunday. */
  weekday: number;
  startTime: [hour: number, minute: number];
  intervalWeeks: number;
  gamesPerDay: number;
  /** One game each, newest first. */
  scores: DemoScore[];
}

export const DEMO_GUESTS = {
  bigMike: { guestId: '3f9d2c1a-8e47-4b60-a5d3-000000000001', guestName: 'Big Mike' },
  sammy: { guestId: '3f9d2c1a-8e47-4b60-a5d3-000000000002', guestName: 'Sammy O' },
  nico: { guestId: '3f9d2c1a-8e47-4b60-a5d3-000000000003', guestName: 'Nico' },
  andre: { guestId: '3f9d2c1a-8e47-4b60-a5d3-000000000004', guestName: 'André' },
  rosa: { guestId: '3f9d2c1a-8e47-4b60-a5d3-000000000005', guestName: 'Cousin Rosa' },
} satisfies Record<string, DemoGuest>;

const { bigMike, sammy, nico, andre, rosa } = DEMO_GUESTS;

function parseScores(text: string): DemoScore[] {
  return [...text.matchAll(/(\d+)-(\d+)/g)].map(match => [Number(match[1]), Number(match[2])]);
}

export const GAME_SCHEDULES = {
  basketball: {
    sport: 'basketball',
    squadId: DEMO_SQUADS.basketball.id,
    host: 'maya',
    participants: [...DEMO_SQUADS.basketball.members, bigMike, rosa],
    teamSize: 5,
    targetScore: 21,
    weekday: 2,
    startTime: [18, 35],
    intervalWeeks: 1,
    gamesPerDay: 2,
    scores: parseScores(`
      21-15 18-21 21-19 21-12 16-21 21-18 21-14 19-21 21-16 21-13 21-19 14-21 21-17 21-11 17-21 21-18 21-16 15-21
      21-19 21-14 12-21 21-17 21-15 19-21 21-18 21-10 16-21 21-19 21-13 18-21 21-16 21-17 13-21 21-19 17-21 21-18`),
  },
  soccer: {
    sport: 'soccer',
    squadId: DEMO_SQUADS.soccer.id,
    host: 'omar',
    participants: [...DEMO_SQUADS.soccer.members, nico, andre],
    teamSize: 5,
    targetScore: null,
    weekday: 0,
    startTime: [10, 5],
    intervalWeeks: 1,
    gamesPerDay: 1,
    scores: parseScores('5-3 4-2 2-4 3-3 6-4 3-2 1-3 5-2 4-5 4-1 3-1 2-3 5-4'),
  },
  pickleball: {
    sport: 'pickleball',
    squadId: DEMO_SQUADS.pickleball.id,
    host: 'joreyes',
    participants: DEMO_SQUADS.pickleball.members,
    teamSize: 2,
    targetScore: 11,
    weekday: 4,
    startTime: [7, 5],
    intervalWeeks: 3,
    gamesPerDay: 2,
    scores: parseScores('9-11 11-7 11-9 11-5 6-11 11-8 8-11 11-9 11-4 7-11 11-6 11-8'),
  },
  ultimate: {
    sport: 'ultimate',
    squadId: null,
    host: 'sam',
    participants: ['maya', 'sam', 'devp', 'tess', 'kaib', 'lena', 'marcus', 'ines', bigMike, nico],
    teamSize: 5,
    targetScore: 13,
    weekday: 6,
    startTime: [15, 0],
    intervalWeeks: 4,
    gamesPerDay: 1,
    scores: parseScores('11-13 13-9 13-11 8-13 13-10'),
  },
  volleyball: {
    sport: 'volleyball',
    squadId: null,
    host: 'maya',
    participants: ['maya', 'joreyes', 'priya', 'omar', 'benito', sammy, rosa, andre],
    teamSize: 4,
    targetScore: 25,
    weekday: 5,
    startTime: [17, 30],
    intervalWeeks: 6,
    gamesPerDay: 1,
    scores: parseScores('25-21 22-25 19-25'),
  },
} satisfies Record<string, GameSchedule>;
