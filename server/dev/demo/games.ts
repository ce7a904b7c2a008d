import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '../../src/lib/clock.ts';
import type { DemoContext } from './context.ts';
import { GAME_SCHEDULES, type DemoScore, type GameSchedule } from './gameSchedules.ts';
import { simulateGame } from './gameSimulation.ts';
import { getLastWeekdayOffset, getLocalTime } from './localTime.ts';

interface DemoGame {
  schedule: GameSchedule;
  score: DemoScore;
  seed: number;
  startedAt: Date;
  isLive?: boolean;
}

const GAME_INTERVAL_MINUTES = 25;

/** The newest day of a schedule is its last weekday before today. */
function listPastGames(schedule: GameSchedule, now: Date): DemoGame[] {
  const { weekday, startTime, intervalWeeks, gamesPerDay, scores } = schedule;
  const [hour, minute] = startTime;
  const lastDayOffset = getLastWeekdayOffset(now, weekday);
  return scores.map((score, index) => {
    const dayOffset = lastDayOffset - 7 * intervalWeeks * Math.floor(index / gamesPerDay);
    const delayMinutes = (gamesPerDay - 1 - (index % gamesPerDay)) * GAME_INTERVAL_MINUTES;
    const startedAt = getLocalTime(now, dayOffset, hour, minute + delayMinutes);
    return { schedule, score, seed: index, startedAt };
  });
}

function listCurrentGames(now: Date): DemoGame[] {
  const { basketball, soccer } = GAME_SCHEDULES;
  return [
    { schedule: basketball, score: [21, 17], seed: 573, startedAt: addMilliseconds(now, -130 * MINUTE_MS) },
    { schedule: soccer, score: [3, 2], seed: 100, startedAt: addMilliseconds(now, -30 * MINUTE_MS), isLive: true },
  ];
}

async function createDemoGame({ users, clock, now }: DemoContext, game: DemoGame): Promise<void> {
  const { schedule, startedAt, isLive } = game;
  const { sport, squadId, targetScore } = schedule;
  const { players, events, elapsedSec } = simulateGame(schedule, game.score, game.seed);
  const host = users[schedule.host];
  const id = randomUUID();
  const syncedAt = isLive ? now : addMilliseconds(startedAt, elapsedSec * 1000);

  clock.setTime(syncedAt);
  await host.sendRequest('POST', '/games', {
    id,
    sport,
    squadId,
    startedAt,
    targetScore,
    winByTwo: targetScore !== null,
    timer: { accumulatedSec: elapsedSec, runningSince: syncedAt },
    players: players.map(({ participant, ...player }) =>
      typeof participant === 'string' ? { ...player, userId: users[participant].id } : { ...player, ...participant },
    ),
  });
  await host.sendRequest('POST', `/games/${id}/events`, { events });
  if (!isLive) {
    await host.sendRequest('POST', `/games/${id}/final`, { endedAt: syncedAt, elapsedSec });
  }
}

export async function createDemoGames(context: DemoContext): Promise<void> {
  const pastGames = Object.values(GAME_SCHEDULES).flatMap(schedule => listPastGames(schedule, context.now));
  pastGames.sort((first, second) => first.startedAt.getTime() - second.startedAt.getTime());
  for (const game of [...pastGames, ...listCurrentGames(context.now)]) {
    await createDemoGame(context, game);
  }
}
