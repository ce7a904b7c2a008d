import { createSyncedRecord } from '../../src/data/games/gameRecord';
import { getGameLink } from './games';
import { getButton } from './phone';

/** Opens a live game that was created through the API on a phone that holds its record, as if it had started there. */
export async function openScoreboard(openApp, host, game) {
  const record = createSyncedRecord(await host.get(`/games/${game.id}`));
  const page = await openApp(host);
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`app:user:${host.id}:game:${game.id}`, JSON.stringify({ version: 1, record })],
  );
  await page.goto(`/app.html?link=${encodeURIComponent(getGameLink(game))}`);
  await getButton(page, 'Undo').waitFor();
  return page;
}
