import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { pressButton } from './phone';

function toDraftedPlayer(member, team) {
  return { id: randomUUID(), team, ...(typeof member === 'string' ? { guestName: member } : { userId: member.id }) };
}

/** Starts a game through the API. A member of `teamA` or `teamB` is a user, or the name of a guest. */
export function createLiveGame(host, { teamA = [host], teamB = ['Ben'], ...fields } = {}) {
  return host.post('/games', {
    id: randomUUID(),
    sport: 'basketball',
    startedAt: new Date().toISOString(),
    players: [
      ...teamA.map(member => toDraftedPlayer(member, 'A')),
      ...teamB.map(member => toDraftedPlayer(member, 'B')),
    ],
    ...fields,
  });
}

/** A play is `{ team, points }`, or `{ playerIndex, statKey }` with an index into Team A followed by Team B. */
export async function addPlays(host, game, plays) {
  const { events: storedEvents } = await host.get(`/games/${game.id}`);
  const events = plays.map(({ playerIndex, statKey = 'team_points', ...fields }, index) => ({
    id: randomUUID(),
    sequenceNumber: storedEvents.length + index + 1,
    playerRef: game.players[playerIndex]?.id ?? null,
    statKey,
    atSec: 20 * (storedEvents.length + index + 1),
    ...fields,
  }));
  await host.post(`/games/${game.id}/events`, { events });
}

/** Plays a whole game through the API. By default the first player of Team A wins it 2–0. */
export async function createFinalGame(host, { plays = [{ playerIndex: 0, statKey: 'two_pointer' }], ...options } = {}) {
  const game = await createLiveGame(host, options);
  await addPlays(host, game, plays);
  return host.post(`/games/${game.id}/final`, { endedAt: new Date().toISOString(), elapsedSec: 720 });
}

/** Waits until the server has a game of `host` with `status`, and returns the newest one. */
export async function waitForServerGame(host, status = 'final') {
  const listGames = async () => (await host.get(`/games?status=${status}`)).items;
  await expect.poll(listGames).not.toEqual([]);
  return host.get(`/games/${(await listGames())[0].id}`);
}

export function addTeamPoints(page, team, points) {
  return pressButton(page, `Add ${points} to Team ${team}`);
}

export function getPlayerButton(page, playerName) {
  return page.getByRole('button', { name: new RegExp(`^${playerName}, Team [AB], `) });
}

export async function addPlayerStat(page, playerName, statLabel) {
  await getPlayerButton(page, playerName).click();
  await pressButton(page, statLabel);
}

export async function expectLiveScore(page, scoreA, scoreB) {
  await expect(page.getByRole('heading', { name: `Team A: ${scoreA}`, exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: `Team B: ${scoreB}`, exact: true })).toBeVisible();
}

/** Ends the game from its scoreboard, which opens the summary. */
export async function endGame(page) {
  await pressButton(page, 'End Game');
  await pressButton(page, 'Confirm final score');
}

export function getGameLink(game) {
  return `runback://games/${game.id}`;
}

export function listGuestNames(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}
