import { randomUUID } from 'node:crypto';
import type { Page } from '../../src/lib/pagination.ts';
import type { GameListItem } from '../../src/routes/games/schemas.ts';
import type { NewRun, Run } from '../../src/routes/runs/schemas.ts';
import { DEMO_SQUADS, type DemoContext } from './context.ts';
import { listDemoRuns, type DemoRun } from './runSchedules.ts';
import type { DemoUser } from './users.ts';

const LOCATION_BY_SPORT: Record<DemoRun['sport'], Pick<NewRun, 'locationText' | 'lat' | 'lng'>> = {
  basketball: { locationText: 'Riverside Park, Court 2', lat: 40.801, lng: -73.972 },
  soccer: { locationText: 'Pier 40, north field', lat: 40.7295, lng: -74.0125 },
  pickleball: { locationText: 'Carl Schurz courts' },
};

async function linkSameDayGames(host: DemoUser, run: Run): Promise<void> {
  const { items } = await host.sendRequest<Page<GameListItem>>('GET', `/games?squadId=${run.squadId}&status=final`);
  const runDate = new Date(run.startsAt).toDateString();
  for (const game of items.filter(({ startedAt }) => new Date(startedAt).toDateString() === runDate)) {
    await host.sendRequest('POST', `/runs/${run.id}/resolve`, { status: 'played', gameId: game.id });
  }
}

export async function createDemoRuns({ users, now, clock }: DemoContext): Promise<void> {
  for (const { host, createdAt, isPlayed, rsvps, ...fields } of listDemoRuns(now)) {
    clock.setTime(createdAt);
    const run = await users[host].sendRequest<Run>('POST', '/runs', {
      id: randomUUID(),
      squadId: DEMO_SQUADS[fields.sport].id,
      ...LOCATION_BY_SPORT[fields.sport],
      ...fields,
    });
    for (const [answer, handles] of Object.entries(rsvps)) {
      for (const handle of handles) {
        await users[handle].sendRequest('PUT', `/runs/${run.id}/rsvp`, { answer });
      }
    }
    if (isPlayed) {
      clock.setTime(now);
      await linkSameDayGames(users[host], run);
    }
  }
}
