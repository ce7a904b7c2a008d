import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { App } from '../../src/app.ts';
import type { Sport } from '../../src/catalog/sports.ts';
import { addMilliseconds, MINUTE_MS } from '../../src/lib/clock.ts';
import type { Page } from '../../src/lib/pagination.ts';
import type { GameListItem } from '../../src/routes/games/schemas.ts';
import type { HighlightUpload } from '../../src/routes/highlights/schemas.ts';
import type { DemoContext } from './context.ts';
import type { DemoHandle } from './users.ts';

interface DemoHighlight {
  /** The base name of a clip and its thumbnail in clips/. `npm run demo-clips:generate` renders them. */
  name: string;
  sport: Sport;
  /** The index among the uploader's final games of `sport`, newest first. */
  gameIndex: number;
  uploader: DemoHandle;
  tags: DemoHandle[];
  pinnedBy: DemoHandle[];
}

const DEMO_HIGHLIGHTS: DemoHighlight[] = [
  { name: 'three-pointer', sport: 'basketball', gameIndex: 0, uploader: 'sam', tags: ['maya'], pinnedBy: ['maya'] },
  { name: 'free-kick', sport: 'soccer', gameIndex: 0, uploader: 'omar', tags: ['maya', 'ines'], pinnedBy: ['maya'] },
  {
    name: 'long-rally',
    sport: 'pickleball',
    gameIndex: 1,
    uploader: 'joreyes',
    tags: ['maya', 'joreyes'],
    pinnedBy: ['maya'],
  },
  {
    name: 'corner-shot',
    sport: 'basketball',
    gameIndex: 3,
    uploader: 'maya',
    tags: ['maya', 'kaib'],
    pinnedBy: ['maya'],
  },
  { name: 'volley', sport: 'soccer', gameIndex: 1, uploader: 'maya', tags: ['sam', 'omar'], pinnedBy: ['maya', 'sam'] },
  { name: 'give-and-go', sport: 'basketball', gameIndex: 0, uploader: 'maya', tags: ['maya', 'devp'], pinnedBy: [] },
  { name: 'free-throw', sport: 'basketball', gameIndex: 0, uploader: 'maya', tags: ['sam'], pinnedBy: [] },
  { name: 'net-winner', sport: 'pickleball', gameIndex: 2, uploader: 'maya', tags: ['maya'], pinnedBy: [] },
];

async function uploadClip(app: App, uploadUrl: string, name: string): Promise<void> {
  const form = new FormData();
  for (const [partName, fileName] of Object.entries({ clip: `${name}.mp4`, thumbnail: `${name}.jpg` })) {
    form.append(partName, new Blob([await readFile(new URL(`clips/${fileName}`, import.meta.url))]), fileName);
  }
  const response = await app.inject({ method: 'POST', url: uploadUrl, body: form });
  if (response.statusCode !== 204) {
    throw new Error(`upload of clip ${name} returned ${response.statusCode}: ${response.body}`);
  }
}

async function createDemoHighlight(
  { app, users, clock, now }: DemoContext,
  demo: DemoHighlight,
  gameMinute: number,
): Promise<void> {
  const uploader = users[demo.uploader];
  const gamesUrl = `/games?userId=${uploader.id}&sport=${demo.sport}&status=final`;
  const game = (await uploader.sendRequest<Page<GameListItem>>('GET', gamesUrl)).items[demo.gameIndex];
  if (!game) {
    throw new Error(`GET ${gamesUrl} has no item at index ${demo.gameIndex}`);
  }

  const recordedAt = addMilliseconds(new Date(game.startedAt), gameMinute * MINUTE_MS);
  clock.setTime(recordedAt);
  const { highlight, uploadUrl } = await uploader.sendRequest<HighlightUpload>('POST', '/highlights', {
    id: randomUUID(),
    gameId: game.id,
    durationSec: 5,
    taggedUserIds: demo.tags.map(handle => users[handle].id),
    recordedAt,
  });
  if (uploadUrl) {
    await uploadClip(app, uploadUrl, demo.name);
  }
  clock.setTime(now);
  for (const handle of demo.pinnedBy) {
    await users[handle].sendRequest('PUT', `/highlights/${highlight.id}/pin`);
  }
}

export async function createDemoHighlights(context: DemoContext): Promise<void> {
  for (const [index, demo] of DEMO_HIGHLIGHTS.entries()) {
    await createDemoHighlight(context, demo, index + 1);
  }
}
