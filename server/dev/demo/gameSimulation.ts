import { hash, randomUUID } from 'node:crypto';
import { SPORT_CONFIGS, type Sport, type StatType } from '../../src/catalog/sports.ts';
import type { Team } from '../../src/lib/schemas.ts';
import type { NewEvent } from '../../src/routes/games/requestSchemas.ts';
import type { DemoParticipant, DemoScore, GameSchedule } from './gameSchedules.ts';

/** Returns a number from 0 up to 1. */
type RandomSource = () => number;

type Play = Pick<NewEvent, 'playerRef' | 'statKey'>;

interface SimulatedPlayer {
  id: string;
  team: Team;
  participant: DemoParticipant;
}

interface SimulatedGame {
  players: SimulatedPlayer[];
  events: NewEvent[];
  elapsedSec: number;
}

/** Relative frequencies. An entry that is not listed has weight 1. */
const SCORING_WEIGHTS = new Map<DemoParticipant, number>([
  ['sam', 8],
  ['maya', 6],
  ['devp', 3],
  ['tess', 2],
  ['joreyes', 1.5],
]);
const STAT_WEIGHTS: Record<string, number> = {
  two_pointer: 5,
  three_pointer: 2,
  goal: 30,
  kill: 5,
  point: 6,
  rebound: 9,
  assist: 5,
  shot: 8,
  tackle: 6,
  save: 4,
  dig: 6,
};
const NON_SCORING_PLAYS_PER_POINT = 1.2;

function createRandomSource(seed: string): RandomSource {
  let callCount = 0;
  return () => hash('sha256', `${seed}:${callCount++}`, 'buffer').readUInt32BE() / 2 ** 32;
}

/** The probability that an item comes first is proportional to its weight. */
function shuffleItems<Item>(
  items: Item[],
  getRandom: RandomSource,
  getWeight: (item: Item) => number = () => 1,
): Item[] {
  return items
    .map(item => ({ item, sortKey: getRandom() ** (1 / getWeight(item)) }))
    .sort((first, second) => second.sortKey - first.sortKey)
    .map(({ item }) => item);
}

function pickItem<Item>(items: Item[], getRandom: RandomSource, getWeight?: (item: Item) => number): Item {
  const [item] = shuffleItems(items, getRandom, getWeight);
  if (item === undefined) {
    throw new Error('items is empty');
  }
  return item;
}

function pickStatType(sport: Sport, getRandom: RandomSource, hasAllowedPoints: (points: number) => boolean): StatType {
  const statTypes = SPORT_CONFIGS[sport].statTypes.filter(
    type => !type.creditsOpponent && hasAllowedPoints(type.points),
  );
  return pickItem(statTypes, getRandom, ({ key }) => STAT_WEIGHTS[key] ?? 1);
}

/** Maya plays every game, on team A. */
function draftPlayers({ participants, teamSize }: GameSchedule, getRandom: RandomSource): SimulatedPlayer[] {
  const otherParticipants = shuffleItems(
    participants.filter(participant => participant !== 'maya'),
    getRandom,
  );
  return ['maya' as const, ...otherParticipants]
    .slice(0, 2 * teamSize)
    .map((participant, index) => ({ id: randomUUID(), team: index < teamSize ? 'A' : 'B', participant }));
}

/** The scoring plays come first. */
function simulateTeamPlays(sport: Sport, players: SimulatedPlayer[], score: number, getRandom: RandomSource): Play[] {
  const plays: Play[] = [];
  let remainingPoints = score;
  while (remainingPoints > 0) {
    const statType = pickStatType(sport, getRandom, points => points > 0 && points <= remainingPoints);
    const scorer = pickItem(players, getRandom, player => SCORING_WEIGHTS.get(player.participant) ?? 1);
    plays.push({ playerRef: scorer.id, statKey: statType.key });
    remainingPoints -= statType.points;
  }
  const nonScoringPlays = Array.from({ length: Math.round(score * NON_SCORING_PLAYS_PER_POINT) }, () => ({
    playerRef: pickItem(players, getRandom).id,
    statKey: pickStatType(sport, getRandom, points => points === 0).key,
  }));
  return [...plays, ...nonScoringPlays];
}

/** The same `seed` gives the same teams and plays. The leading team scores last. */
export function simulateGame(schedule: GameSchedule, [scoreA, scoreB]: DemoScore, seed: number): SimulatedGame {
  const { sport, teamSize } = schedule;
  const getRandom = createRandomSource(`${sport}:${seed}`);
  const players = draftPlayers(schedule, getRandom);
  const playsA = simulateTeamPlays(sport, players.slice(0, teamSize), scoreA, getRandom);
  const playsB = simulateTeamPlays(sport, players.slice(teamSize), scoreB, getRandom);
  const leaderFirstPlays = scoreA >= scoreB ? [...playsA, ...playsB] : [...playsB, ...playsA];
  const plays = [...shuffleItems(leaderFirstPlays.slice(1), getRandom), ...leaderFirstPlays.slice(0, 1)];

  const elapsedSec = Math.round(SPORT_CONFIGS[sport].timerMinutes * 60 * (0.7 + 0.3 * getRandom()));
  const events = plays.map((play, index) => ({
    ...play,
    id: randomUUID(),
    sequenceNumber: index + 1,
    atSec: Math.floor((elapsedSec * (index + getRandom())) / plays.length),
  }));
  return { players, events, elapsedSec };
}
