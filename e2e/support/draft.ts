import { expect } from '@playwright/test';
import { pressButton } from './phone';

/** Goes from Home to the draft. `sport` is the label of its card. */
export async function openDraft(page, sport = 'Basketball') {
  await pressButton(page, 'Start Game');
  await page.getByRole('button', { name: new RegExp(`^${sport}(, (\\d+ games?|Not played yet))?$`) }).click();
}

/** `destination` is "Team A", "Team B", "Next up" or "Even teams". */
export async function addGuests(page, names, destination = 'Even teams') {
  await pressButton(page, 'Add guest');
  await page.getByLabel('Guest names').fill(names.join('\n'));
  await page.getByRole('radio', { name: destination }).click();
  await page.getByRole('button', { name: /^Add \d+ players?$/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Goes from Home to the scoreboard. The host is on Team A, and `teamA` and `teamB` hold the names of guests. */
export async function startGame(page, { sport = 'Basketball', teamA = [], teamB = ['Ben'], targetScore = null } = {}) {
  await openDraft(page, sport);
  if (teamA.length > 0) {
    await addGuests(page, teamA, 'Team A');
  }
  await addGuests(page, teamB, 'Team B');
  await pressButton(page, 'Next');
  if (targetScore !== null) {
    await page.getByLabel('Target score').fill(String(targetScore));
  }
  await pressButton(page, 'Start');
}

/** `group` is "Team A", "Team B" or "Next up". */
export async function draftPlayer(page, name, group) {
  await page.getByLabel('Search your roster or any @handle').fill(name);
  await pressButton(page, `Add ${name} to ${group}`);
  await pressButton(page, 'Done');
}

export function getDraftedPlayers(page, group) {
  return page.getByRole('button', { name: new RegExp(`, ${group}$`) });
}
