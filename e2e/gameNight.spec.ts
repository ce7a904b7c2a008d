import { createUser } from './support/api';
import { addGuests, openDraft } from './support/draft';
import { expect, test } from './support/fixtures';
import { addPlayerStat, endGame } from './support/games';
import { pressButton, restartApp, setOnline } from './support/phone';
import { createSquad } from './support/squads';

const MEMBER_NAMES = {
  'Team A': ['Bo', 'Cy', 'Di'],
  'Team B': ['Flo', 'Gus', 'Hal', 'Ivy'],
  'Next up': ['Kai', 'Lou'],
};
const GUEST_NAMES = { 'Team A': ['Ed'], 'Team B': ['Jo'], 'Next up': ['Max', 'Nia'] };

function waitForStoredRoster(page) {
  return page.waitForFunction(() => Object.values(localStorage).some(value => value.includes('"queryKey":["roster"]')));
}

async function draftFourteenPlayers(page) {
  await openDraft(page);
  await pressButton(page, 'Next up');
  for (const [group, names] of Object.entries(MEMBER_NAMES)) {
    for (const name of names) {
      await pressButton(page, `Add ${name} to ${group}`);
    }
    await addGuests(page, GUEST_NAMES[group], group);
  }
  await pressButton(page, 'Next');
  await pressButton(page, 'Start');
}

async function playGame(page, statLabelsByPlayer) {
  for (const [playerName, statLabel] of Object.entries(statLabelsByPlayer)) {
    await addPlayerStat(page, playerName, statLabel);
  }
  await endGame(page);
}

async function startNextGame(page) {
  await pressButton(page, 'Winner stays');
  await pressButton(page, 'Start next game');
}

async function fetchCareers(users) {
  const careers = {};
  for (const user of users) {
    const { splits } = await user.get(`/users/${user.id}/career`);
    careers[user.displayName] = splits[0];
  }
  return careers;
}

async function fetchGuestRecords(host) {
  const guests = (await host.get('/roster')).items.filter(entry => entry.guestId);
  return guests.map(({ guestName, records: [record] }) => `${guestName} ${record.winCount}–${record.lossCount}`).sort();
}

test('an evening of winner stays, played offline, ends with every career right', async ({ openApp }) => {
  const users = await Promise.all(['Ana', ...Object.values(MEMBER_NAMES).flat()].map(name => createUser(name)));
  const [host, ...members] = users;
  await createSquad(host, members);
  const page = await openApp(host);
  await waitForStoredRoster(page);
  await setOnline(page, false);

  await draftFourteenPlayers(page);
  await playGame(page, { Ana: '3-pointer', Flo: '2-pointer' });

  // Kai, Lou, Max and Nia join Flo on Team B.
  await startNextGame(page);
  await playGame(page, { Bo: '1-pointer', Kai: '2-pointer' });

  // Gus, Hal, Ivy and Jo are still queued after a restart, and join Ana on Team A.
  await page.getByRole('button', { name: 'Winner stays' }).click({ trial: true });
  await restartApp(page);
  await page.getByRole('button', { name: /1 to 2, Loss/ }).click();
  await startNextGame(page);
  await playGame(page, { Gus: '1-pointer', Flo: '3-pointer' });

  await setOnline(page, true);

  await expect
    .poll(() => fetchCareers(users))
    .toMatchObject({
      Ana: { gameCount: 3, winCount: 1, lossCount: 2, pointsPerGame: 1 },
      Bo: { gameCount: 2, winCount: 1, lossCount: 1, pointsPerGame: 0.5 },
      Cy: { gameCount: 2, winCount: 1, lossCount: 1, pointsPerGame: 0 },
      Di: { gameCount: 2, winCount: 1, lossCount: 1, pointsPerGame: 0 },
      Flo: { gameCount: 3, winCount: 2, lossCount: 1, pointsPerGame: 1.7 },
      Gus: { gameCount: 2, winCount: 0, lossCount: 2, pointsPerGame: 0.5 },
      Hal: { gameCount: 2, winCount: 0, lossCount: 2, pointsPerGame: 0 },
      Ivy: { gameCount: 2, winCount: 0, lossCount: 2, pointsPerGame: 0 },
      Kai: { gameCount: 2, winCount: 2, lossCount: 0, pointsPerGame: 1 },
      Lou: { gameCount: 2, winCount: 2, lossCount: 0, pointsPerGame: 0 },
    });
  expect(await fetchGuestRecords(host)).toEqual(['Ed 1–1', 'Jo 0–2', 'Max 2–0', 'Nia 2–0']);
});
